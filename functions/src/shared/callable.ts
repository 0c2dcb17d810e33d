import { getProvenEmail } from '@domain/auth';
import {
  CALLABLE_CONTRACTS,
  type CallableName,
  type CallableResponse,
  type ParsedRequest,
} from '@domain/contracts';
import { REFUSALS, type RefusalReason } from '@domain/refusals';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';

export interface Caller {
  userId: string;
  email: string;
}

type Handler<Name extends CallableName, Context> = (
  request: ParsedRequest<Name>,
  context: Context,
) => Promise<CallableResponse<Name>>;

export function createRefusal(reason: RefusalReason): HttpsError {
  const [code, message] = REFUSALS[reason];
  return new HttpsError(code, message, { reason, message });
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown): ParsedRequest<Name> {
  const result = CALLABLE_CONTRACTS[name].request.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const message = `${issue?.path.join('.') || 'request'}: ${issue?.message}`;
  throw new HttpsError('invalid-argument', message, { reason: 'malformed', message });
}

function authenticateCaller({ auth }: CallableRequest<unknown>): Caller {
  const email = auth && getProvenEmail(auth.token);
  if (!auth || !email) throw createRefusal('signed out');
  return { userId: auth.uid, email };
}

/** Defines a callable that requires a proven address. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, Caller>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request: CallableRequest<unknown>) => {
    const caller = authenticateCaller(request);
    return handler(parseRequest(name, request.data), caller);
  });
}

/** Defines a callable that signed-out clients may call. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, CallableRequest<unknown>>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request: CallableRequest<unknown>) =>
    handler(parseRequest(name, request.data), request),
  );
}
