import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationContext';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../components/IconButton';
import type { YearSelection } from './useYearSelection';

interface YearSwitcherProps {
  selection: YearSelection;
  /** Shown between the arrows. */
  children?: ReactNode;
}

/** Arrows that step through the years. It renders nothing when there are no earlier years. */
export function YearSwitcher({ selection, children }: YearSwitcherProps): ReactElement | null {
  const { t } = useLocalization();
  const { years, year, selectYear } = selection;
  if (years.length === 1) return null;
  const index = years.indexOf(year);
  return (
    <View style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        label={t('habitDetail.grid.previousYear')}
        isDisabled={index === years.length - 1}
        onPress={() => selectYear(years[index + 1])}
      />
      {children}
      <IconButton
        icon="chevron-right"
        label={t('habitDetail.grid.nextYear')}
        isDisabled={index === 0}
        onPress={() => selectYear(years[index - 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
});
