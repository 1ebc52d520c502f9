import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { MILLISECONDS_PER_MINUTE } from '../../../src/domain/calendar';
import { findHabitId, navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';
import { pressButton } from '../sceneSteps';

const seed = 'realisticYear';

async function startTimer(page: Page, elapsedMinutes: number) {
  const habitId = await findHabitId(page, 'Read');
  await page.evaluate(
    async ({ habitId, elapsedMilliseconds }) => {
      await yeartileDev.services.timer.start(habitId);
      yeartileDev.standIns.clock.advance(elapsedMilliseconds);
      await yeartileDev.services.entitlement.refresh();
    },
    { habitId, elapsedMilliseconds: elapsedMinutes * MILLISECONDS_PER_MINUTE },
  );
  return habitId;
}

async function openTimer(page: Page, elapsedMinutes: number): Promise<void> {
  await navigateTo(page, 'Timer', { habitId: await startTimer(page, elapsedMinutes) });
}

async function openReview(page: Page, t: TFunction, elapsedMinutes: number): Promise<void> {
  await openTimer(page, elapsedMinutes);
  await page.getByRole('button', { name: t('timer.finish') }).click();
}

async function openTimerForgotten(page: Page, t: TFunction): Promise<void> {
  await openReview(page, t, 2000);
  await page.getByRole('button', { name: t('timer.review.addUnknown') }).click();
}

async function openTimerDiscard(page: Page, t: TFunction): Promise<void> {
  await openTimer(page, 8.4);
  await page.getByRole('button', { name: t('timer.discard.action') }).click();
}

async function openPausedTimer(page: Page, t: TFunction): Promise<void> {
  await openTimer(page, 8.4);
  await pressButton(page, t('timer.pause'));
}

async function openTimerBanner(page: Page): Promise<void> {
  await startTimer(page, 8.4);
}

export const scenes: Scene[] = [
  {
    name: 'timer-ready',
    seed,
    open: async (page) => navigateTo(page, 'Timer', { habitId: await findHabitId(page, 'Read') }),
  },
  {
    name: 'timer-not-minutes',
    seed,
    open: async (page) => navigateTo(page, 'Timer', { habitId: await findHabitId(page, 'Water') }),
  },
  { name: 'timer-running', seed, open: (page) => openTimer(page, 8.4) },
  { name: 'timer-paused', seed, open: openPausedTimer },
  {
    name: 'timer-past-midnight',
    seed,
    localTime: '2027-01-14T23:30',
    open: (page) => openTimer(page, 72),
  },
  { name: 'timer-review', seed, open: (page, t) => openReview(page, t, 18) },
  { name: 'timer-forgotten', seed, open: openTimerForgotten },
  { name: 'timer-discard', seed, open: openTimerDiscard },
  { name: 'timer-banner', seed, open: openTimerBanner },
];
