import { createRequiredContext } from '../utils/createRequiredContext';
import type { Billing } from './Billing';
import type { MessageGateway } from './MessageGateway';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PushClient } from './PushClient';
import type { Settings } from './settings';

/** What an entry point provides to the app. */
export interface Services {
  settings: Settings;
  network: NetworkMonitor;
  push: PushClient;
  /** Absent until a payment provider is chosen. */
  billing?: Billing;
  messageGateway: MessageGateway;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
