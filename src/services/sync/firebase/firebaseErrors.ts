import { FirebaseError } from 'firebase/app';
import * as z from 'zod/mini';

import type { CallableErrorReason } from '../../../domain/cloudContract';
import { SyncError, type SyncErrorCode } from '../syncError';

const CODES_BY_CALLABLE_REASON: Record<CallableErrorReason, SyncErrorCode> = {
  accountDeleted: 'sessionEnded',
  // Also the answer when the SDK could not refresh the ID token, so it does not end the session.
  notLinked: 'unavailable',
  deletionInProgress: 'unavailable',
  invalidRequest: 'unavailable',
  invalidProof: 'purchase',
  invalidToken: 'identity',
  providerUnavailable: 'unavailable',
};

const CODES_BY_FIREBASE_CODE: Record<string, SyncErrorCode> = {
  'auth/network-request-failed': 'offline',
  'auth/user-token-expired': 'sessionEnded',
  'auth/user-not-found': 'sessionEnded',
  'auth/user-disabled': 'sessionEnded',
  'auth/invalid-refresh-token': 'sessionEnded',
  'auth/too-many-requests': 'quota',
  'functions/resource-exhausted': 'quota',
  'functions/deadline-exceeded': 'timeout',
  'permission-denied': 'refused',
  'invalid-argument': 'refused',
  'resource-exhausted': 'quota',
  'deadline-exceeded': 'timeout',
};

const callableErrorSchema = z.object({ details: z.object({ reason: z.string() }) });

function getSyncErrorCode(error: FirebaseError): SyncErrorCode {
  const reason = callableErrorSchema.safeParse(error).data?.details.reason;
  const callableCode = CODES_BY_CALLABLE_REASON[reason as CallableErrorReason] as
    SyncErrorCode | undefined;
  return callableCode ?? CODES_BY_FIREBASE_CODE[error.code] ?? 'unavailable';
}

/** Converts an error of the Firebase SDK, and returns any other error as it is. */
export function toSyncError(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  return new SyncError(getSyncErrorCode(error), `Firebase error code ${error.code}`, {
    cause: error,
  });
}

/** Returns `request` with its rejections converted by `toSyncError`. */
export function convertErrors<Parameters extends unknown[], Result>(
  request: (...parameters: Parameters) => Promise<Result>,
): (...parameters: Parameters) => Promise<Result> {
  return (...parameters) =>
    request(...parameters).catch((error: unknown) => {
      throw toSyncError(error);
    });
}
