import { PAGE_SIZES } from '@domain/limits';
import { joinIds } from '@domain/primitives';
import { uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { requireRole } from '../shared/access';
import { defineCallable } from '../shared/callable';
import { collections, database, hashText } from '../shared/database';
import { fetchPage, filterByPrefix } from '../shared/pagination';

export function getWhitelistRef(groupId: string, email: string) {
  return collections.whitelist.doc(joinIds(groupId, hashText(email)));
}

export const addWhitelistEmails = defineCallable('addWhitelistEmails', async (request, caller) => {
  const { groupId } = request;
  await requireRole(caller, groupId, 'admin');
  const emails = uniq(request.emails);
  const entries = await database.getAll(...emails.map((email) => getWhitelistRef(groupId, email)));
  const newEmails = emails.filter((_, index) => !entries[index]?.exists);
  const batch = database.batch();
  for (const email of newEmails) {
    const entry = { groupId, email, addedBy: caller.userId, addedAt: FieldValue.serverTimestamp() };
    batch.set(getWhitelistRef(groupId, email), entry);
  }
  await batch.commit();
  return { addedCount: newEmails.length };
});

export const removeWhitelistEmail = defineCallable(
  'removeWhitelistEmail',
  async ({ groupId, email }, caller) => {
    await requireRole(caller, groupId, 'admin');
    await getWhitelistRef(groupId, email).delete();
    return {};
  },
);

export const listWhitelist = defineCallable('listWhitelist', async (request, caller) => {
  const { groupId, search, cursor } = request;
  await requireRole(caller, groupId, 'admin');
  const entries = collections.whitelist.where('groupId', '==', groupId);
  const { documents, nextCursor } = await fetchPage(
    filterByPrefix(entries, 'email', search.trim().toLowerCase()),
    { sortField: 'email', direction: 'asc', pageSize: PAGE_SIZES.whitelist, cursor },
  );
  return { items: documents.map((entry) => ({ email: String(entry.get('email')) })), nextCursor };
});
