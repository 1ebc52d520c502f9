import { noop } from 'es-toolkit';

import type { RecordSet } from '../../src/domain/records';
import { importRecords } from '../../src/services/backup/importCommand';
import type { ImportMode } from '../../src/services/backup/importPlan';

/** Returns the app's import command for an export file that holds `records`. */
export function importFile(records: RecordSet, mode: ImportMode) {
  const file = { exportedAt: null, part: null, detailsByHabitId: new Map(), adjustments: [] };
  return importRecords({ ...file, source: 'yeartile', records }, mode, noop);
}
