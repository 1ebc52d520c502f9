import type { Localization } from '../../i18n/localization';
import { BYTES_PER_MEGABYTE, FILE_LIMITS } from './fileLimits';
import type { ImportProblem, LineLocation, RecordLocation } from './importError';
import type { Adjustment } from './importedFile';

const MAX_QUOTED_LENGTH = 40;

/** The values of every text that states the limits. */
export const LIMIT_TEXT_VALUES = {
  megabyteLimit: FILE_LIMITS.byteCount / BYTES_PER_MEGABYTE,
  recordLimit: FILE_LIMITS.recordCount,
};

function shortenValue(value: string): string {
  const characters = Array.from(value.slice(0, 2 * MAX_QUOTED_LENGTH + 1));
  if (characters.length <= MAX_QUOTED_LENGTH) return value;
  return `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…`;
}

function describeLocation({ t }: Localization, location: LineLocation | RecordLocation): string {
  if ('list' in location) return t('backup.location.record', { ...location });
  const { line, member } = location;
  return member === undefined
    ? t('backup.location.line', { line })
    : t('backup.location.memberLine', { line, member });
}

/** Returns the line under "This file can't be read": the cause, and where it is. */
export function describeImportProblem(localization: Localization, problem: ImportProblem): string {
  const { t } = localization;
  const cause = t(`backup.problems.${problem.type}`, {
    field: 'field' in problem ? problem.field : '',
    value: 'value' in problem ? shortenValue(problem.value) : '',
    ...LIMIT_TEXT_VALUES,
  });
  const location = 'location' in problem ? problem.location : undefined;
  return location === undefined ? cause : `${describeLocation(localization, location)}: ${cause}`;
}

export function describeAdjustment({ t }: Localization, { type, ...values }: Adjustment): string {
  return t(`backup.adjustments.${type}`, values);
}
