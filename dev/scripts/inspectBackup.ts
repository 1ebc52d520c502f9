import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import * as z from 'zod/mini';

import { toDayIndex } from '../../src/domain/calendar';
import { toMinuteOfDay, toWallTime, type WallTime } from '../../src/domain/localTime';
import { localDateSchema } from '../../src/domain/records';
import { createLocalization } from '../../src/i18n/localization';
import { checkByteCount, FILE_LIMITS } from '../../src/services/backup/fileLimits';
import { ImportError } from '../../src/services/backup/importError';
import { parseImportFile } from '../../src/services/backup/importers/parseImportFile';
import { describeImportProblem } from '../../src/services/backup/importText';
import { inspectRecords } from '../files/inspectRecords';

const USAGE =
  'Usage: npm run -s inspect-backup -- FILE [--now 2027-01-14T19:00] [--date-order dayFirst|monthFirst]';

const dateOrderSchema = z.optional(z.enum(['dayFirst', 'monthFirst']));

function parseWallTime(text: string): WallTime {
  const [date = '', time = '00:00', ...otherParts] = text.split(/[T ]/);
  const isValid = localDateSchema.safeParse(date).success && z.iso.time().safeParse(time).success;
  if (!isValid || otherParts.length > 0) {
    throw new Error(`--now must be a local time as YYYY-MM-DDTHH:mm, not "${text}"`);
  }
  return { day: toDayIndex(date), minuteOfDay: toMinuteOfDay(time.slice(0, 'HH:mm'.length)) };
}

async function inspectBackup(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { now: { type: 'string' }, 'date-order': { type: 'string' } },
  });
  const [path, ...otherArguments] = positionals;
  const { data: dateOrder, success } = dateOrderSchema.safeParse(values['date-order']);
  if (path === undefined || otherArguments.length > 0 || !success) throw new Error(USAGE);

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const now =
    values.now === undefined ? toWallTime(Date.now(), timeZone) : parseWallTime(values.now);
  checkByteCount((await stat(path)).size, FILE_LIMITS);
  const options = { today: now.day, timeZone, limits: FILE_LIMITS, dateOrder };
  const { records } = await parseImportFile(await readFile(path), options);
  console.log(JSON.stringify({ habits: inspectRecords(records, now) }, null, 2));
}

function describeError(error: unknown): string {
  if (!(error instanceof ImportError)) {
    return error instanceof Error ? error.message : String(error);
  }
  const english = createLocalization({
    languageTags: ['en'],
    uses24HourClock: true,
    firstWeekday: 1,
  });
  const cause = describeImportProblem(english, error.problem);
  const detail = error.detail === undefined ? '' : ` (${error.detail})`;
  return `${english.t('backup.import.unreadable')}\n${cause}${detail}`;
}

inspectBackup().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
