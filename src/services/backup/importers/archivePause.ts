import { MAX_DATE, toDayIndex, toLocalDate } from '../../../domain/calendar';
import { addPause } from '../../../domain/pauses';
import type { Habit } from '../../../domain/records';
import { visitInChunks } from '../chunkedLoop';
import type { ImportContext, ImportedFile } from '../importedFile';

function needsPause(habit: Habit): boolean {
  return habit.archived && habit.pauses.every((pause) => pause.endDate !== null);
}

/** Gives each archived habit without an open pause one from the day after its last entry. */
export async function addArchivePauses(
  file: ImportedFile,
  context: ImportContext,
): Promise<ImportedFile> {
  const { records, detailsByHabitId } = file;
  if (!records.habits.some(needsPause)) return file;

  const lastDates = new Map<string, string>();
  await visitInChunks(records.entries, context.yieldToUi, ({ habitId, date }) => {
    if (date > (lastDates.get(habitId) ?? '')) lastDates.set(habitId, date);
  });
  const habits = records.habits.map((habit) => {
    if (!needsPause(habit)) return habit;
    const lastDate = lastDates.get(habit.id);
    const firstDay = lastDate ? toDayIndex(lastDate) + 1 : toDayIndex(habit.startDate);
    const startDate = toLocalDate(Math.min(firstDay, toDayIndex(MAX_DATE)));
    detailsByHabitId.get(habit.id)?.adjustments.push({ type: 'pauseAdded' });
    return addPause(habit, { startDate, endDate: null });
  });
  return { ...file, records: { ...records, habits } };
}
