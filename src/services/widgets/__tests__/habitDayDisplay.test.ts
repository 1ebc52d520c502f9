import { buildEntry, buildHabit, TODAY } from '../../../../test/support/builders';
import { buildSnapshot, getFirstHabitDay, WATER } from '../../../../test/widgets/snapshotBuilders';
import type { Habit } from '../../../domain/records';
import { describeHabitDay, getTapAmount, listButtons } from '../habitDayDisplay';

const READ = { name: 'Read', goalType: 'minutes', target: 30 } as const;
const SMOKING = { name: 'Smoking', mode: 'quit' } as const;
const COFFEE = {
  name: 'Coffee',
  mode: 'quit',
  goalType: 'count',
  target: 3,
  unit: 'cups',
} as const;

function buildHabitDay(fields: Partial<Habit>, value: number) {
  const habit = buildHabit(fields);
  const snapshot = buildSnapshot([habit], { entries: [buildEntry(habit, TODAY, { value })] });
  return { habitDay: getFirstHabitDay(snapshot), text: snapshot.text };
}

describe('describeHabitDay', () => {
  it.each<[Partial<Habit>, number, string, string]>([
    [WATER, 3, '3/8 glasses', '3/8'],
    [READ, 12, '12/30 min', '12/30 min'],
    [{}, 0, 'Once today', ''],
    [{}, 1, 'Done', ''],
    [SMOKING, 0, 'On track', 'On track'],
    [SMOKING, 1, 'Slipped today', 'Slipped today'],
    [COFFEE, 2, '2 cups, under 3', '2, under 3'],
    [{ scheduleType: 'weekdays', weekdays: [0] }, 0, 'Rest day', 'Rest day'],
    [{ pauses: [{ startDate: TODAY, endDate: null }] }, 0, 'Paused', 'Paused'],
  ])('describes %j at %i as "%s"', (fields, value, fullText, compactText) => {
    const { habitDay, text } = buildHabitDay(fields, value);
    expect(describeHabitDay(habitDay, text, false)).toBe(fullText);
    expect(describeHabitDay(habitDay, text, true)).toBe(compactText);
  });

  it('shows a unit that looks like a placeholder as it was typed', () => {
    const { habitDay, text } = buildHabitDay({ ...COFFEE, unit: '{target} $&' }, 1);
    expect(describeHabitDay(habitDay, text, false)).toBe('1 {target} $&, under 3');
  });
});

describe('listButtons', () => {
  function getButtons(fields: Partial<Habit>, value: number) {
    const { habitDay, text } = buildHabitDay(fields, value);
    return listButtons(habitDay, text);
  }

  it('fills the button with the progress', () => {
    expect(getButtons(READ, 15)).toMatchObject([
      { content: { title: '+5' }, progress: 0.5, accessibilityLabel: 'Add 5 minutes to Read' },
    ]);
  });

  it('unchecks a once-a-day habit that is done', () => {
    expect(getButtons({}, 1)).toMatchObject([
      { tap: { action: 'undo' }, progress: 1, accessibilityLabel: 'Uncheck Meditate' },
    ]);
  });

  it('reads "Slipped" for a quit habit', () => {
    expect(getButtons(SMOKING, 0)).toMatchObject([{ content: { title: 'Slipped' } }]);
  });

  it('offers Undo after a slip', () => {
    expect(getButtons(SMOKING, 1)).toMatchObject([
      { content: { title: 'Undo' }, tap: { action: 'undo' } },
    ]);
  });

  it('offers both Undo and another slip for a counted quit habit', () => {
    expect(getButtons(COFFEE, 1).map(({ tap }) => tap.action)).toEqual(['undo', 'add']);
  });
});

describe('getTapAmount of an undo', () => {
  function getUndoAmount(fields: Partial<Habit>, value: number, displayedDate: string) {
    const { habitDay } = buildHabitDay(fields, value);
    return getTapAmount(habitDay, { habitId: habitDay.habit.id, action: 'undo', displayedDate });
  }

  it('takes back one slip only', () => {
    expect(getUndoAmount(COFFEE, 2, TODAY)).toBe(-1);
  });

  it("checks today when the widget still shows yesterday's tick", () => {
    expect(getUndoAmount({}, 0, '2027-01-13')).toBe(1);
  });

  it("records no slip when the widget still offers to undo yesterday's", () => {
    expect(getUndoAmount(SMOKING, 0, '2027-01-13')).toBe(0);
  });
});
