import { z } from 'zod';
import { refusalDetailsSchema } from '@domain/refusals';

/** A refusal decided on the device. It has the same `details` as a callable's refusal. */
export class RefusalError extends Error {
  readonly details: z.infer<typeof refusalDetailsSchema>;

  constructor(reason: string, userMessage: string) {
    super(`Request refused: ${reason}`);
    this.details = { reason, message: userMessage };
  }
}

export class OfflineError extends Error {
  constructor() {
    super('The device has no network connection');
  }
}

const refusalSchema = z.object({ details: refusalDetailsSchema });
const codedErrorSchema = z.object({ code: z.string() });

export function getErrorCode(error: unknown): string | null {
  return codedErrorSchema.safeParse(error).data?.code ?? null;
}

export function getRefusalReason(error: unknown): string | null {
  return refusalSchema.safeParse(error).data?.details.reason ?? null;
}

export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === 'permission-denied';
}

/** User-facing text. The SDK reports a network failure and a server crash identically. */
export function describeError(error: unknown): string {
  if (error instanceof OfflineError) return "You're offline. Reconnect and try again.";
  if (isPermissionDenied(error)) return 'That is no longer available to you.';
  return (
    refusalSchema.safeParse(error).data?.details.message ??
    "We couldn't reach Tagora. Check your connection and try again."
  );
}
