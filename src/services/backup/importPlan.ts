import type { Repositories } from '../../db/repositories';
import { deriveId, resolveHabitId } from '../../domain/derivedIds';
import {
  type DayNote,
  type Entry,
  getNextSortOrder,
  type Habit,
  type Reminder,
} from '../../domain/records';
import { visitInChunks } from './chunkedLoop';
import type { Adjustment, ImportedFile } from './importedFile';
import { stampCorrections } from './sourceTimestamps';
import { getHabitLabels, toNameKey } from './spreadsheetText';

export type ImportMode = 'merge' | 'replace';

export interface HabitContent {
  entries: Entry[];
  notes: DayNote[];
  reminders: Reminder[];
}

/** One habit of a file, under the id that it gets on this device. */
export interface PlannedHabit extends HabitContent {
  habit: Habit;
  /** What the device holds under that id. A purged habit counts as absent. */
  storedHabit: Habit | undefined;
  /** A spreadsheet has no goals or reminders, so a habit that it matches keeps its own. */
  keepsSettings: boolean;
  adjustments: Adjustment[];
}

/** A file's records, matched to the stored ones. The preview, Merge and Replace all follow it. */
export interface ImportPlan {
  habits: PlannedHabit[];
  /** Records whose habit is not in the file. */
  orphans: HabitContent;
  /** Stored habits that are not deleted and that the file lacks. */
  missingHabits: Habit[];
}

function createEmptyContent(): HabitContent {
  return { entries: [], notes: [], reminders: [] };
}

async function loadStoredHabits(repositories: Repositories): Promise<Map<string, Habit>> {
  const habits = new Map((await repositories.habits.listAll()).map((habit) => [habit.id, habit]));
  for (const { habitId, isPurged } of await repositories.deletions.listAll()) {
    if (isPurged) habits.delete(habitId);
  }
  return habits;
}

/** Returns the stored id of each spreadsheet habit that has a stored habit's label as its name. */
function matchHabitsByName(file: ImportedFile, storedHabits: Habit[]): Map<string, string> {
  if (file.source !== 'table') return new Map();
  const idsByName = new Map(
    [...getHabitLabels(storedHabits)].map(([id, label]) => [toNameKey(label), id]),
  );
  return new Map(
    [...file.detailsByHabitId].flatMap(([fileId, { sourceName }]) => {
      const storedId = idsByName.get(toNameKey(sourceName));
      return storedId === undefined ? [] : [[fileId, storedId] as const];
    }),
  );
}

function planHabits(
  file: ImportedFile,
  storedHabits: Map<string, Habit>,
  purgedIds: ReadonlySet<string>,
): Map<string, PlannedHabit> {
  const matchedIds = matchHabitsByName(file, [...storedHabits.values()]);
  const takenIds = new Set(matchedIds.values());
  const firstFreeSortOrder = getNextSortOrder([...storedHabits.values()]);

  /** A renamed habit keeps the id of its first name, which another habit of the file may have. */
  function findFreeId(fileId: string): string {
    const id = resolveHabitId(fileId, purgedIds);
    return takenIds.has(id) ? findFreeId(deriveId(id)) : id;
  }

  function planHabit(fileHabit: Habit): PlannedHabit {
    const id = matchedIds.get(fileHabit.id) ?? findFreeId(fileHabit.id);
    takenIds.add(id);
    const storedHabit = storedHabits.get(id);
    const keepsSettings = file.source === 'table' && storedHabit?.deletedAt === null;
    const sortOrder =
      file.source === 'yeartile'
        ? fileHabit.sortOrder
        : (storedHabit?.sortOrder ?? firstFreeSortOrder + fileHabit.sortOrder);
    return {
      ...createEmptyContent(),
      habit: keepsSettings ? storedHabit : { ...fileHabit, id, sortOrder },
      storedHabit,
      keepsSettings,
      adjustments: file.detailsByHabitId.get(fileHabit.id)?.adjustments ?? [],
    };
  }

  return new Map(file.records.habits.map((habit) => [habit.id, planHabit(habit)]));
}

export async function planImport(
  repositories: Repositories,
  file: ImportedFile,
  yieldToUi: () => Promise<void>,
): Promise<ImportPlan> {
  const storedHabits = await loadStoredHabits(repositories);
  const purgedIds = await repositories.deletions.listCloudPurgedIds();
  const habitsByFileId = planHabits(file, storedHabits, purgedIds);
  const orphans = createEmptyContent();

  function assignRecords<Item extends { habitId: string }>(
    records: Item[],
    getList: (content: HabitContent) => Item[],
  ) {
    return visitInChunks(records, yieldToUi, (record) => {
      const planned = habitsByFileId.get(record.habitId);
      const habitId = planned?.habit.id ?? resolveHabitId(record.habitId, purgedIds);
      getList(planned ?? orphans).push(
        habitId === record.habitId ? record : { ...record, habitId },
      );
    });
  }
  await assignRecords(file.records.entries, (content) => content.entries);
  await assignRecords(file.records.notes, (content) => content.notes);
  await assignRecords(file.records.reminders, (content) => content.reminders);

  const habits = [...habitsByFileId.values()];
  for (const planned of habits) {
    if (file.source === 'yeartile' || planned.storedHabit === undefined) continue;
    planned.entries = await stampCorrections(repositories.entries, planned.entries, yieldToUi);
    planned.notes = await stampCorrections(repositories.notes, planned.notes, yieldToUi);
  }
  const plannedIds = new Set(habits.map(({ habit }) => habit.id));
  const missingHabits = [...storedHabits.values()].filter(
    (habit) => habit.deletedAt === null && !plannedIds.has(habit.id),
  );
  return { habits, orphans, missingHabits };
}
