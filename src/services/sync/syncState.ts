import type { SyncErrorCode } from './syncError';

export type SyncOffReason =
  /** This build has no Firebase project. */
  | 'notConfigured'
  | 'notEntitled'
  | 'switchedOff'
  /** The device is signed out of the platform's cloud. */
  | 'signedOut'
  // The reasons below last until the user agrees to link, through `linkAccount`.
  | 'notAuthorized'
  | 'accountChanged'
  | 'cloudDataDeleted'
  | 'sessionEnded';

type SyncErrorCause =
  Exclude<SyncErrorCode, 'offline' | 'sessionEnded' | 'cancelled'> | 'unexpected';

export type SyncProgress =
  | { phase: 'download'; completedCount: number }
  | { phase: 'upload'; completedCount: number; totalCount: number };

export type SyncStatus =
  | { kind: 'idle' }
  | { kind: 'syncing'; progress: SyncProgress | null }
  | { kind: 'offline' }
  | { kind: 'error'; cause: SyncErrorCause }
  | { kind: 'off'; reason: SyncOffReason };

export interface SyncState {
  /** `idle` only when nothing is pending. */
  status: SyncStatus;
  /** The end of the last run that left nothing refused, in epoch milliseconds. */
  lastSyncAt: number | null;
  /** Records that wait for upload. It is 0 while sync is off. */
  pendingCount: number;
  /** This device has never pulled, and its first attempt is under way. */
  isAwaitingFirstPull: boolean;
}

/** Returns whether `status` is an error that no retry with the same account can clear. */
export function isPermanentError(status: SyncStatus): boolean {
  return status.kind === 'error' && status.cause === 'notGrandfathered';
}
