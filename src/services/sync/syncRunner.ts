import type { Clock, NetworkStatus, ReportError, Unsubscribe } from '../core/platform';
import type { StoredValue } from '../core/storedValue';
import type { RecordsService } from '../records/recordsService';
import type { AccountLink } from './accountLink';
import type { CloudSession } from './cloudBackend';
import { guardSession } from './guardSession';
import { listenForChanges } from './liveChanges';
import { pullChanges, rewindForRestoredHabits } from './pullChanges';
import type { EnsureServerEntitlement } from './purchaseVerifier';
import { countPendingRecords, pushChanges } from './pushChanges';
import type { RunOutcome, StatusTracker } from './statusTracker';
import { hasErrorCode, SyncError } from './syncError';
import type { SyncSettings } from './syncStorage';

/** Performs runs. The caller starts one at a time. */
export interface SyncRunner {
  /** Verifies, pulls and pushes; only pushes while the listeners keep the device current. */
  run(): Promise<void>;
  /** Stops the listeners, so that the next run pulls. */
  stopListening(): void;
  /** Also stops the current run before its next request. */
  abort(): void;
}

interface RunnerDependencies {
  accountLink: AccountLink;
  ensureServerEntitlement: EnsureServerEntitlement;
  tracker: StatusTracker;
  syncSettings: StoredValue<SyncSettings>;
  records: RecordsService;
  clock: Clock;
  network: NetworkStatus;
  shouldListen(): boolean;
  requestRun(): void;
  reportError: ReportError;
}

export function createSyncRunner(dependencies: RunnerDependencies): SyncRunner {
  const { accountLink, ensureServerEntitlement, tracker, syncSettings } = dependencies;
  const { records, clock, network, shouldListen, requestRun, reportError } = dependencies;
  let abortController = new AbortController();
  let subscription: { session: CloudSession; unsubscribe: Unsubscribe } | null = null;

  function stopListening() {
    subscription?.unsubscribe();
    subscription = null;
  }

  async function verifyAndPull(session: CloudSession, signal: AbortSignal) {
    const serverTime = await session.getServerTime();
    // Reading needs no entitlement. If the push needs one, it asks again and reports the failure.
    await ensureServerEntitlement(session, serverTime).catch((error: unknown) => {
      if (hasErrorCode(error, 'sessionEnded', 'cancelled', 'offline')) throw error;
      reportError(error);
    });
    const startPositions = await pullChanges({
      session,
      records,
      serverTime,
      onProgress: (completedCount) =>
        tracker.update({ progress: { phase: 'download', completedCount } }),
      reportError,
    });
    await syncSettings.update((settings) => ({ ...settings, hasPulled: true }));
    if (signal.aborted || !shouldListen()) return;

    const unsubscribe = listenForChanges({
      session,
      records,
      startPositions,
      onHabitsMerged: requestRun,
      onError(error) {
        stopListening();
        void toFailureOutcome(error).then((outcome) => tracker.update({ outcome }));
      },
      reportError,
    });
    subscription = { session, unsubscribe };
  }

  async function pushPendingRecords(session: CloudSession) {
    const initialCount = await records.read(countPendingRecords);
    await pushChanges({
      session,
      records,
      requireEntitlement: async () =>
        ensureServerEntitlement(session, await session.getServerTime()),
      onProgress(completedCount) {
        // Edits can add records during the upload, so only the count that ends the run can say 0.
        const totalCount = Math.max(initialCount, completedCount);
        tracker.update({
          progress: { phase: 'upload', completedCount, totalCount },
          pendingCount: Math.max(totalCount - completedCount, 1),
        });
      },
      reportError,
    });
    await syncSettings.update((settings) => ({ ...settings, lastSyncAt: clock.getNow() }));
  }

  async function exchangeRecords(): Promise<RunOutcome> {
    const { signal } = abortController;
    const accountProblem = await accountLink.checkPlatformAccount();
    if (accountProblem !== null) return { kind: 'off', reason: accountProblem };
    if (!(await network.isOnline())) return { kind: 'offline' };

    if (await records.execute(rewindForRestoredHabits)) stopListening();
    if (subscription !== null) {
      await pushPendingRecords(subscription.session);
      return { kind: 'idle' };
    }

    tracker.update({ isRunning: true });
    const sessionOrReason = await accountLink.openSession();
    if (typeof sessionOrReason === 'string') return { kind: 'off', reason: sessionOrReason };
    const session = guardSession(sessionOrReason, signal);
    await verifyAndPull(session, signal);
    await pushPendingRecords(session);
    return { kind: 'idle' };
  }

  /** Never rejects. Returns null for a cancelled run, which another always follows. */
  async function toFailureOutcome(error: unknown): Promise<RunOutcome | null> {
    const code = error instanceof SyncError ? error.code : 'unexpected';
    if (code === 'cancelled') return null;
    if (code === 'sessionEnded') {
      await accountLink.unlink(code).catch(reportError);
      return { kind: 'off', reason: code };
    }
    const isOnline = await network.isOnline().catch(() => true);
    if (code === 'offline' || !isOnline) return { kind: 'offline' };
    reportError(error);
    return { kind: 'error', cause: code };
  }

  return {
    async run() {
      if (tracker.getLocalOffReason() !== null) return stopListening();
      const outcome = await exchangeRecords().catch(toFailureOutcome);
      if (outcome?.kind === 'off' || outcome?.kind === 'offline') stopListening();
      const endState = { isRunning: false, progress: null };
      await records.read(countPendingRecords).then(
        (pendingCount) => tracker.update({ ...endState, outcome, pendingCount }),
        async (error: unknown) =>
          tracker.update({ ...endState, outcome: await toFailureOutcome(error) }),
      );
    },
    stopListening,
    abort() {
      stopListening();
      abortController.abort();
      abortController = new AbortController();
    },
  };
}
