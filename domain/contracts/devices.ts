import { deviceSchema } from '../alerts';
import { idSchema } from '../primitives';
import { emptyResponse } from './common';

export const deviceContracts = {
  registerDevice: { request: deviceSchema, response: emptyResponse },
  unregisterDevice: { request: deviceSchema.extend({ userId: idSchema }), response: emptyResponse },
};
