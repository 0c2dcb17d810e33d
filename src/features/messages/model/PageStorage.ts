import { z } from 'zod';
import { feedSchema } from '@domain/feed';
import { timestampSchema } from '@domain/primitives';
import type { ScopedStorage } from '@/shared/storage/ScopedStorage';
import { messageRangeSchema } from './messageRange';

// Android's AsyncStorage holds 6 MB in total and 2 MB per entry. The rest is for the send queue.
export const TOTAL_BYTE_BUDGET = 2_000_000;
const GROUP_BYTE_BUDGET = 700_000;
const INDEX_ENTRY = 'pageIndex';

const groupPagesSchema = z.object({
  /** Every change up to this `changedAt` has been applied to `pages`. */
  lastChangeAt: timestampSchema,
  /** Most recently used first. */
  pages: z.array(z.object({ feed: feedSchema, range: messageRangeSchema })),
});
export type GroupPages = z.infer<typeof groupPagesSchema>;

/** Most recently saved first. */
const indexSchema = z.array(z.object({ groupId: z.string(), byteCount: z.number() }));

function getEntryName(groupId: string): string {
  return `pages:${groupId}`;
}

/** The longest prefix of `items` that fits in `budget`, and its size. */
function takeWithinBudget<Item>(items: Item[], budget: number, countBytes: (item: Item) => number) {
  const keptItems: Item[] = [];
  let byteCount = 0;
  for (const item of items) {
    const itemByteCount = countBytes(item);
    if (byteCount + itemByteCount > budget) break;
    keptItems.push(item);
    byteCount += itemByteCount;
  }
  return { keptItems, byteCount };
}

/** Persists each group's cached pages, and evicts the least recently used beyond the budgets. */
export class PageStorage {
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: ScopedStorage) {}

  loadPages(groupId: string): Promise<GroupPages | null> {
    return this.storage.readEntry(getEntryName(groupId), groupPagesSchema);
  }

  /** Saves run one at a time, because each rewrites the shared index. */
  savePages(groupId: string, groupPages: GroupPages): Promise<void> {
    const writeEntries = () => this.writePages(groupId, groupPages);
    const save = this.lastSave.then(writeEntries, writeEntries);
    this.lastSave = save;
    return save;
  }

  private async writePages(groupId: string, { lastChangeAt, pages }: GroupPages): Promise<void> {
    const { keptItems: keptPages, byteCount } = takeWithinBudget(
      pages,
      GROUP_BYTE_BUDGET,
      (page) => new TextEncoder().encode(JSON.stringify(page)).length,
    );
    const storedIndex = (await this.storage.readEntry(INDEX_ENTRY, indexSchema)) ?? [];
    const index = [
      { groupId, byteCount },
      ...storedIndex.filter((entry) => entry.groupId !== groupId),
    ];
    const { keptItems: keptIndex } = takeWithinBudget(
      index,
      TOTAL_BYTE_BUDGET,
      (entry) => entry.byteCount,
    );

    await this.storage.removeEntries(
      index.slice(keptIndex.length).map((entry) => getEntryName(entry.groupId)),
    );
    await this.storage.writeEntry(INDEX_ENTRY, keptIndex);
    await this.storage.writeEntry(getEntryName(groupId), { lastChangeAt, pages: keptPages });
  }
}
