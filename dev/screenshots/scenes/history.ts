import type { Page } from '@playwright/test';

import { toDayIndex } from '../../../src/domain/calendar';
import { findHabitId, navigateTo } from '../../browser/appDriver';
import type { Scene } from '../scene';
import { OPEN_PAUSE, pressButton, updateHabits } from '../sceneSteps';

const TODAY = toDayIndex('2027-01-14');
/** Playwright would scroll the sheet's container to reach a control that is still sliding in. */
const SHEET_ANIMATION_MILLISECONDS = 1000;

async function openHabit(
  page: Page,
  name: string,
  route: 'HabitDetail' | 'NoteSearch' | 'ShareYear' | 'Statistics' = 'HabitDetail',
) {
  await navigateTo(page, route, { habitId: await findHabitId(page, name) });
}

async function openDaySheet(page: Page, name: string, day: number, focusValue = false) {
  await openHabit(page, name);
  await navigateTo(page, 'DaySheet', { habitId: await findHabitId(page, name), day, focusValue });
  await page.waitForTimeout(SHEET_ANIMATION_MILLISECONDS);
}

function openOverview(page: Page): Promise<void> {
  return navigateTo(page, 'Tabs', { screen: 'Overview' });
}

async function openOverviewDay(page: Page, day: number) {
  await openOverview(page);
  await navigateTo(page, 'OverviewDay', { day });
  await page.waitForTimeout(SHEET_ANIMATION_MILLISECONDS);
}

/** Pauses "Meditate" from three days ago, until it is resumed. */
async function pauseHabit(page: Page, isArchived: boolean) {
  await updateHabits(page, 'Meditate', { archived: isArchived, pauses: [OPEN_PAUSE] });
  await openHabit(page, 'Meditate');
}

/** "No smoking" starts on 2026-04-09. */
async function openNewHabitStatistics(page: Page, localTime: string) {
  await openHabit(page, 'No smoking', 'Statistics');
  await page.evaluate((localTime) => {
    yeartileDev.standIns.clock.setLocalTime(localTime);
    yeartileDev.services.calendar.readToday();
  }, localTime);
}

const SEEDED_SCENES: Record<string, NonNullable<Scene['open']>> = {
  'detail-minutes': (page) => openHabit(page, 'Read'),
  'detail-quit': (page) => openHabit(page, 'No smoking'),
  'detail-per-week': (page) => openHabit(page, 'Morning run'),
  'detail-paused': (page) => pauseHabit(page, false),
  'detail-archived': (page) => pauseHabit(page, true),
  'detail-deleted': (page) => navigateTo(page, 'HabitDetail', { habitId: 'deleted' }),
  async 'detail-earlier-year'(page, t) {
    await openHabit(page, 'Read');
    await pressButton(page, t('common.calendar.previousYear'));
    await pressButton(page, t('common.calendar.previousYear'));
    await page.getByTestId('minimap').click();
  },
  async 'detail-history'(page) {
    await openHabit(page, 'Read');
    await page.getByTestId('minimap').hover();
    await page.mouse.wheel(0, 560);
  },
  'detail-search': (page) => openHabit(page, 'Read', 'NoteSearch'),
  async 'detail-search-no-results'(page, t) {
    await openHabit(page, 'Read', 'NoteSearch');
    await page.getByPlaceholder(t('habitDetail.search.placeholder')).fill('poetry');
  },
  'detail-share': (page) => openHabit(page, 'Read', 'ShareYear'),
  'day-minutes': (page) => openDaySheet(page, 'Read', TODAY - 1),
  'day-exact-value': (page) => openDaySheet(page, 'Read', TODAY, true),
  'day-once': (page) => openDaySheet(page, 'Meditate', TODAY - 1),
  'day-quit': (page) => openDaySheet(page, 'No smoking', TODAY - 1),
  'day-future': (page) => openDaySheet(page, 'Water', TODAY + 1),
  async 'day-skipped'(page, t) {
    await openDaySheet(page, 'Meditate', TODAY);
    await pressButton(page, t('daySheet.skip'));
  },
  async 'day-invalid-value'(page, t) {
    await openDaySheet(page, 'Water', TODAY);
    await page.getByRole('textbox', { name: t('daySheet.value') }).fill('100000');
  },
  async 'day-note-too-long'(page, t) {
    await openDaySheet(page, 'Read', TODAY - 1);
    await page.getByRole('textbox', { name: t('daySheet.note') }).fill('A long day. '.repeat(90));
  },
  'statistics-daily': (page) => openHabit(page, 'Read', 'Statistics'),
  'statistics-per-week': (page) => openHabit(page, 'Morning run', 'Statistics'),
  'statistics-quit': (page) => openHabit(page, 'No smoking', 'Statistics'),
  'statistics-not-enough-data': (page) => openNewHabitStatistics(page, '2026-04-14T09:41'),
  'statistics-no-trend': (page) => openNewHabitStatistics(page, '2026-04-29T09:41'),
  async 'statistics-nothing-due'(page) {
    await updateHabits(page, 'No smoking', {
      pauses: [{ ...OPEN_PAUSE, startDate: '2026-09-01' }],
    });
    await openHabit(page, 'No smoking', 'Statistics');
  },
  'overview-year': openOverview,
  async 'overview-habits'(page) {
    await updateHabits(page, 'Meditate', { archived: true, pauses: [OPEN_PAUSE] });
    await openOverview(page);
    await page.getByTestId('minimap').hover();
    await page.mouse.wheel(0, 2000);
  },
  'overview-day': (page) => openOverviewDay(page, TODAY - 1),
  'overview-day-before-start': (page) => openOverviewDay(page, toDayIndex('2025-06-01')),
};

export const scenes: Scene[] = [
  ...Object.entries(SEEDED_SCENES).map(([name, open]): Scene => ({
    name,
    seed: 'realisticYear',
    open,
  })),
  { name: 'overview-empty', open: openOverview },
];
