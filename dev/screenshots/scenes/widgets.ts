import { findHabitId } from '../../browser/appDriver';
import { openWidgetGallery } from '../../widgets/galleryDriver';
import type { Scene } from '../scene';

const DELETED_HABIT_ID = '00000000-0000-4000-8000-000000000000';
const seed = 'realisticYear';

export const scenes: Scene[] = [
  { name: 'widgets-gallery', seed, open: (page) => openWidgetGallery(page) },
  { name: 'widgets-no-habits', open: (page) => openWidgetGallery(page) },
  { name: 'widgets-locked', seed, ownership: 'none', open: (page) => openWidgetGallery(page) },
  { name: 'widgets-deleted', seed, open: (page) => openWidgetGallery(page, DELETED_HABIT_ID) },
  {
    name: 'widgets-quit',
    seed,
    open: async (page) => openWidgetGallery(page, await findHabitId(page, 'No smoking')),
  },
  {
    name: 'widgets-slipped',
    seed,
    async open(page, t) {
      await openWidgetGallery(page, await findHabitId(page, 'No smoking'));
      await page.getByTestId('widget-habit').getByText(t('habit.checkIn.slipped')).click();
    },
  },
  {
    name: 'widgets-app-lock',
    seed,
    async open(page) {
      await openWidgetGallery(page);
      await page.evaluate(async () => {
        const { settings, widgets } = yeartileDev.services;
        await settings.update((stored) => ({ ...stored, isAppLockEnabled: true }));
        await widgets.refresh();
      });
    },
  },
  {
    name: 'widgets-configuration',
    seed,
    async open(page) {
      await openWidgetGallery(page);
      await page.getByText('Edit medium widget').click();
      await page.getByRole('radio', { name: /^Read/ }).click();
      await page.getByRole('radio', { name: /^Meditate/ }).click();
    },
  },
];
