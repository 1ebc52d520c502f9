import { buildHabit, TODAY } from '../../../test/support/builders';
import { toDayIndex } from '../calendar';
import {
  createPausePlan,
  getPauseStatus,
  groupPauses,
  reschedulePause,
  setPlanDay,
} from '../pausePlans';

const today = toDayIndex(TODAY);
const openPause = { startDate: '2027-01-10', endDate: null };

test('a first day after the last day moves the last day', () => {
  const plan = setPlanDay(createPausePlan('untilDate', today), 'firstDay', today + 20);

  expect(plan).toMatchObject({ firstDay: today + 20, lastDay: today + 20 });
});

test('a last day before the first day moves the first day', () => {
  const plan = setPlanDay(createPausePlan('past', today), 'lastDay', today - 9);

  expect(plan).toMatchObject({ firstDay: today - 9, lastDay: today - 9 });
});

test.each([
  ['2027-01-10', '2027-01-13', 'ended'],
  ['2027-01-10', TODAY, 'running'],
  [TODAY, null, 'running'],
  ['2027-01-15', null, 'upcoming'],
])('a pause from %s to %s is %s', (startDate, endDate, expected) => {
  expect(getPauseStatus({ startDate, endDate }, today)).toBe(expected);
});

test('a pause that includes today gives a running pause its end date', () => {
  const pause = { startDate: TODAY, endDate: '2027-01-20' };

  expect(reschedulePause(buildHabit({ pauses: [openPause] }), pause, today).pauses).toEqual([
    { startDate: '2027-01-10', endDate: '2027-01-20' },
  ]);
});

test('a past pause leaves a running pause open', () => {
  const pause = { startDate: '2027-01-01', endDate: '2027-01-03' };

  expect(reschedulePause(buildHabit({ pauses: [openPause] }), pause, today).pauses).toEqual([
    pause,
    openPause,
  ]);
});

test('pauses with the same dates form one group, and the latest group is first', () => {
  const earlierPause = { startDate: '2026-08-01', endDate: '2026-08-09' };
  const habits = [
    buildHabit({ pauses: [earlierPause, openPause] }),
    buildHabit({ pauses: [openPause] }),
  ];

  expect(groupPauses(habits)).toEqual([
    { pause: openPause, habits },
    { pause: earlierPause, habits: [habits[0]] },
  ]);
});
