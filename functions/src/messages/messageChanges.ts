import { messageSchema, type Message } from '@domain/message';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { collections, parseOptionalDocument } from '../shared/database';

type MessageChange = { [Field in keyof Message]?: Message[Field] | FieldValue };

export async function readMessage(transaction: Transaction, messageId: string) {
  const snapshot = await transaction.get(collections.messages.doc(messageId));
  return parseOptionalDocument(messageSchema, snapshot);
}

/** Every server-side edit goes through here, because clients discover edits by `changedAt`. */
export function changeMessage(
  transaction: Transaction,
  messageId: string,
  change: MessageChange,
): void {
  transaction.update(collections.messages.doc(messageId), {
    ...change,
    changedAt: FieldValue.serverTimestamp(),
  });
}

/** Reduces a message to its placeholder, closes its report and frees its pin. */
export function eraseMessage(transaction: Transaction, message: Message): void {
  changeMessage(transaction, message.id, {
    text: '',
    tags: [],
    mentions: [],
    city: null,
    cityKey: null,
    pinned: false,
    pinnedBy: null,
    retaggedAt: null,
    deletedAt: FieldValue.serverTimestamp(),
  });
  transaction.delete(collections.reports.doc(message.id));
  if (message.pinned) {
    transaction.update(collections.groups.doc(message.groupId), {
      pinCount: FieldValue.increment(-1),
    });
  }
}
