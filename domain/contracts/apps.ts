import { z } from 'zod';
import { ANALYTICS_PERIODS, analyticsSchema } from '../analytics';
import { groupSchema, membershipSchema } from '../group';
import { inviteCodeSchema } from '../invites';
import { groupRequest } from './common';

const eventGroupSchema = groupSchema.pick({ id: true, name: true, roleLabel: true }).extend({
  /** The caller's role, or null if the caller is not a member. */
  role: membershipSchema.shape.role.nullable(),
  /** The newest active link. Given only to the group's admins. */
  inviteCode: inviteCodeSchema.nullable(),
});
export type EventGroup = z.infer<typeof eventGroupSchema>;

export const appContracts = {
  getEvent: {
    request: groupRequest,
    response: z.object({
      event: eventGroupSchema.nullable(),
      subGroups: z.array(eventGroupSchema),
    }),
  },
  getAnalytics: {
    request: groupRequest.extend({ days: z.literal(ANALYTICS_PERIODS) }),
    response: analyticsSchema,
  },
};
