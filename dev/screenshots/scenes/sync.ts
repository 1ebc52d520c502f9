import type { Page } from '@playwright/test';

import type { PlatformName } from '../../../src/services/core/platform';
import type { SyncState, SyncStatus } from '../../../src/services/sync/syncState';
import { type AppSetup, navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';
import { pressButton } from '../sceneSteps';

type Step = NonNullable<Scene['open']>;

interface SyncSetup extends AppSetup {
  /** The platform whose texts and rows the screen shows. `ios` by default. */
  platform?: PlatformName;
}

const SYNCED_SETUP: SyncSetup = { hasCloud: true, seed: 'realisticYear' };
const ANDROID_SETUP: SyncSetup = { ...SYNCED_SETUP, platform: 'android' };
const GRANDFATHERED_SETUP: SyncSetup = { ...ANDROID_SETUP, ownership: 'grandfathered' };

function synchronize(page: Page) {
  return page.evaluate(() => yeartileDev.services.sync.synchronize());
}

/** Returns a scene that syncs, opens the Sync screen and then performs `steps`. */
function createScene(name: string, steps: Step[] = [], setup: SyncSetup = SYNCED_SETUP): Scene {
  const { platform = 'ios', ...appSetup } = setup;
  return {
    name: `sync-${name}`,
    ...appSetup,
    async open(page, t) {
      await page.evaluate((fields) => void Object.assign(yeartileDev.services, fields), {
        platform,
      });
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

const refuseGrandfathering: Step = (page) =>
  page.evaluate(() => {
    const { memoryCloud, billing } = yeartileDev.standIns;
    memoryCloud.getAccount('first').entitlement = null;
    billing.getPurchaseProof = () => Promise.resolve({ kind: 'playInstall' });
  });

/** The account chooser never answers. */
const startAccountChange: Step = async (page, t) => {
  await page.evaluate(() => {
    yeartileDev.standIns.cloudIdentity.requestToken = () => new Promise(() => undefined);
  });
  await pressButton(page, t('sync.changeAccount'));
};

const switchOff: Step = (page) => page.getByRole('switch').click();
const switchOn: Step = (page, t) => pressButton(page, t('sync.turnOn'));
const openDeletion: Step = (page, t) => pressButton(page, t('sync.deletion.title'));
const confirmDeletion: Step = (page, t) =>
  page.getByRole('button', { name: t('common.delete'), exact: true }).click();
const confirmConsent: Step = (page, t) =>
  page.getByRole('button', { name: t('sync.consent.confirm'), exact: true }).click();

const DOWNLOAD_PROGRESS = { phase: 'download', completedCount: 1250 } as const;
const UPLOAD_PROGRESS = { phase: 'upload', completedCount: 800, totalCount: 1946 } as const;

export const scenes: Scene[] = [
  createScene('idle'),
  createScene('android', [], ANDROID_SETUP),
  createScene('download', [
    holdStatus({ kind: 'syncing', progress: DOWNLOAD_PROGRESS }, { lastSyncAt: null }),
  ]),
  createScene('upload', [
    holdStatus({ kind: 'syncing', progress: UPLOAD_PROGRESS }, { pendingCount: 1146 }),
  ]),
  createScene('offline', [goOffline, checkIn]),
  createScene('error', [failVerification, checkIn]),
  createScene('not-grandfathered', [refuseGrandfathering, checkIn], GRANDFATHERED_SETUP),
  createScene('switched-off', [switchOff]),
  createScene('signed-out', [setAccount(null)]),
  createScene(
    'opt-in',
    [holdStatus({ kind: 'off', reason: 'notAuthorized' }, { lastSyncAt: null })],
    ANDROID_SETUP,
  ),
  createScene('account-changed', [setAccount('second')]),
  createScene('consent', [setAccount('second'), switchOn]),
  createScene('changing-account', [startAccountChange, confirmConsent], ANDROID_SETUP),
  createScene('enable-failed', [setAccount('second'), goOffline, switchOn, confirmConsent]),
  createScene('delete', [openDeletion]),
  createScene('delete-grandfathered', [openDeletion], GRANDFATHERED_SETUP),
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
