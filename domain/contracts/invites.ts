import { z } from 'zod';
import { paidPlanSchema } from '../billing';
import { groupSchema } from '../group';
import { inviteCodeSchema, inviteLinkSchema } from '../invites';
import { LIMITS } from '../limits';
import { emailSchema } from '../primitives';
import { formatNumber } from '../text';
import {
  createPageResponse,
  emptyResponse,
  groupRequest,
  pageRequest,
  searchRequest,
} from './common';

const codeRequest = z.object({ code: inviteCodeSchema });

const MAX_USES_ERROR = `Use a whole number from 1 to ${formatNumber(LIMITS.inviteMaxUses)}`;
export const maxUsesSchema = z
  .int(MAX_USES_ERROR)
  .min(1, MAX_USES_ERROR)
  .max(LIMITS.inviteMaxUses, MAX_USES_ERROR)
  .nullable();

export const inviteContracts = {
  createInviteLink: {
    request: groupRequest.extend({
      expiresInDays: z.int().min(1).max(365).nullable().default(null),
      maxUses: maxUsesSchema.default(null),
    }),
    response: codeRequest,
  },
  listInviteLinks: { request: pageRequest, response: createPageResponse(inviteLinkSchema) },
  revokeInviteLink: { request: groupRequest.extend(codeRequest.shape), response: emptyResponse },

  previewInvite: {
    request: codeRequest,
    response: z.object({
      group: groupSchema.pick({
        id: true,
        name: true,
        description: true,
        joinMode: true,
        roleLabel: true,
      }),
      memberCount: z.int(),
      isMember: z.boolean(),
      isPaymentRequired: z.boolean(),
      plans: z.array(paidPlanSchema),
    }),
  },
  joinByLink: { request: codeRequest, response: z.object({ groupId: z.string() }) },

  addWhitelistEmails: {
    request: groupRequest.extend({
      emails: z.array(emailSchema).min(1).max(LIMITS.whitelistBatchSize),
    }),
    response: z.object({ addedCount: z.int() }),
  },
  removeWhitelistEmail: {
    request: groupRequest.extend({ email: emailSchema }),
    response: emptyResponse,
  },
  listWhitelist: {
    request: searchRequest,
    response: createPageResponse(z.object({ email: z.string() })),
  },
};
