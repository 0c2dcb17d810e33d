import { parseDocument } from '@domain/documents';
import { messageSchema } from '@domain/message';
import { buildUser, seedProfiles } from '../../dev/fixtures/accounts';
import { seedGroup, seedMembers } from '../../dev/fixtures/groups';
import * as functions from '../../functions/src';
import { database } from '../../functions/src/shared/database';

export function getProvenClaims(user) {
  return { email: user.email, provenEmail: user.email };
}

/** Runs a callable's handler in this process. A null `user` is signed out. */
export function callAs(user, name, data) {
  return functions[name].run({
    data,
    rawRequest: { headers: {}, ip: '127.0.0.1' },
    auth: user && { uid: user.id, token: user.claims ?? getProvenClaims(user) },
  });
}

/** Resolves with the refusal's reason, or with 'accepted'. */
export function getOutcome(call) {
  return call.then(
    () => 'accepted',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}

export async function readDocument(path) {
  return (await database.doc(path).get()).data();
}

export async function readStoredMessage(messageId) {
  return parseDocument(messageSchema, await database.doc(`messages/${messageId}`).get());
}

export async function seedUser(fields = {}) {
  const user = buildUser({ displayName: 'Test User', ...fields });
  await seedProfiles([user]);
  return user;
}

/** A group with one user in each role. `createUser` decides whether they can sign in. */
export async function seedTeam(groupFields = {}, createUser = seedUser) {
  const [creator, admin, member, outsider] = await Promise.all(
    ['Cora Creator', 'Adam Admin', 'Mina Member', 'Otto Outsider'].map((displayName) =>
      createUser({ displayName }),
    ),
  );
  const group = await seedGroup(creator, groupFields);
  await Promise.all([seedMembers(group, [admin], 'admin'), seedMembers(group, [member])]);
  return { group, groupId: group.id, creator, admin, member, outsider };
}
