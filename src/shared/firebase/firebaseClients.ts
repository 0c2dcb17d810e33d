import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { Settings } from '../services/settings';
import { reportError } from '../utils/reportError';
import { authPersistence } from './authPersistence';

interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

let clients: FirebaseClients | null = null;

/** Called once by the entry point, before the app mounts. */
export function initializeFirebase(settings: Settings): FirebaseClients {
  const app = initializeApp({
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
  });
  clients = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, settings.FUNCTIONS_REGION),
  };
  return clients;
}

/**
 * On React Native the SDK cannot observe connectivity. Unless it is told, it waits out a backoff of
 * up to a minute after an outage or a suspension. Calls take effect in order with other requests.
 */
export function setFirestoreNetworkEnabled(isEnabled: boolean): void {
  const applySetting = isEnabled ? enableNetwork : disableNetwork;
  applySetting(getFirebase().firestore).catch(reportError);
}

export function getFirebase(): FirebaseClients {
  if (!clients) throw new Error('getFirebase was called before initializeFirebase');
  return clients;
}
