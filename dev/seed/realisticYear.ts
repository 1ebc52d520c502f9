import { range } from 'es-toolkit';

import { type DayIndex, getWeekday, toLocalDate } from '../../src/domain/calendar';
import type { RecordSet } from '../../src/domain/records';
import { SWATCHES } from '../../src/theme/tokens';
import { createPercentGenerator, createSeedBuilder } from './seedBuilder';

const DAY_COUNT = 420;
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
  const rollPercent = createPercentGenerator(2027);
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
    const isWeakDay = daysAgo % 7 === 0;
    const isWaterMet = daysAgo <= 12 || isWeakDay || rollPercent() < 80;
    seed.addEntry(water, day, { value: isWaterMet ? 8 : rollPercent() % 8 });

    const isReadMet =
      daysAgo <= 6 || rollPercent() < (isWeakDay ? 35 : 92 - Math.min(daysAgo, 70) / 4);
    const minutes = isReadMet ? 30 + 5 * (rollPercent() % 4) : 5 * (rollPercent() % 6);
    seed.addEntry(read, day, { value: minutes, rescued: isWeakDay && minutes === 15 });

    const isRunDay = [1, 3, 6].includes(getWeekday(day));
    if (rollPercent() < (isRunDay ? (daysAgo < 63 ? 100 : 78) : 12))
      seed.addEntry(run, day, { value: 1 });
    if (daysAgo > 41 && daysAgo <= 280 && rollPercent() < daysAgo / 16)
      seed.addEntry(smoking, day, { value: 1 });
    const isPaused = daysAgo >= 151 && daysAgo <= 160;
    if (daysAgo <= 6 || (!isPaused && rollPercent() < 72))
      seed.addEntry(meditate, day, { value: 1 });
    if (plants.weekdays.includes(getWeekday(day)) && rollPercent() < 90)
      seed.addEntry(plants, day, { value: 1 });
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
