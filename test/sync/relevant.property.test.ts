import fc from 'fast-check';
import { getRelevantFeed, matchesFeed } from '@domain/feed';
import { seedMessages } from '../../dev/fixtures/messages';
import { connectAs } from '../support/client';
import { MemoryStore } from '../support/MemoryStore';
import { callAs, readStoredMessage, seedTeam } from '../support/server';
import { waitUntil } from '../support/waitUntil';
import { createMessagingClient, extendTimeline } from './support/emulatorClient';

const TAGS = ['design', 'sales', 'डिज़ाइन', '__proto__', 'constructor'];
const tagsArbitrary = fc.subarray(TAGS, { maxLength: 3 });

const historyArbitrary = fc.array(fc.record({ tags: tagsArbitrary, second: fc.nat(15) }), {
  minLength: 15,
  maxLength: 30,
});
const roundArbitrary = fc.record({
  interests: fc.subarray(TAGS, { minLength: 1 }),
  retags: fc.array(
    fc.record({ index: fc.nat(14), addedTags: tagsArbitrary, removedTags: tagsArbitrary }),
    { maxLength: 5 },
  ),
});

const getIds = (messages) => messages?.map(({ id }) => id);

function scanForInterests(messages, interests) {
  return messages
    .filter(({ tags }) => interests.some((interest) => tags.includes(interest)))
    .sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1));
}

test('the Firestore query, the local test and a scan agree through paging, retags and interest changes', () =>
  fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      fc.array(roundArbitrary, { minLength: 3, maxLength: 3 }),
      async (history, rounds) => {
        const { group, admin, member } = await seedTeam();
        const messageIds = await seedMessages(
          group,
          history.map(({ tags, second }) => ({
            author: admin,
            text: `Hi ${tags.map((tag) => `#${tag}`).join(' ')}`,
            createdAt: new Date(1e12 + second * 1000),
          })),
        );
        const client = createMessagingClient({
          firestore: connectAs(member),
          user: member,
          store: new MemoryStore(),
          tuning: { pageSize: 4 },
        });

        for (const { interests, retags } of rounds) {
          const feed = getRelevantFeed(group.id, interests);
          const timeline = client.createTimeline(feed, () => null);
          const stopListening = timeline.startListening();
          for (const { index, ...change } of retags) {
            await Promise.all([
              extendTimeline(timeline),
              callAs(admin, 'retagMessage', { messageId: messageIds[index], ...change }),
            ]);
          }

          const storedMessages = await Promise.all(messageIds.map(readStoredMessage));
          const expectedIds = getIds(scanForInterests(storedMessages, interests));
          await waitUntil(async () =>
            expect(getIds(await extendTimeline(timeline))).toEqual(expectedIds),
          );
          expect(
            new Set(getIds(storedMessages.filter((message) => matchesFeed(feed, message)))),
          ).toEqual(new Set(expectedIds));
          stopListening();
        }
      },
    ),
    { numRuns: 8, endOnFailure: true },
  ));
