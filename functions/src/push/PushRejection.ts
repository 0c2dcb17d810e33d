/** A push service's error response. */
export class PushRejection extends Error {
  constructor(
    service: string,
    readonly status: number,
    reason: string,
    readonly isTokenDead: boolean,
  ) {
    super(`${service} responded with status ${status}: ${reason}`);
  }
}

/** Transport errors, rate limits and server errors may pass. */
export function isTransientError(error: unknown): boolean {
  return !(error instanceof PushRejection) || error.status === 429 || error.status >= 500;
}
