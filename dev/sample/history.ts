import { faker } from '@faker-js/faker/locale/en_IN';
import { DAY_MS } from '@domain/days';
import type { FixtureUser } from '../fixtures/accounts';
import type { MessageSpec } from '../fixtures/messages';
import { generateId } from '../fixtures/writes';
import type { Conversation } from './conversations';

const REPLY_DELAY_MS = 4 * 60_000;

export function getDateDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

function fillTemplate(template: string, author: FixtureUser): string {
  return template
    .replace('{city}', author.city ?? 'town')
    .replace(/\{(.+?)\}/g, (_, choices: string) => faker.helpers.arrayElement(choices.split('|')));
}

interface HistoryOptions {
  conversations: Conversation[];
  authors: FixtureUser[];
  repeatCount: number;
  dayCount: number;
}

/** `repeatCount` random conversations and then each one once, over the last `dayCount` days. */
export function buildHistory({
  conversations,
  authors,
  repeatCount,
  dayCount,
}: HistoryOptions): MessageSpec[] {
  const schedule = [
    ...Array.from({ length: repeatCount }, () => faker.helpers.arrayElement(conversations)),
    ...conversations,
  ];
  return schedule.flatMap(([channel, ...templates], index) => {
    const position = (schedule.length - index + faker.number.float()) / (schedule.length + 1);
    // The exponent makes recent days busier, as in a growing group.
    const openedAt = getDateDaysAgo(0.01 + dayCount * position ** 1.3).getTime();
    const openingId = generateId();
    return templates.map((template, replyIndex) => {
      const author = faker.helpers.arrayElement(authors);
      return {
        ...(replyIndex === 0 ? { id: openingId } : { parentId: openingId }),
        author,
        channel,
        text: fillTemplate(template, author),
        createdAt: new Date(openedAt + replyIndex * REPLY_DELAY_MS),
      };
    });
  });
}
