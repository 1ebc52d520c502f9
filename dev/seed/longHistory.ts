import { type DayIndex, toLocalDate } from '../../src/domain/calendar';
import type { Habit, RecordSet } from '../../src/domain/records';
import { SWATCHES } from '../../src/theme/tokens';
import { createPercentGenerator, createSeedBuilder } from './seedBuilder';

export interface HistorySize {
  habitCount: number;
  dayCount: number;
  /** Varies goals, schedules, modes, pauses and goal history; otherwise every habit is daily. */
  isMixed?: boolean;
}

const COLOURS = Object.values(SWATCHES);
const DONE_PERCENT = 80;

const MIXED_HABITS: Partial<Habit>[] = [
  { goalType: 'count', target: 8, unit: 'glasses' },
  { goalType: 'minutes', target: 30, scheduleType: 'weekdays', weekdays: [1, 2, 3, 4, 5] },
  { scheduleType: 'perWeek', perWeek: 5 },
  { mode: 'quit', goalType: 'count', target: 3 },
  {},
];

function getMixedFields(habitIndex: number, lastDay: DayIndex): Partial<Habit> {
  const fields = MIXED_HABITS[habitIndex % MIXED_HABITS.length];
  const { scheduleType = 'daily', weekdays = [] } = fields ?? {};
  const endDate = toLocalDate(lastDay - 200);
  return {
    ...fields,
    pauses: [{ startDate: toLocalDate(lastDay - 120), endDate: toLocalDate(lastDay - 110) }],
    goalHistory: [{ endDate, goalType: 'count', target: 2, scheduleType, weekdays, perWeek: 4 }],
  };
}

/** Builds habits that each have an entry on about 80% of the `dayCount` days up to `lastDay`. */
export function buildLongHistory(
  size: HistorySize,
  lastDay: DayIndex,
  updatedAt: string,
): RecordSet {
  const seed = createSeedBuilder('5eed0002', updatedAt);
  const generatePercent = createPercentGenerator(1);
  const firstDay = lastDay - size.dayCount + 1;

  for (let habitIndex = 0; habitIndex < size.habitCount; habitIndex++) {
    const habit = seed.addHabit({
      name: `Habit ${habitIndex + 1}`,
      colour: COLOURS[habitIndex % COLOURS.length] ?? SWATCHES.green,
      startDate: toLocalDate(firstDay),
      ...(size.isMixed && getMixedFields(habitIndex, lastDay)),
    });
    seed.addReminder(habit, `${10 + (habitIndex % 12)}:${habitIndex % 6}0`);
    for (let day = lastDay; day >= firstDay; day--) {
      const percent = generatePercent();
      if (percent >= DONE_PERCENT) continue;
      seed.addEntry(habit, day, {
        value: percent < 60 ? habit.target : 1 + (percent % habit.target),
      });
    }
  }
  return seed.records;
}
