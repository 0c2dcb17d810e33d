import { createHash } from 'node:crypto';
import { parseDocument } from '@domain/documents';
import { chunk, flatMapAsync } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

export const database = getFirestore(initializeApp());

export const collections = {
  blocks: database.collection('blocks'),
  channels: database.collection('channels'),
  countedTags: database.collection('countedTags'),
  dailyStats: database.collection('dailyStats'),
  devices: database.collection('devices'),
  emailCodes: database.collection('emailCodes'),
  entitlements: database.collection('entitlements'),
  gigInterests: database.collection('gigInterests'),
  gigs: database.collection('gigs'),
  groups: database.collection('groups'),
  groupTags: database.collection('groupTags'),
  inviteLinks: database.collection('inviteLinks'),
  memberships: database.collection('memberships'),
  messages: database.collection('messages'),
  paidPlans: database.collection('paidPlans'),
  rateLimits: database.collection('rateLimits'),
  readStates: database.collection('readStates'),
  reports: database.collection('reports'),
  sentAlerts: database.collection('sentAlerts'),
  threadFollows: database.collection('threadFollows'),
  users: database.collection('users'),
  whitelist: database.collection('whitelist'),
};

export function parseOptionalDocument<Value>(
  schema: z.ZodType<Value>,
  snapshot: DocumentSnapshot | undefined,
): Value | null {
  return snapshot?.exists ? parseDocument(schema, snapshot) : null;
}

/** Unlike `getAll`, accepts any number of references, including none. */
export function getAllDocuments(references: DocumentReference[]): Promise<DocumentSnapshot[]> {
  return flatMapAsync(chunk(references, 500), (batch) => database.getAll(...batch), {
    concurrency: 10,
  });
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
