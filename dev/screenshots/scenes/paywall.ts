import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { MILLISECONDS_PER_DAY } from '../../../src/domain/calendar';
import type { StoreBehaviour } from '../../billing/fakeBilling';
import { navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';
import { pressButton } from '../sceneSteps';

function setBehaviour(page: Page, behaviour: StoreBehaviour) {
  return page.evaluate((value) => yeartileDev.standIns.billing.setBehaviour(value), behaviour);
}

/** Makes the paywall send a new request and restart its timers. */
async function remountPaywall(page: Page): Promise<void> {
  for (const name of ['Terms', 'Paywall']) {
    await page.evaluate((route) => yeartileDev.navigationRef.resetRoot({ routes: [route] }), {
      name,
    });
    await page.waitForTimeout(100);
  }
}

function createLoadingScene(name: string, behaviour: StoreBehaviour): Scene {
  return {
    name,
    ownership: 'none',
    async open(page) {
      await setBehaviour(page, behaviour);
      await remountPaywall(page);
    },
  };
}

function createPurchaseScene(name: string, behaviour: StoreBehaviour): Scene {
  return {
    name,
    ownership: 'none',
    async open(page, t) {
      const button = page.getByText(t('paywall.trial.buy', { price: '$2.99' }));
      await button.waitFor();
      await setBehaviour(page, behaviour);
      await button.click();
    },
  };
}

async function holdLaunchCheck(page: Page): Promise<void> {
  // A paused clock keeps the check from timing out; the short run draws the spinner.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.evaluate(() => yeartileDev.store.setState({ hasRefreshedEntitlement: false }));
  await remountPaywall(page);
  await page.clock.runFor(800);
}

const openPlan = (page: Page): Promise<void> => navigateTo(page, 'Plan');

async function buyLifetime(page: Page, t: TFunction): Promise<void> {
  await openPlan(page);
  await page.getByText(t('paywall.plans.lifetime.buy', { price: '$49.99' })).click();
}

async function cancelPlan(page: Page, t: TFunction): Promise<void> {
  await openPlan(page);
  await pressButton(page, t('paywall.plan.manage'));
}

async function openPlanDuringOutage(page: Page): Promise<void> {
  await setBehaviour(page, 'fail');
  await openPlan(page);
}

async function simulateOutage(page: Page): Promise<void> {
  await setBehaviour(page, 'fail');
  await page.evaluate((milliseconds) => {
    yeartileDev.standIns.clock.advance(milliseconds);
    return yeartileDev.services.entitlement.refresh();
  }, 8 * MILLISECONDS_PER_DAY);
}

export const scenes: Scene[] = [
  { name: 'paywall-launch-check', ownership: 'none', open: holdLaunchCheck },
  { name: 'paywall-plans', ownership: 'none' },
  createLoadingScene('paywall-connecting', 'stall'),
  createLoadingScene('paywall-unavailable', 'fail'),
  createPurchaseScene('paywall-purchasing', 'stall'),
  createPurchaseScene('paywall-cancelled', 'cancel'),
  createPurchaseScene('paywall-refused', 'refuse'),
  createPurchaseScene('paywall-failed', 'fail'),
  createPurchaseScene('paywall-pending', 'pending'),
  createPurchaseScene('paywall-trial-confirmed', 'normal'),
  {
    name: 'paywall-nothing-to-restore',
    ownership: 'none',
    open: (page, t) => page.getByText(t('paywall.restore')).click(),
  },
  { name: 'paywall-expired', ownership: 'expired' },
  { name: 'paywall-outage', open: simulateOutage },
  { name: 'plan-yearly', open: openPlan },
  { name: 'plan-trial', ownership: 'trial', open: openPlan },
  { name: 'plan-cancelled', open: cancelPlan },
  { name: 'plan-store-unavailable', open: openPlanDuringOutage },
  { name: 'plan-lifetime-with-subscription', open: buyLifetime },
  { name: 'plan-grandfathered', ownership: 'grandfathered', open: openPlan },
  { name: 'legal-terms', open: (page) => navigateTo(page, 'Terms') },
  { name: 'legal-privacy', open: (page) => navigateTo(page, 'Privacy') },
];
