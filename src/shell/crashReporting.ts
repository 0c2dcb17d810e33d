import * as Sentry from '@sentry/react-native';
import { pick } from 'es-toolkit';
import { getErrorCode } from '@/shared/api/errors';
import { setErrorReporter } from '@/shared/utils/reportError';

const EVENT_FIELDS = [
  'type',
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const;
const SDK_ERROR_CODE = /^[a-z]+(?:[/-][a-z]+)*$/;

/**
 * Keeps only fields that cannot hold user data. Error messages are dropped, because one can quote
 * a message, an address or an invite code, and no pattern could recognise all of those.
 */
function scrubEvent(event: Sentry.ErrorEvent, error: unknown): Sentry.ErrorEvent {
  const value = getErrorCode(error)?.match(SDK_ERROR_CODE)?.[0];
  return {
    ...pick(event, EVENT_FIELDS),
    contexts: pick(event.contexts ?? {}, ['os', 'app']),
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...pick(exception, ['type', 'stacktrace', 'mechanism']),
        value,
      })),
    },
  };
}

/** Does nothing without a DSN. */
export function startCrashReporting(dsn: string | undefined): void {
  if (dsn === undefined) return;
  Sentry.init({
    dsn,
    maxBreadcrumbs: 0,
    beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
  });
  setErrorReporter(Sentry.captureException);
}
