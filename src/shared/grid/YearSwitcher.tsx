import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeGridYear } from '../../i18n/historyText';
import { useLocalization } from '../../i18n/LocalizationContext';
import { SPACING } from '../../theme/tokens';
import { announceOnIos } from '../announcements';
import { IconButton } from '../components/IconButton';
import type { YearSelection } from './useYearSelection';

interface YearSwitcherProps {
  selection: YearSelection;
  /** Shown between the arrows. */
  children?: ReactNode;
}

/** Arrows that step through the years. It renders nothing when there are no earlier years. */
export function YearSwitcher({ selection, children }: YearSwitcherProps): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const { years, year, selectYear } = selection;
  if (years.length === 1) return null;
  const index = years.indexOf(year);

  function showYear(yearIndex: number) {
    selectYear(years[yearIndex]);
    announceOnIos(describeGridYear(localization, years[yearIndex]));
  }

  return (
    <View style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        label={t('common.calendar.previousYear')}
        isDisabled={index === years.length - 1}
        onPress={() => showYear(index + 1)}
      />
      {children}
      <IconButton
        icon="chevron-right"
        label={t('common.calendar.nextYear')}
        isDisabled={index === 0}
        onPress={() => showYear(index - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
});
