import { DAY_MS, formatUtcDay } from '@domain/days';
import { FieldValue, Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { database, hashText, isAlreadyExistsError } from '../shared/database';
import { getDailyStatRef } from './dailyStats';

const MARKER_RETENTION_MS = 7 * DAY_MS;

function readDate(snapshot: DocumentSnapshot | undefined, field: string): Date | undefined {
  const value: unknown = snapshot?.get(field);
  return value instanceof Timestamp ? value.toDate() : undefined;
}

/** Increments `counter` once per `eventKey`: a marker is created in the same commit. */
async function incrementOnce(
  source: DocumentSnapshot,
  counter: string,
  time: Date,
  eventKey: string | number,
) {
  const groupId = String(source.get('groupId'));
  const date = formatUtcDay(time);
  const statRef = getDailyStatRef(groupId, date);
  const markerRef = statRef
    .collection('countedEvents')
    .doc(hashText(`${counter} ${source.id} ${eventKey}`));
  try {
    await database
      .batch()
      .create(markerRef, { purgeAt: new Date(Date.now() + MARKER_RETENTION_MS) })
      .set(statRef, { groupId, date, [counter]: FieldValue.increment(1) }, { merge: true })
      .commit();
  } catch (error) {
    if (!isAlreadyExistsError(error)) throw error;
  }
}

export const countJoinsAndLeaves = onDocumentWritten(
  { document: 'memberships/{membershipId}', retry: true },
  async ({ data }) => {
    for (const [counter, field] of Object.entries({ joins: 'joinedAt', leaves: 'leftAt' })) {
      const time = readDate(data?.after, field);
      if (!data || !time || time.getTime() === readDate(data.before, field)?.getTime()) continue;
      await incrementOnce(data.after, counter, time, time.getTime());
    }
  },
);

export const countActiveMembers = onDocumentWritten(
  { document: 'readStates/{readStateId}', retry: true },
  async ({ data }) => {
    const time = readDate(data?.after, 'lastActiveAt');
    const previousTime = readDate(data?.before, 'lastActiveAt') ?? new Date(0);
    if (!data || !time || formatUtcDay(time) === formatUtcDay(previousTime)) return;
    await incrementOnce(data.after, 'activeMembers', time, formatUtcDay(time));
  },
);
