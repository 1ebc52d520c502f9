import { TimeoutError, withTimeout } from 'es-toolkit';

export type SyncErrorCode =
  /** The network is unreachable. */
  | 'offline'
  /** The account was deleted, or its session was revoked. */
  | 'sessionEnded'
  /** The user switched sync off, or the account changed, during the run. */
  | 'cancelled'
  /** The platform account is signed out, or could not be confirmed. */
  | 'identity'
  /** The server holds no active entitlement, and accepted no proof of one. */
  | 'purchase'
  /** The Android install is grandfathered, but its account was linked after `PRO_REQUIRED_DATE`. */
  | 'notGrandfathered'
  | 'refused'
  | 'quota'
  | 'timeout'
  | 'unavailable';

export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, message: string, options?: ErrorOptions) {
    super(`${code}: ${message}`, options);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: SyncErrorCode[]): boolean {
  return error instanceof SyncError && codes.includes(error.code);
}

/** Longer than a callable's cold start, and than one page on a slow connection. */
export const REQUEST_TIMEOUT_MILLISECONDS = 30_000;
/** How long an increment from a widget or a notification waits for another device's value. */
export const CHECK_IN_PULL_TIMEOUT_MILLISECONDS = 3000;
/** The server deletes a long history page by page before it answers. */
export const DELETION_TIMEOUT_MILLISECONDS = 300_000;

/** Rejects with the code `timeout` if `request` does not settle in time. */
export async function runWithTimeout<Result>(
  request: () => Promise<Result>,
  timeoutMilliseconds: number = REQUEST_TIMEOUT_MILLISECONDS,
): Promise<Result> {
  try {
    return await withTimeout(request, timeoutMilliseconds);
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
    throw new SyncError('timeout', `no response within ${timeoutMilliseconds} ms`);
  }
}
