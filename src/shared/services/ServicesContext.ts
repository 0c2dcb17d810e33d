import { createRequiredContext } from '../utils/createRequiredContext';
import type { MessageGateway } from './MessageGateway';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Settings } from './settings';

/** What an entry point provides to the app. */
export interface Services {
  settings: Settings;
  network: NetworkMonitor;
  messageGateway: MessageGateway;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
