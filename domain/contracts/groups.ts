import { z } from 'zod';
import {
  channelNameSchema,
  groupDetailsSchema,
  joinModeSchema,
  memberSummarySchema,
  newGroupSchema,
} from '../group';
import { PAGE_SIZES } from '../limits';
import { idSchema } from '../primitives';
import { createPageResponse, emptyResponse, groupRequest, searchRequest } from './common';

const memberRequest = groupRequest.extend({ userId: idSchema });
const channelRequest = groupRequest.extend({ channelId: idSchema });

export const groupContracts = {
  createGroup: { request: newGroupSchema, response: z.object({ groupId: z.string() }) },
  updateGroup: { request: groupRequest.extend(groupDetailsSchema.shape), response: emptyResponse },
  setJoinMode: {
    request: groupRequest.extend({ joinMode: joinModeSchema }),
    response: emptyResponse,
  },
  deleteGroup: { request: groupRequest, response: emptyResponse },

  listMembers: {
    request: searchRequest.extend({
      pageSize: z.int().min(1).max(PAGE_SIZES.members).default(PAGE_SIZES.members),
    }),
    response: createPageResponse(memberSummarySchema),
  },
  setMemberRole: {
    request: memberRequest.extend({ role: z.enum(['admin', 'member']) }),
    response: emptyResponse,
  },
  removeMember: { request: memberRequest, response: emptyResponse },
  transferGroup: { request: memberRequest, response: emptyResponse },
  leaveGroup: { request: groupRequest, response: emptyResponse },

  createChannel: {
    request: groupRequest.extend({ name: channelNameSchema }),
    response: z.object({ channelId: z.string() }),
  },
  renameChannel: {
    request: channelRequest.extend({ name: channelNameSchema }),
    response: emptyResponse,
  },
  archiveChannel: {
    request: channelRequest.extend({ archived: z.boolean() }),
    response: emptyResponse,
  },
};
