import { z } from 'zod';
import { LIMITS } from '../limits';
import { maskedCountSchema } from '../maskedCount';
import { idSchema } from '../primitives';
import { tagKeySchema } from '../tags';
import { emptyResponse, groupRequest } from './common';

const messageRequest = z.object({ messageId: idSchema });
const tagsSchema = z.array(tagKeySchema).max(LIMITS.tagsPerMessage);

export const messageContracts = {
  pinMessage: { request: messageRequest.extend({ pinned: z.boolean() }), response: emptyResponse },
  deleteMessage: { request: messageRequest, response: emptyResponse },
  // A difference instead of the whole list, so that concurrent edits do not undo each other.
  retagMessage: {
    request: messageRequest.extend({ addedTags: tagsSchema, removedTags: tagsSchema }),
    response: emptyResponse,
  },
  getTagReach: {
    request: groupRequest.extend({ tag: tagKeySchema }),
    response: z.object({ memberCount: maskedCountSchema }),
  },
};
