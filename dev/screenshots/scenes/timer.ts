import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { MILLISECONDS_PER_MINUTE } from '../../../src/domain/calendar';
import { findHabitId, navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';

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

async function openTimer(page: Page, elapsedMinutes: number) {
  await navigateTo(page, 'Timer', { habitId: await startTimer(page, elapsedMinutes) });
}

async function openReview(page: Page, t: TFunction, elapsedMinutes: number) {
  await openTimer(page, elapsedMinutes);
  await page.getByRole('button', { name: t('timer.finish') }).click();
}

export const scenes: Scene[] = [
  {
    name: 'timer-ready',
    seed,
    open: async (page) => navigateTo(page, 'Timer', { habitId: await findHabitId(page, 'Read') }),
  },
  { name: 'timer-running', seed, open: (page) => openTimer(page, 8.4) },
  {
    name: 'timer-past-midnight',
    seed,
    localTime: '2027-01-14T23:30',
    open: (page) => openTimer(page, 72),
  },
  { name: 'timer-review', seed, open: (page, t) => openReview(page, t, 18) },
  {
    name: 'timer-forgotten',
    seed,
    async open(page, t) {
      await openReview(page, t, 2000);
      await page.getByRole('button', { name: t('timer.review.addUnknown') }).click();
    },
  },
  {
    name: 'timer-discard',
    seed,
    async open(page, t) {
      await openTimer(page, 8.4);
      await page.getByRole('button', { name: t('timer.discard.action') }).click();
    },
  },
  {
    name: 'timer-banner',
    seed,
    async open(page) {
      await startTimer(page, 8.4);
    },
  },
];
