import type { Services } from '../services/services';

/** What the platform lets the app do now and then while it is closed. */
export async function runPeriodicWork(services: Services): Promise<void> {
  await services.start();
  services.calendar.readToday();
  await services.entitlement.refresh();
  await services.widgets.importCheckIns();
  await services.flushSideEffects();
  await services.backup.takeDailyBackup();
}
