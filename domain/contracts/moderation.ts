import { z } from 'zod';
import { reportReasonSchema, reportSummarySchema } from '../moderation';
import { idSchema } from '../primitives';
import { createPageResponse, emptyResponse, pageRequest } from './common';

export const moderationContracts = {
  reportMessage: {
    request: z.object({ messageId: idSchema, reason: reportReasonSchema }),
    response: emptyResponse,
  },
  listReports: { request: pageRequest, response: createPageResponse(reportSummarySchema) },
  dismissReport: { request: z.object({ messageId: idSchema }), response: emptyResponse },
};
