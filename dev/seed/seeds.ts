import { chunk } from 'es-toolkit';

import type { DayIndex } from '../../src/domain/calendar';
import { COLLECTION_NAMES, type RecordSet, toTimestamp } from '../../src/domain/records';
import type { Command } from '../../src/services/records/recordsService';
import type { Services } from '../../src/services/services';
import { buildLongHistory } from './longHistory';
import { buildRealisticYear } from './realisticYear';

const CHUNK_SIZE = 5000;

const SEEDS = {
  realisticYear: buildRealisticYear,
  longNames(today, updatedAt) {
    const records = buildRealisticYear(today, updatedAt);
    const habits = records.habits.map((habit) => ({
      ...habit,
      name: `${habit.name} without fail, whatever the weather brings`.slice(0, 40).trim(),
    }));
    return { ...records, habits };
  },
  tenYears: (today, updatedAt) =>
    buildLongHistory({ habitCount: 50, dayCount: 3650, isMixed: true }, today - 1, updatedAt),
  manyHabits: (today, updatedAt) =>
    buildLongHistory({ habitCount: 200, dayCount: 365, isMixed: true }, today - 1, updatedAt),
} satisfies Record<string, (today: DayIndex, updatedAt: string) => RecordSet>;

export type SeedName = keyof typeof SEEDS;

export function saveRecords(records: Partial<RecordSet>): Command {
  return async (transaction) => {
    for (const collection of COLLECTION_NAMES) {
      for (const page of chunk<RecordSet[typeof collection][number]>(
        records[collection] ?? [],
        CHUNK_SIZE,
      )) {
        await transaction.mergeImported(collection, page);
      }
    }
  };
}

export function loadSeed(services: Services, name: SeedName): Promise<void> {
  const records = SEEDS[name](services.calendar.readToday(), toTimestamp(services.clock.getNow()));
  return services.records.execute(saveRecords(records));
}
