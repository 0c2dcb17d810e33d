import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, initializeFirestore, setLogLevel } from 'firebase/firestore';
import { TEST_ENVIRONMENT } from '../../dev/environments';
import { generateId } from '../../dev/fixtures/writes';
import { getProvenClaims } from './server';

// The SDK logs every write that the rules deny.
setLogLevel('silent');

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** A client SDK instance that the rules see as `user`. A null `user` is signed out. */
export function connectAs(user, port = TEST_ENVIRONMENT.ports.firestore, settings = {}) {
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, generateId());
  const firestore = initializeFirestore(app, settings);
  const mockUserToken = user
    ? { sub: user.id, ...(user.claims ?? getProvenClaims(user)) }
    : undefined;
  connectFirestoreEmulator(firestore, '127.0.0.1', port, { mockUserToken });
  return firestore;
}
