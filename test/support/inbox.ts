import { TEST_ENVIRONMENT } from '../../dev/environments';

export async function readInbox(recipient) {
  const response = await fetch(
    `http://127.0.0.1:${TEST_ENVIRONMENT.ports.inbox}/?recipient=${encodeURIComponent(recipient)}`,
  );
  return response.json();
}

export async function readLatestCode(email) {
  const mails = await readInbox(email);
  return mails.at(-1).text.match(/\d{6}/)[0];
}
