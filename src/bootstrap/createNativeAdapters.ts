import { createExpoAuthenticator } from '../services/app-lock/expoAuthenticator';
import { createExpoFileAccess } from '../services/backup/expoFileAccess';
import { createExpoNotifier } from '../services/reminders/expoNotifier';
import type { AppDependencies } from '../services/services';
import { createDeviceWidgetBridge } from '../widgets/deviceWidgetBridge';

/** The dependencies that exist only on a phone, and need no account. */
export function createNativeAdapters(): Pick<
  AppDependencies,
  'authenticator' | 'files' | 'notifier' | 'widgetBridge'
> {
  return {
    authenticator: createExpoAuthenticator(),
    files: createExpoFileAccess(),
    notifier: createExpoNotifier(),
    widgetBridge: createDeviceWidgetBridge(),
  };
}
