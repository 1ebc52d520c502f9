import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { EntitlementState } from '../billing/entitlementService';
import type { Observable } from '../core/observable';
import type { SyncOffReason, SyncProgress, SyncState, SyncStatus } from './syncState';
import type { SyncSettings } from './syncStorage';

export type RunOutcome = Exclude<SyncStatus, { kind: 'syncing' }>;

interface RunState {
  /** Null until a run has ended since launch, or since sync was last off. */
  outcome: RunOutcome | null;
  isRunning: boolean;
  progress: SyncProgress | null;
  pendingCount: number;
}

/** Derives `SyncState` from the settings, the entitlement and what the runs report. */
export interface StatusTracker {
  state: Observable<SyncState>;
  /** Returns why sync is off without asking the platform or the server, or null. */
  getLocalOffReason(): SyncOffReason | null;
  update(changes: Partial<RunState>): void;
}

interface StatusSources {
  isConfigured: boolean;
  entitlementState: Observable<EntitlementState>;
  settingsState: Observable<SyncSettings>;
}

export function createStatusTracker(sources: StatusSources): StatusTracker {
  const { isConfigured, entitlementState, settingsState } = sources;
  const runState: RunState = { outcome: null, isRunning: false, progress: null, pendingCount: 0 };

  function getLocalOffReason(): SyncOffReason | null {
    const { isEnabled, link } = settingsState.getState();
    if (!isConfigured) return 'notConfigured';
    if (link.status === 'unlinked' && link.reason === 'cloudDataDeleted') return link.reason;
    if (!entitlementState.getState().isEntitled) return 'notEntitled';
    if (!isEnabled) return 'switchedOff';
    return link.status === 'unlinked' ? link.reason : null;
  }

  function computeStatus(): SyncStatus {
    const { outcome, isRunning, progress, pendingCount } = runState;
    const reason = getLocalOffReason();
    if (reason !== null) return { kind: 'off', reason };
    const isUploadDue = outcome?.kind === 'idle' && pendingCount > 0;
    return outcome === null || isRunning || isUploadDue ? { kind: 'syncing', progress } : outcome;
  }

  function computeState(): SyncState {
    const { hasPulled, lastSyncAt } = settingsState.getState();
    const status = computeStatus();
    const hasFailed = runState.outcome?.kind === 'error';
    return {
      status,
      lastSyncAt,
      pendingCount: status.kind === 'off' ? 0 : runState.pendingCount,
      isAwaitingFirstPull: status.kind === 'syncing' && !hasPulled && !hasFailed,
    };
  }

  const state = createStore(computeState);

  function publishState() {
    if (getLocalOffReason() !== null) runState.outcome = null;
    const nextState = computeState();
    if (!isEqual(nextState, state.getState())) state.setState(nextState);
  }

  entitlementState.subscribe(publishState);
  settingsState.subscribe(publishState);

  return {
    state,
    getLocalOffReason,
    update(changes) {
      Object.assign(runState, changes);
      publishState();
    },
  };
}
