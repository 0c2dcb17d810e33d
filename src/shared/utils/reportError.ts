import { getErrorCode, getRefusalReason, OfflineError } from '../api/errors';

// Listeners end with permission-denied whenever the user leaves a group or signs out.
const EXPECTED_CODES = ['permission-denied', 'unavailable'];

let errorReporter: (error: unknown) => unknown = (error) => console.warn(error);

export function setErrorReporter(reporter: typeof errorReporter): void {
  errorReporter = reporter;
}

/** Records an error that indicates a defect. Refusals and connection losses are not defects. */
export function reportError(error: unknown): void {
  const isExpected =
    error instanceof OfflineError ||
    getRefusalReason(error) !== null ||
    EXPECTED_CODES.includes(getErrorCode(error) ?? '');
  if (!isExpected) errorReporter(error);
}
