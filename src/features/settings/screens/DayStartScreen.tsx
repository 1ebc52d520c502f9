import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { MAX_DAY_START_HOUR } from '../../../domain/settings';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { ChoiceRow } from '../../../shared/components/ListRow';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { ListSection } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useAppStore } from '../../../store/AppContext';
import { describeDayStart } from '../settingsText';

export function DayStartScreen(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const selectedHour = useAppStore((state) => state.settings.dayStartHour);
  const updateSettings = useAppStore((state) => state.updateSettings);

  return (
    <Screen header={<ScreenHeader title={t('settings.dayStart.title')} />}>
      <Text tone="secondaryText">{t('settings.dayStart.intro')}</Text>
      <ListSection footnote={t('settings.dayStart.footnote')}>
        {range(MAX_DAY_START_HOUR + 1).map((dayStartHour) => (
          <ChoiceRow
            key={dayStartHour}
            title={describeDayStart(localization, dayStartHour)}
            isSelected={dayStartHour === selectedHour}
            onPress={() => void updateSettings({ dayStartHour })}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
