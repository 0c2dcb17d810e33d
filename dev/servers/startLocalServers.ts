import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Environment } from '../environments';
import { startMailCatcher } from './mailCatcher';
import { startPushServers } from './pushServers';

/**
 * Starts the stand-ins for outside services. Everything that they receive can be read back from
 * the inbox port: `GET /?recipient=ADDRESS_OR_TOKEN` returns a JSON array, oldest first.
 */
export async function startLocalServers(
  environment: Environment,
  logLine: (line: string) => void,
): Promise<void> {
  const { host, ports } = environment;
  const itemsByRecipient = new Map<string, object[]>();
  function recordItem(item: { recipient: string }) {
    itemsByRecipient.set(item.recipient, [...(itemsByRecipient.get(item.recipient) ?? []), item]);
  }

  await startMailCatcher(ports.smtp, (mail) => {
    recordItem(mail);
    logLine(`Mail to ${mail.recipient}: ${mail.subject}`);
  });

  await startPushServers(environment, recordItem);

  const inboxServer = createServer((request, response) => {
    const recipient = new URL(request.url ?? '', 'http://localhost').searchParams.get('recipient');
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Access-Control-Allow-Origin': '*',
    });
    response.end(JSON.stringify(itemsByRecipient.get(recipient ?? '') ?? []));
  });
  await once(inboxServer.listen(ports.inbox, host), 'listening');
}
