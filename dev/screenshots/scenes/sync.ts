import type { Page } from '@playwright/test';

import type { SyncState, SyncStatus } from '../../../src/services/sync/syncState';
import { type AppSetup, navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';

type Step = NonNullable<Scene['open']>;

const SYNCED_SETUP: AppSetup = { hasCloud: true, seed: 'realisticYear' };

function synchronize(page: Page) {
  return page.evaluate(() => yeartileDev.services.sync.synchronize());
}

/** Returns a scene that syncs, opens the Sync screen and then performs `steps`. */
function createScene(name: string, steps: Step[] = [], setup: AppSetup = SYNCED_SETUP): Scene {
  return {
    name: `sync-${name}`,
    ...setup,
    async open(page, t) {
      await synchronize(page);
      await navigateTo(page, 'Sync');
      for (const step of steps) await step(page, t);
    },
  };
}

/** Holds a state that a real run passes through in milliseconds, or reaches only on one platform. */
function holdStatus(status: SyncStatus, otherState: Partial<SyncState> = {}): Step {
  return (page) =>
    page.evaluate(
      (changes) => {
        yeartileDev.services.stop();
        yeartileDev.store.setState(({ sync }) => ({ sync: { ...sync, ...changes } }));
      },
      { status, ...otherState },
    );
}

function setAccount(accountName: string | null): Step {
  return (page) =>
    page.evaluate(
      (accountName) => yeartileDev.standIns.cloudIdentity.state.setState({ accountName }),
      accountName,
    );
}

function pressButton(
  key: 'sync.turnOn' | 'sync.deletion.title' | 'common.delete',
  exact = false,
): Step {
  return (page, t) => page.getByRole('button', { name: t(key), exact }).click();
}

const goOffline: Step = (page) =>
  page.evaluate(() => yeartileDev.standIns.network.setOnline(false));

const checkIn: Step = async (page) => {
  await page.evaluate(async () => {
    const { summaries, checkIn, dismissMessage } = yeartileDev.store.getState();
    for (const { habit } of summaries.slice(0, 3)) await checkIn(habit.id);
    dismissMessage();
  });
  await synchronize(page);
};

const failVerification: Step = (page) =>
  page.evaluate(() => {
    yeartileDev.standIns.memoryCloud.getAccount('first').entitlement = null;
    yeartileDev.standIns.billing.setBehaviour('fail');
  });

const switchOff: Step = (page) => page.getByRole('switch').click();
const openDeletion = pressButton('sync.deletion.title');
const confirmDeletion = pressButton('common.delete', true);

const downloadProgress = { phase: 'download', completedCount: 1250 } as const;
const uploadProgress = { phase: 'upload', completedCount: 800, totalCount: 1946 } as const;

export const scenes: Scene[] = [
  createScene('idle'),
  createScene('download', [
    holdStatus({ kind: 'syncing', progress: downloadProgress }, { lastSyncAt: null }),
  ]),
  createScene('upload', [
    holdStatus({ kind: 'syncing', progress: uploadProgress }, { pendingCount: 1146 }),
  ]),
  createScene('offline', [goOffline, checkIn]),
  createScene('error', [failVerification, checkIn]),
  createScene('switched-off', [switchOff]),
  createScene('signed-out', [setAccount(null)]),
  createScene('opt-in', [
    holdStatus({ kind: 'off', reason: 'notAuthorized' }, { lastSyncAt: null }),
  ]),
  createScene('account-changed', [setAccount('second')]),
  createScene('consent', [setAccount('second'), pressButton('sync.turnOn')]),
  createScene('delete', [openDeletion]),
  createScene('delete-failed', [goOffline, openDeletion, confirmDeletion]),
  createScene('deleted', [openDeletion, confirmDeletion]),
  createScene('session-ended', [
    holdStatus({ kind: 'off', reason: 'sessionEnded' }, { lastSyncAt: null }),
  ]),
  createScene('expired', [], { hasCloud: true, ownership: 'expired' }),
  createScene('not-configured', [], {}),
  { name: 'sync-invitation-empty', open: holdStatus({ kind: 'off', reason: 'notAuthorized' }) },
  {
    name: 'sync-invitation-today',
    seed: 'realisticYear',
    open: holdStatus({ kind: 'off', reason: 'notAuthorized' }),
  },
  {
    name: 'sync-first-pull-today',
    open: holdStatus({ kind: 'syncing', progress: null }, { isAwaitingFirstPull: true }),
  },
];
