import type { Page } from '@playwright/test';

import type { RouteName, RouteParams } from '../../src/shared/navigation/routes';
import type { Ownership } from '../billing/fakeBilling';
import type { SeedName } from '../seed/seeds';

export interface AppSetup {
  /** `yearly` by default. */
  ownership?: Ownership;
  seed?: SeedName;
  /** `YYYY-MM-DDTHH:mm`; Thursday 2027-01-14 at 09:41 by default. */
  localTime?: string;
  /** Syncs with `standIns.memoryCloud`. Sync is off by default. */
  hasCloud?: boolean;
}

/** Waits until the app in `page` has loaded its data and shows a screen. */
export async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction('globalThis.yeartileDev?.navigationRef.isReady()');
}

/** Opens the dev entry at `url`, and sets its clock, store and data. */
export async function openApp(page: Page, url: string, setup: AppSetup): Promise<void> {
  const { ownership = 'yearly', seed, localTime = '2027-01-14T09:41' } = setup;
  await page.goto(setup.hasCloud ? `${url}/?cloud=memory` : url);
  await waitForApp(page);
  await page.evaluate(
    async ({ ownership, seed, localTime }) => {
      const { standIns, services, loadSeed } = yeartileDev;
      standIns.clock.setLocalTime(localTime);
      if (seed !== undefined) await loadSeed(seed);
      standIns.billing.setOwnership(ownership);
      await services.entitlement.refresh();
    },
    { ownership, seed, localTime },
  );
  await page.waitForFunction(() => {
    const isEntitled = yeartileDev.store.getState().isEntitled;
    return yeartileDev.navigationRef.getCurrentRoute()?.name === (isEntitled ? 'Today' : 'Paywall');
  });
}

export async function navigateTo<Name extends RouteName>(
  page: Page,
  name: Name,
  params?: RouteParams[Name],
): Promise<void> {
  await page.evaluate(
    (payload) => yeartileDev.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
    { name: name as string, params: params as object | undefined },
  );
}

/** Returns the id of the first habit whose name starts with `name`. */
export function findHabitId(page: Page, name: string): Promise<string> {
  return page.evaluate((name) => {
    const { summaries } = yeartileDev.store.getState();
    const summary = summaries.find(({ habit }) => habit.name.startsWith(name));
    if (summary === undefined) throw new Error(`No habit name starts with "${name}"`);
    return summary.habit.id;
  }, name);
}
