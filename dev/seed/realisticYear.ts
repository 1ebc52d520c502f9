import { range } from 'es-toolkit';

import { type DayIndex, getWeekday, toLocalDate } from '../../src/domain/calendar';
import { findPauseOn } from '../../src/domain/pauses';
import type { RecordSet } from '../../src/domain/records';
import { SWATCHES } from '../../src/theme/tokens';
import { createPercentGenerator, createSeedBuilder } from './seedBuilder';

const DAY_COUNT = 420;
const RUN_WEEKDAYS = [1, 3, 6];
const READING_NOTES: [daysAgo: number, text: string][] = [
  [1, 'Finished part two on the train.'],
  [5, 'Library day. Picked up two more.'],
  [19, 'Hard to focus, but the last chapter was worth it.'],
  [44, 'Started a new novel.'],
];

/**
 * Builds six habits with over a year of history. "Read" is weakest on today's weekday and has a
 * streak, so its rescue is offered from 18:00.
 */
export function buildRealisticYear(today: DayIndex, updatedAt: string): RecordSet {
  const seed = createSeedBuilder('5eed0001', updatedAt);
  const generatePercent = createPercentGenerator(2027);
  const startDate = toLocalDate(today - DAY_COUNT);

  const water = seed.addHabit({
    name: 'Water',
    icon: 'water',
    colour: SWATCHES.sky,
    goalType: 'count',
    target: 8,
    unit: 'glasses',
    startDate,
  });
  const read = seed.addHabit({
    name: 'Read',
    icon: 'book-open-page-variant',
    colour: SWATCHES.violet,
    goalType: 'minutes',
    target: 30,
    startDate,
  });
  const run = seed.addHabit({
    name: 'Morning run',
    icon: 'run',
    colour: SWATCHES.orange,
    scheduleType: 'perWeek',
    startDate,
  });
  const smoking = seed.addHabit({
    name: 'No smoking',
    icon: 'smoking-off',
    colour: SWATCHES.teal,
    mode: 'quit',
    startDate: toLocalDate(today - 280),
  });
  const meditate = seed.addHabit({
    name: 'Meditate',
    icon: 'meditation',
    colour: SWATCHES.pink,
    startDate,
    pauses: [{ startDate: toLocalDate(today - 160), endDate: toLocalDate(today - 151) }],
  });
  const plants = seed.addHabit({
    name: 'Water the plants',
    icon: 'flower',
    colour: SWATCHES.lime,
    scheduleType: 'weekdays',
    weekdays: [getWeekday(today + 2)],
    startDate,
  });

  for (const daysAgo of range(1, DAY_COUNT + 1)) {
    const day = today - daysAgo;
    const weekday = getWeekday(day);
    const isWeakestWeekday = weekday === getWeekday(today);
    const isWaterMet = daysAgo <= 12 || isWeakestWeekday || generatePercent() < 80;
    seed.addEntry(water, day, { value: isWaterMet ? 8 : generatePercent() % 8 });

    const isReadMet =
      daysAgo <= 6 || generatePercent() < (isWeakestWeekday ? 35 : 92 - Math.min(daysAgo, 70) / 4);
    const minutes = isReadMet ? 30 + 5 * (generatePercent() % 4) : 5 * (generatePercent() % 6);
    seed.addEntry(read, day, { value: minutes, rescued: isWeakestWeekday && minutes === 15 });

    const runDayPercent = daysAgo < 63 ? 100 : 78;
    const hasRun = generatePercent() < (RUN_WEEKDAYS.includes(weekday) ? runDayPercent : 12);
    if (hasRun) seed.addEntry(run, day, { value: 1 });

    const hasSlipped = daysAgo > 41 && daysAgo <= 280 && generatePercent() < daysAgo / 16;
    if (hasSlipped) seed.addEntry(smoking, day, { value: 1 });

    const isPaused = findPauseOn(meditate, day) !== undefined;
    const hasMeditated = daysAgo <= 6 || (!isPaused && generatePercent() < 72);
    if (hasMeditated) seed.addEntry(meditate, day, { value: 1 });

    const hasWatered = plants.weekdays.includes(weekday) && generatePercent() < 90;
    if (hasWatered) seed.addEntry(plants, day, { value: 1 });
  }

  seed.addEntry(water, today, { value: 3 });
  seed.addEntry(read, today, { value: 12 });
  seed.addEntry(run, today, { value: 1 });
  for (const [daysAgo, text] of READING_NOTES) seed.addNote(read, today - daysAgo, text);
  seed.addReminder(water, '09:00');
  seed.addReminder(water, '14:30');
  seed.addReminder(read, '21:00');
  return seed.records;
}
