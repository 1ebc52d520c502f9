import { createExpoFileAccess } from '../services/backup/expoFileAccess';
import { createExpoNotifier } from '../services/reminders/expoNotifier';
import type { AppDependencies } from '../services/services';

/** The dependencies that exist only on a phone, and need no account. */
export function createNativeAdapters(): Pick<AppDependencies, 'files' | 'notifier'> {
  return { files: createExpoFileAccess(), notifier: createExpoNotifier() };
}
