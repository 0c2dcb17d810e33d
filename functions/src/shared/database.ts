import { createHash } from 'node:crypto';
import { parseDocument } from '@domain/documents';
import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  GrpcStatus,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

export const adminApp = initializeApp();
export const database = getFirestore(adminApp);

export const collections = {
  channels: database.collection('channels'),
  countedTags: database.collection('countedTags'),
  emailCodes: database.collection('emailCodes'),
  entitlements: database.collection('entitlements'),
  groups: database.collection('groups'),
  groupTags: database.collection('groupTags'),
  inviteLinks: database.collection('inviteLinks'),
  memberships: database.collection('memberships'),
  messages: database.collection('messages'),
  paidPlans: database.collection('paidPlans'),
  rateLimits: database.collection('rateLimits'),
  users: database.collection('users'),
  whitelist: database.collection('whitelist'),
};

export function parseOptionalDocument<Value>(
  schema: z.ZodType<Value>,
  snapshot: DocumentSnapshot | undefined,
): Value | null {
  return snapshot?.exists ? parseDocument(schema, snapshot) : null;
}

export async function countDocuments(query: Query): Promise<number> {
  const snapshot = await query.count().get();
  return snapshot.data().count;
}

/** SHA-256 in hexadecimal, which makes any text safe as a document id. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function isAlreadyExistsError(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === GrpcStatus.ALREADY_EXISTS
  );
}
