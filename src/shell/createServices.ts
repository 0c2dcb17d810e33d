import { createFirestoreMessageGateway } from '@/features/messages';
import { initializeFirebase } from '@/shared/firebase/firebaseClients';
import { deviceNetworkMonitor } from '@/shared/services/NetworkMonitor';
import type { Services } from '@/shared/services/ServicesContext';
import type { Settings } from '@/shared/services/settings';

/** The services that every entry point shares. Nothing connects until the app mounts. */
export function createServices(settings: Settings): Omit<Services, 'push'> {
  const { firestore } = initializeFirebase(settings);
  return {
    settings,
    network: deviceNetworkMonitor,
    messageGateway: createFirestoreMessageGateway(firestore),
  };
}
