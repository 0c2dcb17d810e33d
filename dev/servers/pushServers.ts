import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { z } from 'zod';
import type { Environment } from '../environments';
import { getCredentialPaths } from '../tooling/localCredentials';

const ACCESS_TOKEN = 'local-access-token';
const MAX_PAYLOAD_BYTES = 4096;

const fcmRequestSchema = z.object({
  message: z.looseObject({ token: z.string(), data: z.record(z.string(), z.string()) }),
});

const FCM_RESPONSES = {
  accepted: [200, { name: 'projects/local/messages/1' }],
  unauthorized: [401, { error: { status: 'UNAUTHENTICATED' } }],
  tooLarge: [400, { error: { details: [{ errorCode: 'INVALID_ARGUMENT' }] } }],
  unregistered: [404, { error: { details: [{ errorCode: 'UNREGISTERED' }] } }],
  unavailable: [503, { error: { details: [{ errorCode: 'UNAVAILABLE' }] } }],
} as const;

const APNS_RESPONSES = {
  accepted: [200, undefined],
  unauthorized: [403, { reason: 'MissingProviderToken' }],
  tooLarge: [413, { reason: 'PayloadTooLarge' }],
  unregistered: [410, { reason: 'Unregistered' }],
  unavailable: [503, { reason: 'ServiceUnavailable' }],
} as const;

interface CaughtPush {
  /** The device token. */
  recipient: string;
  service: 'FCM' | 'APNs';
  headers: object;
  payload: unknown;
}

/**
 * Stand-ins for FCM v1 and APNs. A token that starts with "dead" is unregistered, and one that
 * starts with "flaky" gets a 503 on its first request.
 */
export async function startPushServers(
  environment: Environment,
  onPush: (push: CaughtPush) => void,
): Promise<void> {
  const failedTokens = new Set<string>();
  function receivePush(push: CaughtPush, isAuthorized: boolean, sizedPart: unknown) {
    const token = push.recipient;
    if (!isAuthorized) return 'unauthorized';
    if (Buffer.byteLength(JSON.stringify(sizedPart)) > MAX_PAYLOAD_BYTES) return 'tooLarge';
    if (token.startsWith('dead')) return 'unregistered';
    if (token.startsWith('flaky') && !failedTokens.has(token)) {
      failedTokens.add(token);
      return 'unavailable';
    }
    onPush(push);
    return 'accepted';
  }

  const fcmServer = createServer((request, response) => {
    const { url, headers } = request;
    response.setHeader('Content-Type', 'application/json');
    if (url === '/token')
      return void response.end(JSON.stringify({ access_token: ACCESS_TOKEN, expires_in: 3600 }));
    readText(request)
      .then((body) => {
        const { message } = fcmRequestSchema.parse(JSON.parse(body));
        const push: CaughtPush = {
          service: 'FCM',
          recipient: message.token,
          headers,
          payload: message,
        };
        const [status, reply] =
          FCM_RESPONSES[
            receivePush(push, headers.authorization === `Bearer ${ACCESS_TOKEN}`, message.data)
          ];
        response.writeHead(status).end(JSON.stringify(reply));
      })
      .catch(() => response.writeHead(400).end());
  });

  const { tlsKey, tlsCertificate } = getCredentialPaths(environment);
  const apnsServer = createSecureServer(
    { key: readFileSync(tlsKey), cert: readFileSync(tlsCertificate) },
    (request, response) => {
      const { url, headers } = request;
      readText(request)
        .then((body) => {
          const payload: unknown = JSON.parse(body);
          const push: CaughtPush = {
            service: 'APNs',
            recipient: url.replace('/3/device/', ''),
            headers,
            payload,
          };
          const [status, reply] =
            APNS_RESPONSES[receivePush(push, Boolean(headers.authorization), payload)];
          response.writeHead(status).end(reply ? JSON.stringify(reply) : '');
        })
        .catch(() => response.writeHead(400).end());
    },
  );

  await once(fcmServer.listen(environment.ports.fcm, '127.0.0.1'), 'listening');
  await once(apnsServer.listen(environment.ports.apns, '127.0.0.1'), 'listening');
}
