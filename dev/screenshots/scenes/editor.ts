import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { HabitDraft } from '../../../src/domain/records';
import { SWATCHES } from '../../../src/theme/tokens';
import { findHabitId, navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';
import { pressButton } from '../sceneSteps';

const WATER: Partial<HabitDraft> = {
  name: 'Water',
  icon: 'water',
  colour: SWATCHES.sky,
  goalType: 'count',
  target: 8,
  unit: 'glasses',
  scheduleType: 'weekdays',
};

type Step = NonNullable<Scene['open']>;

function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function addReminder(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('editor.reminders.add'));
  await pressButton(page, t('common.done'));
}

function createNewHabitScene(name: string, draft: Partial<HabitDraft>, step?: Step): Scene {
  return {
    name: `editor-${name}`,
    async open(page, t) {
      await navigateTo(page, 'HabitEditor', { draft });
      await step?.(page, t);
    },
  };
}

function createStoredHabitScene(name: string, step: Step): Scene {
  return {
    name: `editor-${name}`,
    seed: 'realisticYear',
    async open(page, t) {
      await page.evaluate(() => {
        yeartileDev.standIns.notifier.state.setState({ permissionStatus: 'granted' });
        return yeartileDev.services.reminders.reconcile();
      });
      await navigateTo(page, 'HabitEditor', { habitId: await findHabitId(page, 'Water') });
      await step(page, t);
    },
  };
}

export const scenes: Scene[] = [
  createNewHabitScene('empty', {}),
  createNewHabitScene('filled', WATER, async (page, t) => {
    await addReminder(page, t);
    await addReminder(page, t);
  }),
  createNewHabitScene('quit', {
    name: 'Coffee',
    mode: 'quit',
    icon: 'coffee',
    colour: SWATCHES.amber,
    goalType: 'count',
    target: 3,
    scheduleType: 'perWeek',
    perWeek: 5,
  }),
  createNewHabitScene('icons', WATER, (page, t) => pressButton(page, t('editor.icon.choose'))),
  createNewHabitScene('custom-colour', { ...WATER, colour: '#B45384' }, (page, t) =>
    pressButton(page, t('editor.colour.customLabel')),
  ),
  createNewHabitScene('colour-error', { ...WATER, colour: SWATCHES.yellow }, async (page, t) => {
    await pressButton(page, t('editor.colour.customLabel'));
    await page.getByRole('textbox', { name: t('editor.colour.hex') }).fill('#12');
  }),
  createNewHabitScene('time-picker', WATER, (page, t) =>
    pressButton(page, t('editor.reminders.add')),
  ),
  createNewHabitScene('time-12-hour', WATER, async (page, t) => {
    await page.evaluate(() => {
      const { localization } = yeartileDev.store.getState();
      const deviceLocale = { ...localization.deviceLocale, uses24HourClock: false };
      yeartileDev.store.setState({ localization: { ...localization, deviceLocale } });
    });
    await pressButton(page, t('editor.reminders.add'));
    await page.getByText('PM', { exact: true }).click();
  }),
  createNewHabitScene('time-error', WATER, async (page, t) => {
    await pressButton(page, t('editor.reminders.add'));
    await page.getByRole('textbox', { name: t('editor.reminders.minute') }).fill('75');
  }),
  createNewHabitScene('errors', { ...WATER, name: '', target: 1000 }, (page, t) =>
    pressButton(page, t('common.save')),
  ),
  createNewHabitScene('goal-error', { ...WATER, goalType: 'minutes', target: 2000 }, (page, t) =>
    pressButton(page, t('common.save')),
  ),
  createNewHabitScene('notifications-off', { name: 'Stretch' }, async (page, t) => {
    await page.evaluate(() =>
      yeartileDev.standIns.notifier.state.setState({ promptAnswer: 'denied' }),
    );
    await addReminder(page, t);
  }),
  createNewHabitScene('inexact-alarms', { name: 'Stretch' }, async (page, t) => {
    await page.evaluate(() =>
      yeartileDev.standIns.notifier.state.setState({ exactAlarmStatus: 'denied' }),
    );
    await addReminder(page, t);
  }),
  createNewHabitScene('rescue-switch', { name: 'Stretch', rescueTarget: 1 }, (page, t) =>
    pressButton(page, t('editor.more.newHabit.withRescue')),
  ),
  createNewHabitScene('start-date', WATER, async (page, t) => {
    await pressButton(page, t('editor.more.newHabit.withRescue'));
    await pressButton(page, t('editor.startDate.title'));
  }),
  createNewHabitScene('save-failed', WATER, async (page, t) => {
    await page.evaluate(() => {
      yeartileDev.services.records.execute = () => Promise.reject(new Error('The disk is full'));
    });
    await pressButton(page, t('common.save'));
  }),
  createStoredHabitScene('more', async (page, t) => {
    await pressButton(page, t('editor.more.storedHabit.withRescue'));
    await pressButton(page, `${t('common.decrease')}: ${t('editor.rescue.title')}`);
  }),
  createStoredHabitScene('past-days', async (page, t) => {
    await pressButton(page, t('common.increase'));
    await page.getByRole('switch').last().click();
  }),
  createStoredHabitScene('rejudge', async (page, t) => {
    await chooseOption(page, t('editor.schedule.perWeek'));
    await pressButton(page, t('common.save'));
  }),
  createStoredHabitScene('discard', async (page, t) => {
    await chooseOption(page, t('editor.colours.teal'));
    await pressButton(page, t('common.close'));
  }),
  createStoredHabitScene('archive', async (page, t) => {
    await chooseOption(page, t('editor.colours.teal'));
    await pressButton(page, t('editor.more.storedHabit.withRescue'));
    await pressButton(page, t('editor.archive.title'));
  }),
  createStoredHabitScene('delete', (page, t) => pressButton(page, t('editor.delete.action'))),
  { name: 'editor-missing', open: (page) => navigateTo(page, 'HabitEditor', { habitId: 'none' }) },
];
