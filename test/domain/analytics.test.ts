import { sum } from 'es-toolkit';
import { buildAnalytics } from '@domain/analytics';

const channels = ['general', 'jobs', 'events'].map((name) => ({ id: name, name }));

function analyzeDays(...days) {
  const stats = days.map((byChannel, index) => ({
    date: `day${index}`,
    joins: 2,
    leaves: 0,
    byChannel,
    messages: sum(Object.values(byChannel)),
  }));
  return buildAnalytics(stats, channels, 3);
}

const getChannelCounts = ({ topChannels }) => topChannels.map(({ count }) => count);

test('every figure under 5 is masked, including zero', () => {
  expect(analyzeDays({}, { general: 4 })).toMatchObject({
    activeMembers: '<5',
    joins: '<5',
    leaves: '<5',
    messagesPerDay: [{ count: '<5' }, { count: '<5' }],
  });
});

test('channel counts are exact when nothing is masked', () => {
  expect(getChannelCounts(analyzeDays({ general: 9, jobs: 20, events: 5 }))).toEqual([20, 9, 5]);
});

test('a masked day cannot be derived from the channel totals', () => {
  const busyDay = { general: 30, jobs: 20, events: 6 };
  expect(getChannelCounts(analyzeDays(busyDay, { general: 3 }))).toEqual([33, 20, '5+']);
});

test('a masked channel cannot be derived from the daily totals', () => {
  expect(analyzeDays({ general: 30, jobs: 9, events: 1 })).toEqual(
    analyzeDays({ general: 30, jobs: 6, events: 4 }),
  );
});

test('the order of masked channels reveals nothing', () => {
  expect(analyzeDays({ general: 4 })).toEqual(analyzeDays({ jobs: 1 }));
});
