import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import { inspectRecords } from '../../../../dev/files/inspectRecords';
import { TODAY } from '../../../../test/support/builders';
import { toDayIndex } from '../../../domain/calendar';
import { createEmptyRecordSet } from '../../../domain/records';
import { FILE_LIMITS } from '../fileLimits';
import { parseImportFile } from '../importers/parseImportFile';

export const LOOP_HEADER =
  'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?';

export function toBytes(content) {
  if (ArrayBuffer.isView(content)) return content;
  return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}

export function buildExportFile(fields) {
  const header = { formatVersion: 1, exportedAt: '2027-01-14T12:00:00.000Z' };
  return { ...header, ...createEmptyRecordSet(), ...fields };
}

export function buildZip(textsByPath) {
  return zipSync(mapValues(textsByPath, toBytes));
}

/** A Loop zip of one habit. `habitCells` are those of Habits.csv after the position. */
export function buildLoopZip(habitCells, checkmarkLines = []) {
  return buildZip({
    'Habits.csv': `${LOOP_HEADER}\n001,${habitCells}\n`,
    '001/Checkmarks.csv': ['Date,Value,Notes', ...checkmarkLines].join('\n'),
  });
}

export function parseFile(content, options = {}) {
  return parseImportFile(toBytes(content), {
    today: toDayIndex(TODAY),
    timeZone: 'UTC',
    limits: FILE_LIMITS,
    ...options,
  });
}

/** Returns each imported habit with its entries and notes by date, streaks and adjustments. */
export async function parseHabits(content, options = {}) {
  const { records, detailsByHabitId } = await parseFile(content, options);
  const reports = inspectRecords(records, { day: toDayIndex(TODAY), minuteOfDay: 0 });
  return reports.map((report, index) => {
    const habit = records.habits[index];
    return { ...habit, ...report, adjustments: detailsByHabitId.get(habit.id).adjustments };
  });
}

export async function parseHabit(content, options = {}) {
  const [habit] = await parseHabits(content, options);
  return habit;
}

/** Returns why the file is refused, or undefined when it is not. */
export function getProblem(content, options = {}) {
  return parseFile(content, options).then(
    () => undefined,
    (error) => error.problem ?? error,
  );
}
