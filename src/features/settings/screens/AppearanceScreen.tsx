import type { ReactElement } from 'react';

import { APPEARANCES } from '../../../domain/settings';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { ChoiceRow } from '../../../shared/components/ListRow';
import { Screen, ScreenHeader } from '../../../shared/components/Screen';
import { ListSection } from '../../../shared/components/Section';
import { useAppStore } from '../../../store/AppContext';
import { SWATCHES } from '../../../theme/tokens';

const APPEARANCE_ICONS = {
  system: { icon: 'theme-light-dark', iconColour: SWATCHES.slate },
  light: { icon: 'white-balance-sunny', iconColour: SWATCHES.amber },
  dark: { icon: 'weather-night', iconColour: SWATCHES.indigo },
} as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useLocalization();
  const selectedAppearance = useAppStore((state) => state.settings.appearance);
  const updateSettings = useAppStore((state) => state.updateSettings);

  return (
    <Screen header={<ScreenHeader title={t('settings.appearance.title')} />}>
      <ListSection footnote={t('settings.appearance.footnote')}>
        {APPEARANCES.map((appearance) => (
          <ChoiceRow
            key={appearance}
            {...APPEARANCE_ICONS[appearance]}
            title={t(`settings.appearance.${appearance}`)}
            isSelected={appearance === selectedAppearance}
            onPress={() => void updateSettings({ appearance })}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
