import type { ReactElement } from 'react';

import { resolveFirstWeekday, WEEK_STARTS } from '../../../domain/settings';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { ChoiceRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { ListSection } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useAppStore } from '../../../store/AppContext';
import { describeWeekday } from '../settingsText';

export function WeekStartScreen(): ReactElement {
  const localization = useLocalization();
  const { t, deviceLocale } = localization;
  const selectedWeekStart = useAppStore((state) => state.settings.weekStart);
  const updateSettings = useAppStore((state) => state.updateSettings);

  return (
    <Screen header={<ScreenHeader title={t('settings.weekStart.title')} />}>
      <Text tone="secondaryText">{t('settings.weekStart.intro')}</Text>
      <ListSection>
        {WEEK_STARTS.map((weekStart) => {
          const weekdayName = describeWeekday(
            localization,
            resolveFirstWeekday(weekStart, deviceLocale.firstWeekday),
          );
          const texts =
            weekStart === 'device'
              ? { title: t('settings.weekStart.device'), subtitle: weekdayName }
              : { title: weekdayName };
          return (
            <ChoiceRow
              key={weekStart}
              {...texts}
              isSelected={weekStart === selectedWeekStart}
              onPress={() => void updateSettings({ weekStart })}
            />
          );
        })}
      </ListSection>
      <Notice
        title={t('settings.weekStart.weeklyGoalsTitle')}
        message={t('settings.weekStart.weeklyGoalsMessage')}
      />
    </Screen>
  );
}
