import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { Notice } from '../../../shared/components/Notice';
import { useAppStore } from '../../../store/AppContext';

/** Says why reminders would not arrive, or not on time, and leads to the remedy. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useLocalization();
  const { permissionStatus, exactAlarmStatus, isPrompting } = useAppStore(
    (state) => state.notifications,
  );
  const changePermission = useAppStore((state) => state.changeNotificationPermission);
  const openExactAlarmSettings = useAppStore((state) => state.openExactAlarmSettings);

  if (isPrompting) return null;
  if (permissionStatus !== 'granted') {
    const labelKey = permissionStatus === 'denied' ? 'openSettings' : 'turnOn';
    return (
      <Notice
        kind="warning"
        icon="bell-off-outline"
        title={t('reminders.off.title')}
        message={t('reminders.off.message')}
        action={{ label: t(`reminders.off.${labelKey}`), onPress: changePermission }}
      />
    );
  }
  if (exactAlarmStatus !== 'denied') return null;
  return (
    <Notice
      icon="clock-alert-outline"
      title={t('reminders.exactAlarms.title')}
      message={t('reminders.exactAlarms.message')}
      action={{ label: t('reminders.exactAlarms.allow'), onPress: openExactAlarmSettings }}
    />
  );
}
