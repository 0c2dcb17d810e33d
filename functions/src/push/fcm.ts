import { ANDROID_CHANNEL_IDS } from '@domain/alerts';
import { defineString, projectID } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';
import type { AlertContent } from './alertContent';
import { PushRejection } from './PushRejection';

const REQUEST_TIMEOUT_MS = 10_000;

const fcmUrl = defineString('FCM_URL', { default: 'https://fcm.googleapis.com' });

// The runtime's default credential. It caches its access token.
const googleAuth = new GoogleAuth({
  scopes: 'https://www.googleapis.com/auth/firebase.messaging',
  clientOptions: { transporterOptions: { fetchImplementation: fetch } },
});

/** Data-only, with the keys that expo-notifications displays. FCM throttles `notification` messages. */
function buildMessage(token: string, { title, body, data }: AlertContent) {
  return {
    token,
    android: { priority: 'HIGH' },
    data: {
      title,
      message: body,
      channelId: ANDROID_CHANNEL_IDS[data.level],
      tag: data.messageId,
      body: JSON.stringify(data),
    },
  };
}

export async function sendToFcm(token: string, content: AlertContent): Promise<void> {
  const accessToken = await googleAuth.getAccessToken();
  const response = await fetch(`${fcmUrl.value()}/v1/projects/${projectID.value()}/messages:send`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ message: buildMessage(token, content) }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (response.ok) return;
  // The status alone is not enough: a misconfigured URL also gives 404.
  const errorCode = /"errorCode":\s*"(\w+)"/.exec(responseText)?.[1] ?? response.statusText;
  throw new PushRejection('FCM', response.status, errorCode, errorCode === 'UNREGISTERED');
}
