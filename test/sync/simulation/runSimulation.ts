import { intersection, mapValues, range } from 'es-toolkit';

import { MILLISECONDS_PER_DAY, toDayIndex } from '../../../src/domain/calendar';
import { deriveId, resolveHabitId } from '../../../src/domain/derivedIds';
import { createEmptyRecordSet, type RecordSet, toTimestamp } from '../../../src/domain/records';
import { editEntry, saveNote } from '../../../src/services/records/dayCommands';
import {
  createHabit,
  deleteHabit,
  editHabit,
  restoreHabit,
} from '../../../src/services/records/habitCommands';
import { purgeExpiredHabits } from '../../../src/services/records/purgeCommands';
import { listDeletedHabits } from '../../../src/services/records/queries';
import type { Command } from '../../../src/services/records/recordsService';
import { buildDraft, TODAY } from '../../support/builders';
import { importFile } from '../importFile';
import { createMemoryEnvironment } from '../memoryEnvironment';
import { type Action, DEVICE_COUNT, type Fault } from './actions';
import { createSimulatedDevice } from './simulatedDevice';
import { createVersionLog, getHabitId, indexRecords } from './versionLog';

const DRAFT = buildDraft({ goalType: 'count', target: 8 });
const REMINDER_TIME_SETS = [[], ['08:00'], ['08:00', '20:00']];
/** A device can pull a copy that another made in the round before, and then make its own. */
const FINAL_ROUND_COUNT = 3;

function selectItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

export function filterRecords(records: RecordSet, isKept: (habitId: string) => boolean) {
  return mapValues(records, (list) => list.filter((item) => isKept(getHabitId(item)))) as RecordSet;
}

/** Performs `actions` on three devices, then lets all of them sync without faults. */
export async function runSimulation(actions: Action[]) {
  const environment = createMemoryEnvironment();
  const { cloud, advanceTime, listCloudFields } = environment;
  const devices = await Promise.all(
    range(DEVICE_COUNT).map(() => createSimulatedDevice(environment)),
  );
  const getDevice = (index: number) => devices[index].getServices();
  const versionLog = createVersionLog();
  let exportedRecords = createEmptyRecordSet();
  let idCount = 0;

  const readPendingRecords = (index: number) =>
    getDevice(index).records.read(async ({ habits, entries, notes, reminders }) => ({
      habits: await habits.listPending(-1),
      entries: await entries.listPending(-1),
      notes: await notes.listPending(-1),
      reminders: await reminders.listPending(-1),
    }));

  async function executeEdit(index: number, command: Command<unknown>) {
    const { records } = getDevice(index);
    const unsubscribe = records.subscribe(({ saved }) => versionLog.add(index, saved));
    const createId = () => deriveId(String((idCount += 1)));
    await records.execute((transaction) => command({ ...transaction, createId }));
    unsubscribe();
  }

  async function editLiveHabit(
    index: number,
    choice: number,
    createCommand: (habitId: string) => Command<unknown>,
  ) {
    const summary = selectItem(getDevice(index).habits.state.getState().summaries, choice);
    if (summary !== undefined) await executeEdit(index, createCommand(summary.habit.id));
  }

  function checkIn(index: number, { choice = 0, dayOffset = 0, value = 1 }) {
    return editLiveHabit(index, choice, (habitId) =>
      editEntry(habitId, { type: 'setValue', value }, toDayIndex(TODAY) - dayOffset),
    );
  }

  async function purgeLocally(index: number) {
    const pendingPaths = [...indexRecords(await readPendingRecords(index)).keys()];
    await getDevice(index).records.execute(purgeExpiredHabits);
    const remainingRecords = indexRecords(await getDevice(index).readRecords());
    const removedPaths = pendingPaths.filter((path) => !remainingRecords.has(path));
    versionLog.discard(
      index,
      removedPaths.filter((path) => !path.startsWith('habits/')),
    );
  }

  const listTombstoneIds = () =>
    listCloudFields('habits').flatMap(({ id, isPurged }) => (isPurged ? [String(id)] : []));

  /** Returns the device's live habits that have unsent changes and that the cloud has purged. */
  async function listSurvivingHabits(index: number) {
    const { summariesById } = getDevice(index).habits.state.getState();
    const liveIds = listTombstoneIds().filter((id) => summariesById.has(id));
    if (liveIds.length === 0) return [];
    const records = await getDevice(index).readRecords();
    const changedIds = [...indexRecords(await readPendingRecords(index)).values()].map(getHabitId);
    return intersection(liveIds, changedIds).map((id) =>
      filterRecords(records, (habitId) => habitId === id),
    );
  }

  /** Once the device knows of the purge, the habit must continue, with all its records, under its derived id. */
  async function expectUnderDerivedId(index: number, { habits, entries, notes }: RecordSet) {
    const purgedIds = await getDevice(index).records.read(({ deletions }) =>
      deletions.listCloudPurgedIds(),
    );
    const habitId = resolveHabitId(habits[0].id, purgedIds);
    versionLog.add(index, {
      habits: [{ ...habits[0], id: habitId }],
      entries: entries.map((entry) => ({ ...entry, habitId })),
      notes: notes.map((note) => ({ ...note, habitId })),
      reminders: [],
    });
  }

  async function synchronize(index: number, fault: Fault | null) {
    const survivingHabits = await listSurvivingHabits(index);
    if (fault === null) {
      await getDevice(index).sync.synchronize();
    } else {
      await devices[index].synchronizeWithFault(fault, {
        concurrentEdit: () => checkIn(index, { choice: fault.stepIndex, value: 9 }),
        concurrentSync: () => synchronize((index + 1) % DEVICE_COUNT, null),
      });
    }
    for (const records of survivingHabits) await expectUnderDerivedId(index, records);
  }

  async function performAction(action: Action) {
    const index = action.deviceIndex;
    const device = getDevice(index);
    switch (action.type) {
      case 'createHabit':
        return executeEdit(index, createHabit(DRAFT, ['08:00']));
      case 'checkIn':
        return checkIn(index, action);
      case 'saveNote':
        return editLiveHabit(index, action.choice, (habitId) =>
          saveNote(habitId, toDayIndex(TODAY) - action.dayOffset, `Note ${action.choice}`),
        );
      case 'editHabit':
        return editLiveHabit(index, action.choice, (habitId) =>
          editHabit(habitId, {
            draft: { ...DRAFT, name: `Habit ${action.choice}` },
            reminderTimes: selectItem(REMINDER_TIME_SETS, action.choice) ?? [],
            applyToPastDays: false,
          }),
        );
      case 'deleteHabit':
        return editLiveHabit(index, action.choice, deleteHabit);
      case 'restoreHabit': {
        const deleted = selectItem(await device.records.read(listDeletedHabits), action.choice);
        return deleted && executeEdit(index, restoreHabit(deleted.habit.id));
      }
      case 'exportFile':
        exportedRecords = await device.readRecords();
        return;
      case 'importFile':
        if (action.mode === 'replace') await synchronize(index, null);
        return executeEdit(index, importFile(exportedRecords, action.mode));
      case 'setOnline':
        return device.network.setOnline(action.isOnline);
      case 'setClockSkew':
        return device.clock.setNow(
          toTimestamp(cloud.getServerTime() + action.dayCount * MILLISECONDS_PER_DAY),
        );
      case 'purgeLocally':
        return purgeLocally(index);
      case 'advanceTime':
        advanceTime((action.hourCount * MILLISECONDS_PER_DAY) / 24);
        return cloud.purgeDeletedRecords();
      case 'synchronize':
        return synchronize(index, action.fault);
    }
  }

  await executeEdit(0, createHabit(DRAFT, ['08:00']));
  for (const index of range(DEVICE_COUNT)) await synchronize(index, null);
  for (const action of actions) await performAction(action);
  for (const step of range(FINAL_ROUND_COUNT * DEVICE_COUNT)) {
    getDevice(step % DEVICE_COUNT).network.setOnline(true);
    await synchronize(step % DEVICE_COUNT, null);
  }

  const services = range(DEVICE_COUNT).map(getDevice);
  const deviceRecords = await Promise.all(services.map((device) => device.readRecords()));
  devices.forEach((device) => device.close());

  const purgedIds = new Set(listTombstoneIds());
  const cloudDocuments = mapValues(createEmptyRecordSet(), (_, name) => listCloudFields(name));
  const cloudRecords = filterRecords(cloudDocuments as RecordSet, (id) => !purgedIds.has(id));
  return {
    statuses: services.map((device) => device.getStatus()),
    deviceRecords,
    cloudRecords,
    stalePaths: versionLog.listStalePaths(cloudRecords, purgedIds),
  };
}
