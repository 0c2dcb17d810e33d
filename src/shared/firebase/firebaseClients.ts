import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { Settings } from '../services/settings';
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
 * On React Native the SDK cannot observe connectivity: after an outage or a suspension it waits out
 * a backoff of up to a minute. Both calls are queued at once, so no request can fall between them.
 */
export async function restartFirestoreConnection(): Promise<void> {
  const { firestore } = getFirebase();
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

export function getFirebase(): FirebaseClients {
  if (!clients) throw new Error('getFirebase was called before initializeFirebase');
  return clients;
}
