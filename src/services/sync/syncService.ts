import { noop, once } from 'es-toolkit';

import type { Database } from '../../db/database';
import { createTaskQueue } from '../../db/taskQueue';
import type { EntitlementService } from '../billing/entitlementService';
import { combineUnsubscribes, type Observable } from '../core/observable';
import type { AppLifecycle, Clock, NetworkStatus, ReportError } from '../core/platform';
import { createSerialTask } from '../core/serialTask';
import type { Service } from '../core/service';
import type { RecordsService } from '../records/recordsService';
import { createAccountLink } from './accountLink';
import type { LoadCloudBackend } from './cloudBackend';
import type { CloudIdentity } from './cloudIdentity';
import { createPurchaseVerifier } from './purchaseVerifier';
import { countPendingRecords } from './pushChanges';
import { watchForRetries } from './retryScheduler';
import { createStatusTracker } from './statusTracker';
import { DELETION_TIMEOUT_MILLISECONDS, runWithTimeout, SyncError } from './syncError';
import { createSyncRunner } from './syncRunner';
import type { SyncState } from './syncState';
import { createSyncSettings } from './syncStorage';
import { watchSyncTriggers } from './syncTriggers';

const DEFAULT_PULL_TIMEOUT_MILLISECONDS = 30_000;

export interface SyncService extends Service {
  state: Observable<SyncState>;
  /** Performs one run: verify, pull, push. Never rejects; `state` holds the outcome. */
  synchronize(): Promise<void>;
  /** Waits for a run for at most `timeoutMilliseconds`, unless offline or off. Never rejects. */
  pullLatest(timeoutMilliseconds?: number): Promise<void>;
  enable(): Promise<void>;
  disable(): Promise<void>;
  /**
   * The user's consent to sync with the current platform account, which Android lets them choose.
   * Resolves once linked, or when they close the chooser.
   */
  linkAccount(): Promise<void>;
  /** For Restore on Android: asks the server whether the user's account is grandfathered. */
  restoreCloudEntitlement(): Promise<void>;
  /** Needs no entitlement, and keeps local data. Returns false if the user closes the chooser. */
  deleteCloudData(): Promise<boolean>;
}

export interface SyncDependencies {
  database: Database;
  clock: Clock;
  lifecycle: AppLifecycle;
  network: NetworkStatus;
  records: RecordsService;
  entitlement: Pick<EntitlementService, 'state' | 'getPurchaseProof' | 'applyServerEntitlement'>;
  cloudIdentity: CloudIdentity;
  /** Null when no Firebase project is configured. */
  loadCloudBackend: LoadCloudBackend | null;
  reportError: ReportError;
}

async function rejectAsNotConfigured(): Promise<never> {
  throw new SyncError('unavailable', 'no Firebase project is configured');
}

export function createSyncService(dependencies: SyncDependencies): SyncService {
  const { database, lifecycle, network, records, entitlement, reportError } = dependencies;
  const isConfigured = dependencies.loadCloudBackend !== null;
  const loadBackend = once(dependencies.loadCloudBackend ?? rejectAsNotConfigured);
  const runExclusive = createTaskQueue();
  let isWatching = false;
  let isPullRequested = false;

  const syncSettings = createSyncSettings(database);
  const accountLink = createAccountLink({ ...dependencies, loadBackend, syncSettings });
  const tracker = createStatusTracker({
    isConfigured,
    entitlementState: entitlement.state,
    settingsState: syncSettings.state,
  });
  const runner = createSyncRunner({
    ...dependencies,
    accountLink,
    tracker,
    syncSettings,
    ensureServerEntitlement: createPurchaseVerifier(entitlement),
    shouldListen: () => isWatching && lifecycle.getStatus() !== 'background',
    requestRun: () => void requestRun(),
  });

  const requestRun = createSerialTask(() =>
    runExclusive(() => {
      if (isPullRequested) runner.stopListening();
      isPullRequested = false;
      return runner.run();
    }),
  );

  function synchronize() {
    isPullRequested = true;
    return requestRun();
  }

  async function pushPending() {
    if (tracker.state.getState().pendingCount > 0) await requestRun();
  }

  const recountPending = createSerialTask(async () =>
    tracker.update({ pendingCount: await records.read(countPendingRecords) }),
  );

  records.subscribe(({ hasPendingRecords }) => {
    const { status, pendingCount } = tracker.state.getState();
    if (!hasPendingRecords || status.kind === 'off') return;
    // Set at once, so that the status is never idle between the commit and the count.
    tracker.update({ pendingCount: Math.max(pendingCount, 1) });
    recountPending().catch(reportError);
  });

  function saveIsEnabled(isEnabled: boolean) {
    return syncSettings.update((settings) => ({ ...settings, isEnabled }));
  }

  /** Runs `change` in place of the current run, and then starts another. */
  async function changeAccount<Result>(change: () => Promise<Result>) {
    if (!(await network.isOnline())) throw new SyncError('offline', 'the device is offline');
    runner.abort();
    try {
      return await runExclusive(() => {
        runner.stopListening();
        return change();
      });
    } finally {
      void synchronize();
    }
  }

  function linkAccount() {
    return changeAccount(async () => {
      const account = await accountLink.signIn('interactive');
      if (account === null) return;
      await accountLink.link(account);
      await saveIsEnabled(true);
      tracker.update({ outcome: null });
    });
  }

  async function restoreCloudEntitlement() {
    if (!isConfigured) return;
    await changeAccount(async () => {
      const account = await accountLink.signIn('interactive');
      if (account === null) return;
      // Choosing an account here is the first opt-in, but overrides no later decision about sync.
      const { link } = syncSettings.state.getState();
      const isFirstLink =
        link.status === 'neverLinked' ||
        (link.status === 'unlinked' && link.reason === 'notAuthorized');
      if (isFirstLink) await accountLink.link(account);
      const verifyInstall = () => account.session.verifyPurchase({ kind: 'playInstall' });
      await entitlement.applyServerEntitlement(await runWithTimeout(verifyInstall));
    });
  }

  function deleteCloudData() {
    return changeAccount(async () => {
      // A fresh sign-in makes this the data of the account that is on the device now.
      const account = await accountLink.signIn('interactive');
      if (account === null) return false;
      // Unlinked first: after a partial deletion, only a new link uploads everything again.
      await accountLink.unlink('switchedOff');
      await runWithTimeout(account.session.deleteAccount, DELETION_TIMEOUT_MILLISECONDS);
      await accountLink.unlink('cloudDataDeleted');
      return true;
    });
  }

  async function pullLatest(timeoutMilliseconds = DEFAULT_PULL_TIMEOUT_MILLISECONDS) {
    if (tracker.getLocalOffReason() !== null) return;
    await runWithTimeout(async () => {
      if (await network.isOnline()) await synchronize();
    }, timeoutMilliseconds).catch(noop);
  }

  function watch() {
    if (!isConfigured) return noop;
    isWatching = true;
    return combineUnsubscribes(
      watchSyncTriggers({
        ...dependencies,
        entitlementState: entitlement.state,
        synchronize,
        pushPending,
        stopListening: runner.stopListening,
        abortRun: runner.abort,
      }),
      watchForRetries({ state: tracker.state, lifecycle, synchronize }),
      () => {
        isWatching = false;
      },
    );
  }

  return {
    state: tracker.state,
    load: syncSettings.load,
    watch,
    synchronize,
    pullLatest,
    async enable() {
      if (syncSettings.state.getState().link.status === 'unlinked') return linkAccount();
      await saveIsEnabled(true);
      void synchronize();
    },
    async disable() {
      await saveIsEnabled(false);
      runner.abort();
    },
    linkAccount,
    restoreCloudEntitlement,
    deleteCloudData,
  };
}
