import { buildHabit } from '../../../test/support/builders';
import { applyEntryEdit, type EntryEdit } from '../entryEdits';
import { type DayValue, EMPTY_DAY_VALUE } from '../entryHistory';
import type { Habit } from '../records';

const onceHabit = buildHabit();
const countHabit = buildHabit({ goalType: 'count', target: 8 });
const TAP = { type: 'tap' } as const;

const buildDay = (fields: Partial<DayValue>) => ({ ...EMPTY_DAY_VALUE, ...fields });

function editDay(habit: Habit, day: Partial<DayValue>, edit: EntryEdit, isRescueAccepted = false) {
  return applyEntryEdit(buildDay(day), edit, { habit, goal: habit, isRescueAccepted });
}

describe('the value', () => {
  it('toggles when a once-a-day build habit is tapped', () => {
    expect(editDay(onceHabit, { value: 0 }, TAP).value).toBe(1);
    expect(editDay(onceHabit, { value: 1 }, TAP).value).toBe(0);
  });

  it('never loses a slip to a second tap', () => {
    expect(editDay(buildHabit({ mode: 'quit' }), { value: 1 }, TAP).value).toBe(2);
  });

  it('grows by 1 for a count and by 5 for minutes, beyond the target too', () => {
    expect(editDay(countHabit, { value: 8 }, TAP).value).toBe(9);
    expect(editDay({ ...countHabit, goalType: 'minutes' }, { value: 8 }, TAP).value).toBe(13);
  });

  it('stays at 1 when a checked once-a-day habit is added to', () => {
    expect(editDay(onceHabit, { value: 1 }, { type: 'add', amount: 1 }).value).toBe(1);
  });

  it('stays within 0 and 99,999', () => {
    expect(editDay(countHabit, { value: 2 }, { type: 'add', amount: -5 }).value).toBe(0);
    expect(editDay(countHabit, { value: 99_999 }, TAP).value).toBe(99_999);
  });
});

describe('a skip', () => {
  it('keeps the value', () => {
    const day = editDay(countHabit, { value: 3 }, { type: 'setSkipped', isSkipped: true });
    expect(day).toEqual(buildDay({ value: 3, skipped: true }));
  });

  it('is cleared by recording a value', () => {
    expect(editDay(countHabit, { skipped: true }, TAP).skipped).toBe(false);
  });
});

describe('undo', () => {
  it('keeps what was added since', () => {
    const change = { before: buildDay({ value: 2 }), after: buildDay({ value: 3 }) };
    expect(editDay(countHabit, { value: 6 }, { type: 'undo', change }).value).toBe(5);
  });

  it.each([{ skipped: true }, { value: 7, rescued: true }])('restores %j', (fields) => {
    const before = buildDay(fields);
    const after = editDay(countHabit, before, TAP);
    expect(editDay(countHabit, after, { type: 'undo', change: { before, after } })).toEqual(before);
  });
});

describe('the rescued mark', () => {
  it('is set when an accepted rescue reaches its target', () => {
    expect(editDay(countHabit, { value: 2 }, TAP, true).rescued).toBe(false);
    expect(editDay(countHabit, { value: 3 }, TAP, true).rescued).toBe(true);
  });

  it('is not set without an accepted rescue', () => {
    expect(editDay(countHabit, { value: 3 }, TAP).rescued).toBe(false);
  });

  it('is kept on a device that did not record the acceptance', () => {
    expect(editDay(countHabit, { value: 4, rescued: true }, TAP).rescued).toBe(true);
  });

  it('is kept when the value grows after rescueTarget was raised above it', () => {
    const habit = { ...countHabit, rescueTarget: 6 };
    expect(editDay(habit, { value: 2, rescued: true }, TAP).rescued).toBe(true);
  });

  it('clears below the rescue target', () => {
    const edit = { type: 'setValue', value: 3 } as const;
    expect(editDay(countHabit, { value: 4, rescued: true }, edit, true).rescued).toBe(false);
  });

  it('clears at a full target that is higher', () => {
    expect(editDay(countHabit, { value: 7, rescued: true }, TAP, true).rescued).toBe(false);
  });

  it('is set at a full target that equals the rescue target', () => {
    expect(editDay({ ...onceHabit, rescueTarget: 1 }, {}, TAP, true).rescued).toBe(true);
  });
});
