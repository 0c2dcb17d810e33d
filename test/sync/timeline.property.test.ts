import { range } from 'es-toolkit';
import fc from 'fast-check';
import { comparePositions } from '@domain/message';
import { hasOlderMessages } from '@/features/messages/model/messageRange';
import { buildInput, buildMessage } from '../support/buildMessage';
import { createStepsArbitrary, pickItem, TAG_SETS } from './support/scenarios';
import { SimulatedPhone } from './support/SimulatedPhone';

const FEEDS = [
  { kind: 'all' },
  { kind: 'tags', tags: ['design'] },
  { kind: 'tags', tags: ['design', 'sales'] },
];
const SEND_FAULTS = ['reject', 'stall', 'loseAcknowledgement'];

/** Each step takes the phone and one random natural number. */
const STEPS = {
  receiveMessages({ server }, value) {
    for (const index of range(value % 13)) {
      // Every third message shares its timestamp with the previous one.
      if (index % 3 !== 2) server.clock++;
      server.addMessage(
        buildMessage({
          id: server.createMessageId(),
          createdAt: server.clock,
          tags: pickItem(TAG_SETS, value + index),
        }),
      );
    }
    server.notifyListeners();
  },
  retagMessages({ server }, value) {
    for (const index of range(Math.min(value % 8, server.messages.length))) {
      server.changeMessage((value + index * 5) % server.messages.length, {
        tags: pickItem(TAG_SETS, value + index),
      });
    }
    server.notifyListeners();
  },
  async sendMessage(phone) {
    phone.sentTexts.push(`${phone.sentTexts.length} #design`);
    await phone.client.sendMessage(buildInput(phone.sentTexts.at(-1)));
  },
  injectSendFault: ({ server }, value) => server.sendFaults.push(pickItem(SEND_FAULTS, value)),
  toggleNetwork: (phone) => phone.setOnline(!phone.server.isOnline),
  async restartApp(phone) {
    await phone.launchApp();
    await phone.openFeed(phone.feed);
  },
  openFeed: (phone, value) => phone.openFeed(pickItem(FEEDS, value)),
  openAtAnchor(phone, value) {
    const timestamp = 1 + (value % phone.server.clock);
    return phone.openFeed(phone.feed, {
      timestamp,
      isTarget: ({ createdAt }) => createdAt >= timestamp,
    });
  },
  loadOlder: ({ timeline }) => void timeline.loadPage('older'),
  loadNewer: ({ timeline }) => void timeline.loadPage('newer'),
  jumpToLatest: ({ timeline }) => timeline.jumpToLatest(),
  advanceTime: (_, value) => jest.advanceTimersByTimeAsync(value % 1500),
};

async function runScenario(steps) {
  const phone = Object.assign(new SimulatedPhone(), { sentTexts: [] });
  await phone.launchApp();
  await phone.openFeed(FEEDS[0]);
  for (const [name, value] of steps) await STEPS[name](phone, value);
  phone.setOnline(true);
  await jest.runAllTimersAsync();
  return phone;
}

async function loadEveryPage(phone) {
  while (phone.getTimelineState().hasNewer || hasOlderMessages(phone.getTimelineState().range)) {
    void phone.timeline.loadPage('older');
    void phone.timeline.loadPage('newer');
    await jest.runAllTimersAsync();
  }
}

function checkScenarios(assertion) {
  return fc.assert(
    fc.asyncProperty(createStepsArbitrary(STEPS), async (steps) =>
      assertion(await runScenario(steps)),
    ),
    { numRuns: 400 },
  );
}

beforeEach(() => jest.useFakeTimers());

test('the loaded range equals the same span of the feed on the server', () =>
  checkScenarios((phone) => {
    const { messages, start, end } = phone.getTimelineState().range;
    const isInRange = (message) =>
      comparePositions(message, start) >= 0 && comparePositions(message, end) <= 0;
    expect(messages).toEqual(phone.server.selectFeed(phone.feed).filter(isInRange));
  }));

test('paging both ways yields the whole feed, with nothing lost, doubled or reordered', () =>
  checkScenarios(async (phone) => {
    await loadEveryPage(phone);
    expect(phone.getTimelineState().range.messages).toEqual(phone.server.selectFeed(phone.feed));
  }));

test('each sent message arrives once and in order, or remains as a failed job', () =>
  checkScenarios((phone) => {
    const deliveredTexts = phone.server.messages
      .filter(({ authorId }) => authorId === 'me')
      .map(({ text }) => text);
    const failedTexts = phone
      .getJobs()
      .filter(({ status }) => status === 'failed')
      .map(({ input }) => input.text);
    expect(deliveredTexts).toEqual(
      phone.sentTexts.filter(
        (text) => deliveredTexts.includes(text) || !failedTexts.includes(text),
      ),
    );
  }));
