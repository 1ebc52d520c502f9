import { ImportError } from './importError';

export interface FileLimits {
  /** Applies to a file, and to the sum of a zip's members. */
  byteCount: number;
  recordCount: number;
}

export const BYTES_PER_MEGABYTE = 1_000_000;

export const FILE_LIMITS: FileLimits = {
  byteCount: 100 * BYTES_PER_MEGABYTE,
  recordCount: 1_000_000,
};

/** For safety backups, which hold whatever the database holds. */
export const NO_FILE_LIMITS: FileLimits = { byteCount: Infinity, recordCount: Infinity };

export function checkByteCount(byteCount: number, limits: FileLimits): void {
  if (byteCount > limits.byteCount) throw new ImportError({ type: 'fileTooLarge' });
}

export function checkRecordCount(recordCount: number, limits: FileLimits): void {
  if (recordCount > limits.recordCount) throw new ImportError({ type: 'tooManyRecords' });
}
