import { mapValues } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  FieldValue,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { database } from '../../functions/src/shared/database';
import { connectAs } from '../support/client';
import { COLLECTIONS } from './support/collections';
import { isAllowed, seedScenario } from './support/scenario';

const OPERATIONS = {
  get: (firestore, { path }) => getDocFromServer(doc(firestore, path)),
  list(firestore, { path, filter }) {
    const conditions = Object.entries(filter).map(([field, value]) => where(field, '==', value));
    return getDocsFromServer(
      query(collection(firestore, doc(firestore, path).parent.path), ...conditions),
    );
  },
  create: (firestore, { path, fields }) => setDoc(doc(firestore, path), fields),
  update: (firestore, { path, change }) => updateDoc(doc(firestore, path), change),
  delete: (firestore, { path }) => deleteDoc(doc(firestore, path)),
};

function connectActors({ outsider, formerMember, member, admin, creator, owner }) {
  const users = {
    signedOut: null,
    unproven: { ...owner, claims: { email: owner.email, email_verified: true } },
    provenForOtherAddress: {
      ...owner,
      claims: { email: 'victim@example.com', provenEmail: owner.email },
    },
    outsider,
    formerMember,
    member,
    admin,
    creator,
    owner,
  };
  return mapValues(users, (user) => connectAs(user));
}

function resetDocument({ path, fields }, shouldExist) {
  if (!shouldExist) return database.doc(path).delete();
  return database
    .doc(path)
    .set(mapValues(fields, (value) => (value instanceof FieldValue ? new Date() : value)));
}

describe.each(Object.keys(COLLECTIONS))('%s', (collectionName) => {
  let actors, subject;
  beforeAll(async () => {
    const scenario = await seedScenario();
    actors = connectActors(scenario);
    subject = COLLECTIONS[collectionName](scenario);
  });

  test.each(Object.keys(OPERATIONS))(
    '%s is allowed to exactly the expected actors',
    async (operation) => {
      const allowedActors = [];
      for (const [actorName, firestore] of Object.entries(actors)) {
        await resetDocument(subject, operation !== 'create');
        if (await isAllowed(OPERATIONS[operation](firestore, subject)))
          allowedActors.push(actorName);
      }
      expect(allowedActors).toEqual(subject.allowed[operation] ?? []);
    },
  );
});
