import { buildEntries, buildHabit, buildSummary, TODAY } from '../../../test/support/builders';
import { toDayIndex } from '../calendar';
import {
  addPause,
  archiveHabit,
  findPauseOn,
  removePause,
  resumeHabit,
  unarchiveHabit,
} from '../pauses';

const today = toDayIndex(TODAY);
const buildPause = (startDate: string, endDate: string | null) => ({ startDate, endDate });
const pastPause = buildPause('2027-01-03', '2027-01-05');
const habit = buildHabit({ startDate: '2027-01-01', pauses: [pastPause] });

it('includes both ends of a pause', () => {
  const dates = ['2027-01-02', '2027-01-03', '2027-01-05', '2027-01-06'];
  const pauses = dates.map((date) => findPauseOn(habit, toDayIndex(date)));
  expect(pauses).toEqual([undefined, pastPause, pastPause, undefined]);
});

it('keeps separate pauses in date order', () => {
  const earlierPause = buildPause('2027-01-01', '2027-01-01');
  expect(addPause(habit, earlierPause).pauses).toEqual([earlierPause, pastPause]);
});

it.each([
  [buildPause('2027-01-05', '2027-01-08'), buildPause('2027-01-03', '2027-01-08')],
  [buildPause('2027-01-04', '2027-01-04'), buildPause('2027-01-03', '2027-01-05')],
  [buildPause('2027-01-01', null), buildPause('2027-01-01', null)],
])('joins the overlapping pause %j', (pause, expected) => {
  expect(addPause(habit, pause).pauses).toEqual([expected]);
});

it('removes a pause', () => {
  expect(removePause(habit, pastPause).pauses).toEqual([]);
});

it('resumes by ending the running pause with yesterday', () => {
  const resumed = resumeHabit(addPause(habit, buildPause('2027-01-10', '2027-02-01')), today);
  expect(resumed.pauses).toEqual([pastPause, buildPause('2027-01-10', '2027-01-13')]);
});

it('opens a pause on archiving', () => {
  expect(archiveHabit(habit, today)).toMatchObject({
    archived: true,
    pauses: [pastPause, buildPause(TODAY, null)],
  });
});

it('restores the habit as it was when unarchived on the same day', () => {
  expect(unarchiveHabit(archiveHabit(habit, today), today)).toEqual(habit);
});

it('keeps the streak across the archived days', () => {
  const unarchived = unarchiveHabit(archiveHabit(habit, toDayIndex('2027-01-09')), today);
  const entries = buildEntries(habit, '2027-01-06', '2027-01-08');
  expect(buildSummary(unarchived, entries).streaks.current).toBe(3);
});

it('drops an open pause that starts tomorrow on unarchiving', () => {
  const imported = buildHabit({ archived: true, pauses: [buildPause('2027-01-15', null)] });
  expect(unarchiveHabit(imported, today).pauses).toEqual([]);
});
