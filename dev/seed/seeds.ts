import { chunk } from 'es-toolkit';

import type { DayIndex } from '../../src/domain/calendar';
import {
  type AnyRecord,
  COLLECTION_NAMES,
  LIMITS,
  type RecordSet,
  toTimestamp,
} from '../../src/domain/records';
import { truncateText } from '../../src/domain/text';
import type { Command } from '../../src/services/records/recordsService';
import type { Services } from '../../src/services/services';
import { buildLongHistory } from './longHistory';
import { buildRealisticYear } from './realisticYear';

const CHUNK_SIZE = 5000;
const LONG_NAME_SUFFIX = 'without fail, whatever the weather brings';

const SEEDS = {
  realisticYear: buildRealisticYear,
  longNames(today, updatedAt) {
    const records = buildRealisticYear(today, updatedAt);
    const habits = records.habits.map((habit) => ({
      ...habit,
      name: truncateText(`${habit.name} ${LONG_NAME_SUFFIX}`, LIMITS.nameLength),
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
      for (const page of chunk<AnyRecord>(records[collection] ?? [], CHUNK_SIZE)) {
        await transaction.mergeImported(collection, page);
      }
    }
  };
}

export function loadSeed(services: Services, name: SeedName): Promise<void> {
  const records = SEEDS[name](services.calendar.readToday(), toTimestamp(services.clock.getNow()));
  return services.records.execute(saveRecords(records));
}
