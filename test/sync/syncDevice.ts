import { randomUUID } from 'node:crypto';

import type { Database as SqlJsDatabase } from 'sql.js';

import { createFakeBilling, type FakeBilling, type Ownership } from '../../dev/billing/fakeBilling';
import { createFakeCloudIdentity, type FakeCloudIdentity } from '../../dev/cloud/fakeCloudIdentity';
import { createFakeNetwork } from '../../dev/fakePlatform';
import { toDayIndex } from '../../src/domain/calendar';
import { type HabitDraft, type RecordSet, toTimestamp } from '../../src/domain/records';
import { createEntitlementService } from '../../src/services/billing/entitlementService';
import type { PlatformName } from '../../src/services/core/platform';
import { editEntry } from '../../src/services/records/dayCommands';
import { createHabit } from '../../src/services/records/habitCommands';
import type { CloudBackend } from '../../src/services/sync/cloudBackend';
import { createSyncService } from '../../src/services/sync/syncService';
import { buildDraft, TODAY } from '../support/builders';
import { createCoreServices } from '../support/createCoreServices';

export interface SyncDeviceOptions {
  backend: CloudBackend | null;
  /** The device's clock, in epoch milliseconds. */
  now: number;
  cloudIdentity?: FakeCloudIdentity;
  ownership?: Ownership;
  billing?: FakeBilling;
  platform?: PlatformName;
  /** The database of an earlier instance, to simulate a restart. */
  sqlite?: SqlJsDatabase;
}

/** Builds the real records, entitlement and sync services on SQLite. Nothing is watching yet. */
export async function createSyncDevice(options: SyncDeviceOptions) {
  const { backend, ownership = 'lifetime', platform = 'ios' } = options;
  const core = await createCoreServices({ sqlite: options.sqlite, now: toTimestamp(options.now) });
  const { records } = core;
  const cloudIdentity = options.cloudIdentity ?? createFakeCloudIdentity();
  const billing = options.billing ?? createFakeBilling({ ...core, purchaseId: randomUUID() });
  if (options.billing === undefined) billing.setOwnership(ownership);

  const network = createFakeNetwork();
  const reportedErrors: unknown[] = [];
  const reportError = (error: unknown) => void reportedErrors.push(error);
  const entitlement = createEntitlementService({ ...core, billing, platform, reportError });
  const sync = createSyncService({
    ...core,
    network,
    entitlement,
    cloudIdentity,
    loadCloudBackend: backend === null ? null : async () => backend,
    reportError,
  });
  await entitlement.load?.();
  await entitlement.refresh();
  await sync.load?.();

  return {
    ...core,
    billing,
    cloudIdentity,
    entitlement,
    network,
    reportedErrors,
    sync,
    getStatus: () => sync.state.getState().status,
    /** Adds a count habit, and returns its id. */
    addHabit: (overrides: Partial<HabitDraft> = {}, reminderTimes: string[] = []) =>
      records.execute(
        createHabit(
          buildDraft({ name: 'Water', goalType: 'count', target: 8, ...overrides }),
          reminderTimes,
        ),
      ),
    setValue: (habitId: string, value: number, date: string = TODAY) =>
      records.execute(editEntry(habitId, { type: 'setValue', value }, toDayIndex(date))),
    getValue: async (habitId: string, date: string = TODAY) =>
      (await records.read(({ entries }) => entries.find({ habitId, date })))?.value,
    listHabitNames: () => core.habits.state.getState().summaries.map(({ habit }) => habit.name),
    readRecords: () =>
      records.read(async (repositories): Promise<RecordSet> => ({
        habits: await repositories.habits.listAll(),
        entries: await repositories.entries.listAll(),
        notes: await repositories.notes.listAll(),
        reminders: await repositories.reminders.listAll(),
      })),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

export async function synchronizeInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await device.sync.synchronize();
}
