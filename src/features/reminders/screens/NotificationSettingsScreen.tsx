import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { ListSection } from '../../../shared/components/Section';
import { useAppStore } from '../../../store/AppContext';
import { selectPermissionText } from '../../../store/slices/remindersSlice';
import { SWATCHES } from '../../../theme/tokens';
import { ReminderList } from '../components/ReminderList';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useLocalization();
  const { permissionStatus, exactAlarmStatus } = useAppStore((state) => state.notifications);
  const permissionText = useAppStore(selectPermissionText);
  const changePermission = useAppStore((state) => state.changeNotificationPermission);
  const openExactAlarmSettings = useAppStore((state) => state.openExactAlarmSettings);
  const isGranted = permissionStatus === 'granted';
  const isInexact = exactAlarmStatus === 'denied';
  const hintKey = permissionStatus === 'undetermined' ? 'permissionPromptHint' : 'permissionHint';

  return (
    <Screen header={<ScreenHeader title={t('reminders.settings.title')} />}>
      {permissionStatus === 'denied' && (
        <Notice
          kind="warning"
          icon="bell-off-outline"
          title={t('reminders.off.title')}
          message={t('reminders.off.message')}
        />
      )}
      <ListSection footnote={isInexact ? t('reminders.exactAlarms.message') : undefined}>
        <ListRow
          icon={isGranted ? 'bell-outline' : 'bell-off-outline'}
          iconColour={SWATCHES.amber}
          title={t('reminders.settings.permission')}
          subtitle={t(`reminders.settings.${hintKey}`)}
          value={permissionText}
          onPress={changePermission}
        />
        {exactAlarmStatus !== 'notRequired' && (
          <ListRow
            icon="alarm"
            iconColour={SWATCHES.blue}
            title={t('reminders.settings.exactAlarms')}
            subtitle={t('reminders.settings.exactAlarmsHint')}
            value={t(isInexact ? 'common.off' : 'common.on')}
            onPress={openExactAlarmSettings}
          />
        )}
      </ListSection>
      <ReminderList />
    </Screen>
  );
}
