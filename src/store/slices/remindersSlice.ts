import type { RemindersState } from '../../services/reminders/remindersService';
import type { AppState, SliceCreator } from '../types';

export interface RemindersSlice {
  notifications: Omit<RemindersState, 'destination'> & {
    /** Whether the system's permission prompt may be on screen. */
    isPrompting: boolean;
  };
  /** Shows the system's prompt, unless the user has already decided. */
  requestNotificationPermission(): Promise<void>;
  /** Shows the system's prompt while that is possible, and otherwise opens system settings. */
  changeNotificationPermission(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

const PERMISSION_KEYS = {
  granted: 'common.on',
  denied: 'common.off',
  undetermined: 'settings.notSetUp',
} as const;

export function selectPermissionText({ notifications, localization }: AppState): string {
  return localization.t(PERMISSION_KEYS[notifications.permissionStatus]);
}

export const createRemindersSlice: SliceCreator<RemindersSlice> = (services, set, get) => {
  const { reminders, reportError } = services;
  const canPrompt = () => reminders.state.getState().permissionStatus === 'undetermined';

  function readState(isPrompting: boolean) {
    const { destination, ...statuses } = reminders.state.getState();
    return { notifications: { ...statuses, isPrompting } };
  }

  function reportFailure(error: unknown) {
    reportError(error);
    get().showMessage({ text: get().localization.t('reminders.requestFailed') });
  }

  async function requestNotificationPermission() {
    if (!canPrompt()) return;
    set(readState(true));
    await reminders.requestPermission().catch(reportFailure);
    set(readState(false));
  }

  reminders.state.subscribe(() => set(readState(get().notifications.isPrompting)));
  return {
    ...readState(false),
    requestNotificationPermission,
    changeNotificationPermission: () =>
      canPrompt()
        ? requestNotificationPermission()
        : reminders.openSystemSettings().catch(reportFailure),
    openExactAlarmSettings: () => reminders.openExactAlarmSettings().catch(reportFailure),
  };
};
