import { z } from 'zod';
import { EMAIL_CODE_POLICY } from './auth';
import { LIMITS } from './limits';
import { TAG_LIST_LIMITS } from './tagList';

/** Every reason for which a callable refuses a valid request, with its user-facing text. */
export const REFUSALS = {
  'signed out': ['unauthenticated', 'Sign in with an emailed code first.'],
  'wrong code': ['permission-denied', 'That code is wrong or has expired.'],
  locked: [
    'resource-exhausted',
    `Too many wrong codes. This address is locked for ${EMAIL_CODE_POLICY.lockoutMinutes} minutes.`,
  ],
  'rate limited': ['resource-exhausted', 'Too many codes requested. Wait a few minutes.'],
  'mail failed': ['unavailable', "We couldn't send the email. Check the address and try again."],
  'no profile': ['failed-precondition', 'Set up your profile first.'],
  'not member': ['permission-denied', "You're not a member of this group."],
  'not admin': ['permission-denied', "Only this group's admins can do that."],
  'not creator': ['permission-denied', "Only this group's creator can do that."],
  'not author': ['permission-denied', 'Only the author or an admin can do that.'],
  'not found': ['not-found', 'That is no longer in this group.'],
  'creator protected': ['failed-precondition', "The group's creator can't be removed or demoted."],
  'creator leaving': ['failed-precondition', 'Transfer the group or delete it before you leave.'],
  'owns groups': ['failed-precondition', 'First transfer or delete the groups that you created.'],
  'nested event': ['failed-precondition', 'That group is already part of another event.'],
  'channel exists': ['already-exists', 'This group already has a channel with that name.'],
  'channel limit': [
    'resource-exhausted',
    `A group can have up to ${LIMITS.channelsPerGroup} channels.`,
  ],
  'last channel': ['failed-precondition', 'One channel has to stay open.'],
  invalid: ['not-found', 'This invite is no longer valid'],
  'not listed': ['permission-denied', "You're not on this group's list"],
  'payment required': [
    'failed-precondition',
    'This is a paid group. Complete the payment to join.',
  ],
  'pin limit': ['failed-precondition', 'Unpin one first'],
  'tag limit': ['failed-precondition', TAG_LIST_LIMITS.messageTags.error],
  'message deleted': ['failed-precondition', 'That message has been deleted.'],
} as const;

export type RefusalReason = keyof typeof REFUSALS;

/** The `details` of a callable's error. Their presence marks `message` as fit to show. */
export const refusalDetailsSchema = z.object({ reason: z.string(), message: z.string() });
