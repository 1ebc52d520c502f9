import { chunk, range, uniqBy } from 'es-toolkit';

import type { RecordSet } from '../../../src/domain/records';
import { generateActions } from './actions';
import { filterRecords, runSimulation } from './runSimulation';
import { indexRecords } from './versionLog';

const SEED_COUNT = Number(process.env.YEARTILE_SYNC_SEED_COUNT ?? 200);
const SEEDS_PER_TEST = 20;

/** A device may have purged the content of a deleted habit before the cloud has. */
function indexLiveRecords(records: RecordSet) {
  const liveIds = records.habits.filter((habit) => habit.deletedAt === null).map(({ id }) => id);
  const liveRecords = filterRecords(records, (habitId) => liveIds.includes(habitId));
  return Object.fromEntries(indexRecords(liveRecords));
}

function countDuplicateEntries({ entries }: RecordSet) {
  return entries.length - uniqBy(entries, ({ habitId, date }) => habitId + date).length;
}

it.each(chunk(range(SEED_COUNT), SEEDS_PER_TEST).map((seeds) => [seeds[0], seeds.at(-1), seeds]))(
  'three devices converge on the latest version of every record, seeds %i to %i',
  async (_firstSeed, _lastSeed, seeds) => {
    for (const seed of seeds) {
      const { statuses, deviceRecords, cloudRecords, stalePaths } = await runSimulation(
        generateActions(seed),
      );

      expect({
        seed,
        statuses,
        stalePaths,
        liveRecords: deviceRecords.map(indexLiveRecords),
        duplicateEntryCounts: deviceRecords.map(countDuplicateEntries),
      }).toEqual({
        seed,
        statuses: statuses.map(() => ({ kind: 'idle' })),
        stalePaths: [],
        liveRecords: deviceRecords.map(() => indexLiveRecords(cloudRecords)),
        duplicateEntryCounts: [0, 0, 0],
      });
    }
  },
);
