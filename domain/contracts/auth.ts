import { z } from 'zod';
import { emailCodeSchema } from '../auth';
import { emailSchema } from '../primitives';
import { emptyResponse } from './common';

export const authContracts = {
  requestEmailCode: { request: z.object({ email: emailSchema }), response: emptyResponse },
  verifyEmailCode: {
    request: z.object({ email: emailSchema, code: emailCodeSchema }),
    response: z.object({ token: z.string() }),
  },
  deleteAccount: { request: z.object({ code: emailCodeSchema }), response: emptyResponse },
};
