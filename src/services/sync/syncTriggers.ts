import { debounce } from 'es-toolkit';

import type { EntitlementState } from '../billing/entitlementService';
import { combineUnsubscribes, type Observable } from '../core/observable';
import type { AppLifecycle, NetworkStatus, Unsubscribe } from '../core/platform';
import type { RecordsService } from '../records/recordsService';
import type { CloudIdentity } from './cloudIdentity';

/** Lets Today render before the Firebase SDK is evaluated. */
export const LAUNCH_DELAY_MILLISECONDS = 500;
/** Taps that follow each other within this time are uploaded as one write. */
export const PUSH_DEBOUNCE_MILLISECONDS = 2000;

interface TriggerOptions {
  cloudIdentity: CloudIdentity;
  entitlementState: Observable<EntitlementState>;
  lifecycle: AppLifecycle;
  network: NetworkStatus;
  records: RecordsService;
  /** Starts a run that pulls. */
  synchronize(): Promise<void>;
  /** Starts a run that pulls only if the listeners are not live. */
  pushPending(): Promise<void>;
  stopListening(): void;
  abortRun(): void;
}

/** Starts a run at launch, after an edit, and when the network, account or entitlement changes. */
export function watchSyncTriggers(options: TriggerOptions): Unsubscribe {
  const { cloudIdentity, entitlementState, lifecycle, network, records } = options;
  const { synchronize, pushPending, stopListening, abortRun } = options;
  const schedulePush = debounce(() => void pushPending(), PUSH_DEBOUNCE_MILLISECONDS);
  let isInBackground = lifecycle.getStatus() === 'background';
  let wasOnline: boolean | undefined;

  const launchTimer = setTimeout(() => {
    if (!isInBackground) void synchronize();
  }, LAUNCH_DELAY_MILLISECONDS);

  async function enterBackground() {
    // The system suspends the app within seconds, so an edit cannot wait for the debounce.
    schedulePush.cancel();
    await pushPending();
    if (isInBackground) stopListening();
  }

  function restartRun() {
    abortRun();
    void synchronize();
  }

  return combineUnsubscribes(
    records.subscribe(({ hasPendingRecords }) => {
      if (hasPendingRecords) schedulePush();
    }),
    lifecycle.subscribe((status) => {
      if (status === 'inactive' || isInBackground === (status === 'background')) return;
      isInBackground = status === 'background';
      void (isInBackground ? enterBackground() : synchronize());
    }),
    network.subscribe((isOnline) => {
      // NetInfo reports the current state to a new subscriber, and repeats it on a change of network.
      const isExpected = isOnline === (wasOnline ?? true);
      wasOnline = isOnline;
      if (!isExpected && !isInBackground) void synchronize();
    }),
    entitlementState.subscribe(({ isEntitled }, previous) => {
      if (isEntitled !== previous.isEntitled) restartRun();
    }),
    cloudIdentity.subscribe(restartRun),
    () => clearTimeout(launchTimer),
    schedulePush.cancel,
    abortRun,
  );
}
