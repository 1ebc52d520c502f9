import type { Page } from '@playwright/test';

import { findHabitId } from '../../browser/appDriver';
import type { Scene } from '../scene';
import { OPEN_PAUSE, pressButton, updateHabits } from '../sceneSteps';

const RESCUE_TIME = '2027-01-14T19:00';

async function scrollToEnd(page: Page) {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 2000);
}

function switchToCompactLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await yeartileDev.store.getState().updateSettings({ todayLayout: 'compact' });
  });
}

/** Gives a second habit the history of "Read", so that both are offered a rescue. */
async function copyReadingHabit(page: Page) {
  await page.evaluate(
    async (habitId) => {
      const { records } = yeartileDev.services;
      const habit = yeartileDev.store.getState().summariesById.get(habitId)?.habit;
      if (habit === undefined) throw new Error(`No habit has the id ${habitId}`);
      const copy = { ...habit, id: crypto.randomUUID(), name: 'Piano', icon: 'piano' };
      const entries = (await records.read((stored) => stored.entries.listAll()))
        .filter((entry) => entry.habitId === habitId)
        .map((entry) => ({ ...entry, id: entry.id.replace(habitId, copy.id), habitId: copy.id }));
      await records.execute(async (transaction) => {
        await transaction.saveEdits('habits', [{ ...copy, colour: '#F59E0B', sortOrder: 99 }]);
        await transaction.saveEdits('entries', entries);
      });
    },
    await findHabitId(page, 'Read'),
  );
}

const SEEDED_SCENES: Scene[] = [
  { name: 'today-list' },
  { name: 'today-compact', open: switchToCompactLayout },
  {
    name: 'today-yesterday',
    open: (page, t) => pressButton(page, t('common.calendar.previousDay')),
  },
  { name: 'today-undo', open: (page) => page.getByText('+1').click() },
  { name: 'today-rescue', localTime: RESCUE_TIME },
  { name: 'today-rescue-several', localTime: RESCUE_TIME, open: copyReadingHabit },
  {
    name: 'today-rescue-accepted',
    localTime: RESCUE_TIME,
    open: (page, t) =>
      pressButton(page, t('today.rescue.accept', { amount: t('habit.minutes', { count: 15 }) })),
  },
  {
    name: 'today-not-due',
    async open(page, t) {
      await scrollToEnd(page);
      await pressButton(page, t('today.notDueToday'));
      await scrollToEnd(page);
    },
  },
  {
    name: 'today-paused',
    async open(page) {
      await updateHabits(page, 'Read', { pauses: [{ ...OPEN_PAUSE, endDate: '2027-01-24' }] });
      await updateHabits(page, 'M', { pauses: [OPEN_PAUSE] });
      await scrollToEnd(page);
    },
  },
  {
    name: 'today-rest-day',
    open: (page) => updateHabits(page, '', { scheduleType: 'weekdays', weekdays: [6] }),
  },
  {
    name: 'today-all-archived',
    open: (page) => updateHabits(page, '', { archived: true, pauses: [OPEN_PAUSE] }),
  },
];

export const scenes: Scene[] = [
  ...SEEDED_SCENES.map((scene): Scene => ({ ...scene, seed: 'realisticYear' })),
  { name: 'today-empty' },
  { name: 'today-many-habits', seed: 'manyHabits', open: switchToCompactLayout },
  {
    name: 'today-startup-failure',
    open: (page) =>
      page.evaluate(() =>
        yeartileDev.store.setState({
          startup: { status: 'failed', cause: 'Error: database or disk is full' },
        }),
      ),
  },
];
