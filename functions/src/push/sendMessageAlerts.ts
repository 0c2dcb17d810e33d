import { decideAlertLevel } from '@domain/alerts';
import { messageSchema, type Message } from '@domain/message';
import { convertToDate } from '@domain/primitives';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { collections, isAlreadyExistsError, parseOptionalDocument } from '../shared/database';
import { buildAlertContent } from './alertContent';
import { apnsKey } from './apns';
import { fetchAudience } from './audience';
import { deliverPushes, type Push } from './delivery';
import { fetchDevicesByUserId } from './devices';

const MAX_MESSAGE_AGE_MS = 3_600_000;

async function fetchMessage(messageId: string | null): Promise<Message | null> {
  if (messageId === null) return null;
  return parseOptionalDocument(messageSchema, await collections.messages.doc(messageId).get());
}

async function buildPushes(message: Message): Promise<Push[]> {
  const [audience, parent, group] = await Promise.all([
    fetchAudience(message),
    fetchMessage(message.parentId),
    collections.groups.doc(message.groupId).get(),
  ]);
  const groupName = String(group.get('name'));
  const contents = {
    loud: buildAlertContent(message, groupName, 'loud'),
    silent: buildAlertContent(message, groupName, 'silent'),
  };
  const alerts = audience.flatMap((recipient) => {
    const level = decideAlertLevel(message, parent?.tags ?? [], recipient);
    return level === 'none' ? [] : { userId: recipient.userId, content: contents[level] };
  });
  const devicesByUserId = await fetchDevicesByUserId(alerts.map(({ userId }) => userId));
  return alerts.flatMap((alert) =>
    (devicesByUserId.get(alert.userId) ?? []).map((device) => ({ ...alert, device })),
  );
}

/** True for exactly one invocation per message, because events can be delivered repeatedly. */
async function claimMessage(messageId: string): Promise<boolean> {
  try {
    await collections.sentAlerts
      .doc(messageId)
      .create({ purgeAt: new Date(Date.now() + MAX_MESSAGE_AGE_MS) });
    return true;
  } catch (error) {
    if (isAlreadyExistsError(error)) return false;
    throw error;
  }
}

export const sendMessageAlerts = onDocumentCreated(
  {
    document: 'messages/{messageId}',
    retry: true,
    secrets: [apnsKey],
    memory: '1GiB',
    concurrency: 8,
    timeoutSeconds: 540,
  },
  async ({ params }) => {
    // Read afresh, so that a delayed event does not push text that has since been deleted.
    const message = await fetchMessage(params.messageId);
    if (message?.deletedAt !== null) return;
    if (Date.now() - convertToDate(message.createdAt).getTime() > MAX_MESSAGE_AGE_MS) return;
    const pushes = await buildPushes(message);
    if (pushes.length > 0 && (await claimMessage(message.id))) await deliverPushes(pushes);
  },
);
