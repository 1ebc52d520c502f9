import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { ListRow, SwitchRow } from '../../../shared/components/ListRow';
import { ListSection } from '../../../shared/components/Section';
import { useAppStore } from '../../../store/AppContext';
import { selectPermissionText } from '../../../store/slices/remindersSlice';
import { SWATCHES } from '../../../theme/tokens';
import { describeDayStart, describeWeekday } from '../settingsText';

export function PreferencesSection(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const settings = useAppStore((state) => state.settings);
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  const permissionText = useAppStore(selectPermissionText);
  const updateSettings = useAppStore((state) => state.updateSettings);
  return (
    <ListSection title={t('settings.sections.preferences')}>
      <ListRow
        icon="bell-outline"
        iconColour={SWATCHES.amber}
        title={t('reminders.settings.title')}
        value={permissionText}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        icon="calendar-outline"
        iconColour={SWATCHES.pink}
        title={t('settings.weekStart.title')}
        value={describeWeekday(localization, firstWeekday)}
        onPress={() => navigation.navigate('WeekStart')}
      />
      <ListRow
        icon="weather-night"
        iconColour={SWATCHES.indigo}
        title={t('settings.dayStart.title')}
        value={describeDayStart(localization, settings.dayStartHour)}
        onPress={() => navigation.navigate('DayStart')}
      />
      <ListRow
        icon="theme-light-dark"
        iconColour={SWATCHES.slate}
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${settings.appearance}`)}
        onPress={() => navigation.navigate('Appearance')}
      />
      <SwitchRow
        icon="view-agenda-outline"
        iconColour={SWATCHES.cyan}
        title={t('settings.compactToday')}
        subtitle={t('settings.compactTodayHint')}
        isOn={settings.todayLayout === 'compact'}
        onChange={(isOn) => void updateSettings({ todayLayout: isOn ? 'compact' : 'grid' })}
      />
      <ListRow
        icon="lock-outline"
        iconColour={SWATCHES.emerald}
        title={t('appLock.title')}
        value={t(settings.isAppLockEnabled ? 'common.on' : 'common.off')}
        onPress={() => navigation.navigate('AppLock')}
      />
    </ListSection>
  );
}
