import { type AppLifecycle, type ReportError, subscribeToForeground } from '../core/platform';
import type { Service } from '../core/service';
import { purgeExpiredHabits } from './purgeCommands';
import type { RecordsService } from './recordsService';

interface PurgeDependencies {
  records: RecordsService;
  lifecycle: AppLifecycle;
  reportError: ReportError;
}

/** Purges expired deletions at launch and on each foreground, whether sync is on or off. */
export function createPurgeService({
  records,
  lifecycle,
  reportError,
}: PurgeDependencies): Service {
  function runPurge() {
    records.execute(purgeExpiredHabits).catch(reportError);
  }

  return {
    watch() {
      runPurge();
      return subscribeToForeground(lifecycle, runPurge);
    },
  };
}
