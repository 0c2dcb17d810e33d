import { getFirebase } from '@/shared/firebase/firebaseClients';
import type { Services } from '@/shared/services/ServicesContext';
import { parseSettings } from '@/shared/services/settings';
import { createServices } from '@/shell/createServices';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PROJECT_ID, type Ports } from '../environments';
import { LocalPushClient } from './LocalPushClient';
import { unpaidBilling } from './unpaidBilling';

/** The real services, connected to the emulators on `host`, with stand-ins for the rest. */
export function createDevServices(
  host: string,
  ports: Ports,
): Services & { push: LocalPushClient } {
  const inboxUrl = `http://${host}:${ports.inbox}`;
  const services = createServices(
    parseSettings({
      FIREBASE_API_KEY: 'local',
      FIREBASE_APP_ID: 'local',
      FIREBASE_PROJECT_ID: PROJECT_ID,
      TERMS_URL: 'https://example.com/terms',
      PRIVACY_URL: 'https://example.com/privacy',
      CONTACT_URL: 'mailto:support@example.com',
      SITE_URL: `http://localhost:${ports.web}`,
    }),
  );
  const { auth, firestore, functions } = getFirebase();
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  // A computer without a network reports being offline, although its emulators are reachable.
  async function checkConnection() {
    if (await services.network.checkConnection()) return true;
    return fetch(inboxUrl).then(
      ({ ok }) => ok,
      () => false,
    );
  }
  return {
    ...services,
    network: { ...services.network, checkConnection },
    push: new LocalPushClient(inboxUrl),
    billing: unpaidBilling,
  };
}
