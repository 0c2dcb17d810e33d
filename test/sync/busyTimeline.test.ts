import { range } from 'es-toolkit';
import { buildMessage } from '../support/buildMessage';
import { SimulatedPhone } from './support/SimulatedPhone';

let phone;
const getShownMessages = () => phone.getTimelineState().range.messages;

async function receiveMessages(count, intervalMs) {
  const { server } = phone;
  for (const id of range(count).map(() => server.createMessageId())) {
    server.addMessage(buildMessage({ id, createdAt: ++server.clock }));
    server.notifyListeners();
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new SimulatedPhone();
  await phone.launchApp();
  await receiveMessages(10, 0);
  await phone.openFeed({ kind: 'all' });
  await jest.runAllTimersAsync();
});

test('a message after a pause is shown without delay', async () => {
  await receiveMessages(1, 0);
  expect(getShownMessages().at(-1)).toBe(phone.server.messages.at(-1));
});

test('ten messages in a second cause five updates and are all shown', async () => {
  const listener = jest.fn();
  phone.timeline.store.subscribe(listener);
  await receiveMessages(10, 100);
  expect(listener).toHaveBeenCalledTimes(5);
  expect(getShownMessages()).toEqual(phone.server.messages.slice(5));
});

test('a range of up to 20 pages is not trimmed', async () => {
  await receiveMessages(95, 1000);
  phone.timeline.trimOlderMessages();
  expect(getShownMessages()).toHaveLength(100);
});

test('a longer range is trimmed to 4 pages, and pages back without a gap', async () => {
  await receiveMessages(96, 1000);
  phone.timeline.trimOlderMessages();
  void phone.timeline.loadPage('older');
  await jest.runAllTimersAsync();
  expect(getShownMessages()).toEqual(phone.server.messages.slice(-25));
});

test('a range is not trimmed while an older page is in flight', async () => {
  await receiveMessages(96, 1000);
  void phone.timeline.loadPage('older');
  phone.timeline.trimOlderMessages();
  await jest.runAllTimersAsync();
  expect(getShownMessages()).toEqual(phone.server.messages);
});
