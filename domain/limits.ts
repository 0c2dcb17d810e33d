/** firestore.rules repeats the limits on client writes. Text lengths are in UTF-16 code units. */
export const LIMITS = {
  displayName: { min: 2, max: 40 },
  city: { min: 2, max: 60 },
  password: { min: 8, max: 128 },
  groupName: { min: 3, max: 60 },
  groupDescription: { min: 0, max: 500 },
  roleLabel: { min: 2, max: 30 },
  channelName: { min: 1, max: 30 },
  gigTitle: { min: 5, max: 80 },
  gigDescription: { min: 0, max: 2000 },
  gigBudget: { min: 1, max: 60 },
  gigNote: { min: 0, max: 300 },
  tagWord: { min: 2, max: 30 },
  tagKeyLength: 120,
  messageLength: 4000,
  tagsPerMessage: 20,
  mentionsPerMessage: 20,
  interestCount: 20,
  silencedTagCount: 100,
  pinsPerGroup: 10,
  channelsPerGroup: 100,
  inviteMaxUses: 1000,
  whitelistImportSize: 10_000,
  whitelistBatchSize: 500,
} as const;

export const PAGE_SIZES = {
  messages: 50,
  members: 100,
  whitelist: 100,
  inviteLinks: 50,
  gigs: 25,
  reports: 50,
  popularTags: 200,
  recentTags: 30,
} as const;

/** Unread counts stop at this value, which is displayed as "99+". */
export const UNREAD_COUNT_CAP = 100;

/** A write is dated before it commits, so it can appear this long after a later-dated one. */
export const MAX_COMMIT_LAG_MS = 5000;
