import { z } from 'zod';
import { LIMITS } from './limits';
import { idSchema, timestampSchema } from './primitives';
import { createLineSchema, createOptionalLineSchema, createParagraphSchema } from './text';

export const joinModeSchema = z.enum(['link', 'whitelist']);
export type GroupJoinMode = z.infer<typeof joinModeSchema>;

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  creatorId: z.string(),
  joinMode: joinModeSchema,
  parentGroupId: z.string().nullable(),
  roleLabel: z.string().nullable(),
  isPaid: z.boolean(),
  pinCount: z.int(),
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type Group = z.infer<typeof groupSchema>;

export const groupDetailsSchema = z.object({
  name: createLineSchema(LIMITS.groupName),
  description: createParagraphSchema(LIMITS.groupDescription),
});

export const newGroupSchema = groupDetailsSchema
  .extend({
    joinMode: joinModeSchema,
    parentGroupId: idSchema.nullable().default(null),
    roleLabel: createOptionalLineSchema(LIMITS.roleLabel),
  })
  .refine(({ parentGroupId, roleLabel }) => parentGroupId === null || roleLabel !== null, {
    path: ['roleLabel'],
    error: 'Say who this group is for, such as Attendees',
  });

const roleSchema = z.enum(['creator', 'admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

const ROLE_RANKS: Record<Role, number> = { member: 0, admin: 1, creator: 2 };

export function hasRole(actualRole: Role, requiredRole: Role): boolean {
  return ROLE_RANKS[actualRole] >= ROLE_RANKS[requiredRole];
}

export const membershipSchema = z.object({
  groupId: z.string(),
  userId: z.string(),
  role: roleSchema,
  displayName: z.string(),
  interests: z.array(z.string()),
  notifyMode: z.enum(['all', 'mentions', 'off']),
  notifyRelevant: z.boolean(),
  silencedTags: z.array(z.string()),
  /** The address that admitted the member to a whitelist group. Admins can see it. */
  whitelistEmail: z.string().nullable().default(null),
  joinedAt: timestampSchema,
  leftAt: timestampSchema.nullable(),
  removedAt: timestampSchema.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

export type NotificationPreferences = Pick<
  Membership,
  'notifyMode' | 'notifyRelevant' | 'silencedTags'
>;

/** What one member may learn about another. */
export const memberSummarySchema = membershipSchema.pick({
  userId: true,
  displayName: true,
  role: true,
  whitelistEmail: true,
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

export const DEFAULT_CHANNEL_NAME = 'general';

export const channelSchema = z.object({
  id: z.string(),
  name: z.string(),
  archived: z.boolean(),
});
export type Channel = z.infer<typeof channelSchema>;

/** A leading `#` is dropped: people type it by habit, and here it denotes a tag. */
export const channelNameSchema = z
  .string()
  .overwrite((name) => name.replace(/^[\s#]+/, ''))
  .pipe(createLineSchema(LIMITS.channelName));

/** Open channels first, the default channel first among those, then by name. */
export function compareChannels(first: Channel, second: Channel): number {
  return (
    Number(first.archived) - Number(second.archived) ||
    Number(second.name === DEFAULT_CHANNEL_NAME) - Number(first.name === DEFAULT_CHANNEL_NAME) ||
    first.name.localeCompare(second.name)
  );
}
