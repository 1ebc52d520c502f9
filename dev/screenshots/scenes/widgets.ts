import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { findHabitId } from '../../browser/appDriver';
import { openWidgetGallery } from '../../widgets/galleryDriver';
import type { Scene } from '../scene';
import { updateHabits } from '../sceneSteps';

const DELETED_HABIT_ID = '00000000-0000-4000-8000-000000000000';
const seed = 'realisticYear';

async function openQuitHabit(page: Page): Promise<void> {
  await openWidgetGallery(page, await findHabitId(page, 'No smoking'));
}

async function recordSlip(page: Page, t: TFunction): Promise<void> {
  await openQuitHabit(page);
  await page.getByTestId('widget-habit').getByText(t('habit.checkIn.slipped')).click();
}

async function recordCountedSlip(page: Page, t: TFunction): Promise<void> {
  await updateHabits(page, 'No smoking', { goalType: 'count', target: 3, unit: 'cigarettes' });
  await recordSlip(page, t);
}

async function openRestDay(page: Page): Promise<void> {
  await updateHabits(page, '', { scheduleType: 'weekdays', weekdays: [6] });
  await openWidgetGallery(page);
}

async function enableAppLock(page: Page): Promise<void> {
  await openWidgetGallery(page);
  await page.evaluate(async () => {
    const { settings, widgets } = yeartileDev.services;
    await settings.update((stored) => ({ ...stored, isAppLockEnabled: true }));
    await widgets.refresh();
  });
}

async function chooseHabits(page: Page): Promise<void> {
  await openWidgetGallery(page);
  await page.getByText('Edit medium widget').click();
  await page.getByRole('checkbox', { name: /^Read/ }).click();
  await page.getByRole('checkbox', { name: /^Meditate/ }).click();
}

export const scenes: Scene[] = [
  { name: 'widgets-gallery', seed, open: (page) => openWidgetGallery(page) },
  { name: 'widgets-no-habits', open: (page) => openWidgetGallery(page) },
  { name: 'widgets-locked', seed, ownership: 'none', open: (page) => openWidgetGallery(page) },
  { name: 'widgets-deleted', seed, open: (page) => openWidgetGallery(page, DELETED_HABIT_ID) },
  { name: 'widgets-quit', seed, open: openQuitHabit },
  { name: 'widgets-slipped', seed, open: recordSlip },
  { name: 'widgets-counted-slip', seed, open: recordCountedSlip },
  { name: 'widgets-nothing-due', seed, open: openRestDay },
  { name: 'widgets-app-lock', seed, open: enableAppLock },
  { name: 'widgets-configuration', seed, open: chooseHabits },
];
