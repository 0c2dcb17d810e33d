import { parseDocument } from '@domain/documents';
import { PAGE_SIZES } from '@domain/limits';
import { messageSchema } from '@domain/message';
import { reportSummarySchema } from '@domain/moderation';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { requireRole } from '../shared/access';
import { createRefusal, defineCallable } from '../shared/callable';
import { collections, database, getAllDocuments, parseOptionalDocument } from '../shared/database';
import { fetchPage } from '../shared/pagination';
import { requireMessage } from './callables';

/** `reports/{messageId}` holds no text, so deleting the message leaves no copy of it. */
const reportSchema = reportSummarySchema
  .pick({ reasons: true })
  .extend({ reporterIds: z.array(z.string()) });

export const reportMessage = defineCallable('reportMessage', async (request, caller) => {
  await database.runTransaction(async (transaction) => {
    const { message } = await requireMessage(transaction, caller, request.messageId, 'member');
    if (message.deletedAt !== null) throw createRefusal('message deleted');
    const report = {
      groupId: message.groupId,
      reasons: FieldValue.arrayUnion(request.reason),
      reporterIds: FieldValue.arrayUnion(caller.userId),
      reportedAt: FieldValue.serverTimestamp(),
    };
    transaction.set(collections.reports.doc(message.id), report, { merge: true });
  });
  return {};
});

export const listReports = defineCallable('listReports', async ({ groupId, cursor }, caller) => {
  await requireRole(caller, groupId, 'admin');
  const { documents, nextCursor } = await fetchPage(
    collections.reports.where('groupId', '==', groupId),
    { sortField: 'reportedAt', direction: 'desc', pageSize: PAGE_SIZES.reports, cursor },
  );
  const messages = await getAllDocuments(documents.map(({ id }) => collections.messages.doc(id)));
  const items = documents.flatMap((document, index) => {
    const { reasons, reporterIds } = parseDocument(reportSchema, document);
    const message = parseOptionalDocument(messageSchema, messages[index]);
    if (!message) return [];
    return {
      messageId: message.id,
      authorName: message.authorName,
      text: message.text,
      reasons,
      reporterCount: reporterIds.length,
    };
  });
  return { items, nextCursor };
});

export const dismissReport = defineCallable('dismissReport', async ({ messageId }, caller) => {
  await database.runTransaction(async (transaction) => {
    await requireMessage(transaction, caller, messageId, 'admin');
    transaction.delete(collections.reports.doc(messageId));
  });
  return {};
});
