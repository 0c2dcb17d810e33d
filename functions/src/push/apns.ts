import { Notification, Provider } from '@parse/node-apn';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { appId, appleTeamId } from '../shared/appIdentity';
import type { AlertContent } from './alertContent';
import { PushRejection } from './PushRejection';

const STATUS_UNREGISTERED = 410;

export const apnsKey = defineSecret('APNS_KEY');
const apnsKeyId = defineString('APNS_KEY_ID');
const apnsHost = defineString('APNS_HOST', { default: 'api.push.apple.com' });
const apnsPort = defineInt('APNS_PORT', { default: 443 });

// Shared between invocations, because APNs limits how often the signing token may be renewed.
let provider: Provider | undefined;

function buildNotification({ title, body, data }: AlertContent): Notification {
  const presentation =
    data.level === 'loud' ? { sound: 'default' } : { 'interruption-level': 'passive' };
  const notification = new Notification();
  notification.topic = appId.value();
  notification.pushType = 'alert';
  // expo-notifications reads the data from the top-level `body`.
  notification.rawPayload = {
    aps: { alert: { title, body }, 'thread-id': data.groupId, ...presentation },
    body: data,
  };
  return notification;
}

export async function sendToApns(token: string, content: AlertContent): Promise<void> {
  provider ??= new Provider({
    token: {
      key: Buffer.from(apnsKey.value()),
      keyId: apnsKeyId.value(),
      teamId: appleTeamId.value(),
    },
    production: true,
    address: apnsHost.value(),
    port: apnsPort.value(),
  });
  const {
    failed: [failure],
  } = await provider.send(buildNotification(content), token);
  if (!failure) return;
  if (failure.status === undefined)
    throw new Error('APNs request failed', { cause: failure.error });
  throw new PushRejection(
    'APNs',
    failure.status,
    failure.response?.reason ?? '',
    failure.status === STATUS_UNREGISTERED,
  );
}
