import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { findHabitId, navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';

const seed = 'realisticYear';
const HOLD_MILLISECONDS = 400;

async function dragFirstHabit(page: Page, distance: number) {
  await navigateTo(page, 'ManageHabits');
  const handle = page.getByTestId('drag-handle').first();
  await handle.hover();
  const { x, y } = (await handle.boundingBox()) ?? { x: 0, y: 0 };
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MILLISECONDS);
  await page.mouse.move(x, y + distance, { steps: 12 });
}

async function deleteHabit(page: Page, name: string) {
  await page.evaluate(
    async (habitId) => {
      await yeartileDev.services.records.execute(async (transaction) => {
        const habit = await transaction.repositories.habits.find({ id: habitId });
        if (habit)
          await transaction.saveEdits('habits', [{ ...habit, deletedAt: transaction.timestamp }]);
      });
    },
    await findHabitId(page, name),
  );
}

async function openManageHabitsList(page: Page, t: TFunction): Promise<void> {
  await navigateTo(page, 'ManageHabits');
  await page.getByLabel(t('manageHabits.archiveHabit', { name: 'Morning run' })).click();
}

async function openManageHabitsArchived(page: Page, t: TFunction): Promise<void> {
  await openManageHabitsList(page, t);
  await page.getByText(t('common.undo')).waitFor();
  await page.evaluate(() => yeartileDev.store.getState().dismissMessage());
  await page.getByText(t('manageHabits.archiveFootnote')).scrollIntoViewIfNeeded();
}

async function openRecentlyDeletedFailed(page: Page, t: TFunction): Promise<void> {
  await page.evaluate(() => {
    yeartileDev.services.records.read = () => Promise.reject(new Error('Disk I/O error'));
  });
  await navigateTo(page, 'RecentlyDeleted');
  await page.getByText(t('manageHabits.deleted.errorTitle')).waitFor();
}

async function openManageHabitsDropped(page: Page): Promise<void> {
  await dragFirstHabit(page, 150);
  await page.mouse.up();
  await page.waitForFunction(() =>
    yeartileDev.store.getState().summaries[0]?.habit.name.startsWith('Read'),
  );
}

async function openRecentlyDeletedList(page: Page): Promise<void> {
  await deleteHabit(page, 'Read');
  await deleteHabit(page, 'Meditate');
  await navigateTo(page, 'RecentlyDeleted');
}

async function openPauseOne(page: Page, t: TFunction): Promise<void> {
  await navigateTo(page, 'Pause', { habitId: await findHabitId(page, 'Meditate') });
  await page.getByText(t('manageHabits.pause.kinds.untilDate.title')).click();
}

async function openPauseArchived(page: Page, t: TFunction): Promise<void> {
  await openManageHabitsList(page, t);
  await navigateTo(page, 'Pause', { habitId: await findHabitId(page, 'Morning run') });
}

async function openPauseAll(page: Page, t: TFunction): Promise<void> {
  await navigateTo(page, 'Pause', {});
  await page.getByRole('button', { name: t('manageHabits.pause.save', { count: 6 }) }).click();
  await page.getByText(t('manageHabits.pause.intro')).waitFor({ state: 'detached' });
  await page.evaluate(() => yeartileDev.store.getState().dismissMessage());
  await navigateTo(page, 'Pause', {});
}

async function openPauseDatePicker(page: Page, t: TFunction): Promise<void> {
  await navigateTo(page, 'Pause', {});
  await page.getByText(t('manageHabits.pause.kinds.past.title')).click();
  await page.getByText(t('manageHabits.pause.firstDay')).click();
}

export const scenes: Scene[] = [
  { name: 'manage-habits-list', seed, open: openManageHabitsList },
  { name: 'manage-habits-archived', seed, open: openManageHabitsArchived },
  { name: 'manage-habits-dragging', seed, open: (page) => dragFirstHabit(page, 150) },
  { name: 'manage-habits-dropped', seed, open: openManageHabitsDropped },
  { name: 'manage-habits-empty', open: (page) => navigateTo(page, 'ManageHabits') },
  { name: 'recently-deleted-list', seed, open: openRecentlyDeletedList },
  { name: 'recently-deleted-empty', open: (page) => navigateTo(page, 'RecentlyDeleted') },
  { name: 'recently-deleted-failed', open: openRecentlyDeletedFailed },
  { name: 'pause-one', seed, open: openPauseOne },
  { name: 'pause-archived', seed, open: openPauseArchived },
  { name: 'pause-all', seed, open: openPauseAll },
  { name: 'pause-date-picker', seed, open: openPauseDatePicker },
  { name: 'pause-empty', open: (page) => navigateTo(page, 'Pause', {}) },
];
