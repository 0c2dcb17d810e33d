import { buildInput } from '../support/buildMessage';
import { SimulatedPhone } from './support/SimulatedPhone';

let phone;
const getServerTexts = () => phone.server.messages.map(({ text }) => text);

async function sendAndSettle(...texts) {
  for (const text of texts) await phone.client.sendMessage(buildInput(text));
  await jest.runAllTimersAsync();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new SimulatedPhone();
  await phone.launchApp();
});

test('waiting offline spends no attempt', async () => {
  phone.setOnline(false);
  await sendAndSettle('one');
  expect(phone.getJobs()).toMatchObject([{ status: 'queued', attempts: 0 }]);
});

test('an attempt interrupted by going offline is not counted', async () => {
  phone.server.sendFaults = ['stall'];
  await phone.client.sendMessage(buildInput('one'));
  phone.setOnline(false);
  await jest.runAllTimersAsync();
  expect(phone.getJobs()).toMatchObject([{ status: 'queued', attempts: 0 }]);
});

test('the third failure marks the job failed and keeps its text', async () => {
  phone.server.sendFaults = ['reject', 'stall', 'reject'];
  await sendAndSettle('one');
  expect(phone.getJobs()).toMatchObject([
    { status: 'failed', attempts: 3, input: { text: 'one' } },
  ]);
});

test('a refusal by the rules fails at once', async () => {
  phone.server.sendFaults = ['refuse'];
  await sendAndSettle('one');
  expect(phone.getJobs()).toMatchObject([{ status: 'failed', attempts: 1, isRefused: true }]);
});

test('a failed job does not block later ones', async () => {
  phone.server.sendFaults = ['refuse'];
  await sendAndSettle('one', 'two');
  expect(getServerTexts()).toEqual(['two']);
});

test('a stalled group does not block another group', async () => {
  phone.server.sendFaults = ['stall'];
  await phone.client.sendMessage(buildInput('stalled'));
  await phone.client.sendMessage(buildInput('other', { groupId: 'otherGroup' }));
  await jest.runAllTimersAsync();
  expect(getServerTexts()).toEqual(['other', 'stalled']);
});

test('a failed job is resolved when its message turns out to have arrived', async () => {
  phone.server.sendFaults = ['loseAcknowledgement', 'reject', 'reject'];
  await sendAndSettle('one');
  await phone.openFeed({ kind: 'all' });
  expect(phone.getJobs()).toEqual([]);
});

test('order survives a restart after the clock moved back', async () => {
  phone.setOnline(false);
  await sendAndSettle('one');
  jest.setSystemTime(Date.now() - 60_000);
  await phone.launchApp();
  await sendAndSettle('two');
  phone.setOnline(true);
  await jest.runAllTimersAsync();
  expect(getServerTexts()).toEqual(['one', 'two']);
});

test('a full store rejects the send before anything goes out', async () => {
  phone.store.isFull = true;
  await expect(phone.client.sendMessage(buildInput('one'))).rejects.toThrow('SQLITE_FULL');
  expect(phone.server.attemptCount).toBe(0);
});

test('a damaged entry is reported and blocks no other', async () => {
  phone.setOnline(false);
  await sendAndSettle('one', 'two');
  phone.store.entries.set([...phone.store.entries.keys()][0], '{"clientId":');
  expect(await phone.launchApp()).toBe(1);
  phone.setOnline(true);
  await jest.runAllTimersAsync();
  expect(getServerTexts()).toEqual(['two']);
});

test('a job stored in format version 1 is sent', async () => {
  phone.store.entries.set(
    'tagora:v1:user:me:queue:abc',
    '{"clientId":"abc","input":{"groupId":"group","channelId":"general","text":"stored","mentions":[],"parentId":null},"status":"queued","attempts":1,"isRefused":false,"queuedAt":1}',
  );
  await phone.launchApp();
  await jest.runAllTimersAsync();
  expect(getServerTexts()).toEqual(['stored']);
});
