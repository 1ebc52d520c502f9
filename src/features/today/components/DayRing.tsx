import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayIndex } from '../../../domain/calendar';
import { getDayShare } from '../../../domain/overview';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Icon } from '../../../shared/components/Icon';
import { ProgressRing } from '../../../shared/components/ProgressRing';
import { Text } from '../../../shared/components/Text';
import { useDerivedState } from '../../../store/AppContext';
import { useColours } from '../../../theme/ThemeProvider';

const SIZE = 46;
const STROKE_WIDTH = 4;
/** From this many due habits on, "met/due" no longer fits inside the ring. */
const MIN_COUNT_FOR_PERCENT = 10;

export function DayRing({ day }: { day: DayIndex }): ReactElement {
  const { t, formatPercent } = useLocalization();
  const colours = useColours();
  const { metCount, dueCount } = useDerivedState(({ summaries }) =>
    getDayShare(
      summaries.map(({ timeline }) => timeline),
      day,
    ),
  );
  const share = dueCount === 0 ? 0 : metCount / dueCount;
  const label =
    dueCount === 0 ? t('today.restDay.title') : t('today.share', { metCount, dueCount });

  function renderCentre() {
    if (dueCount === 0) {
      return <Icon name="weather-night" size={20} colour={colours.secondaryText} />;
    }
    if (share === 1) return <Icon name="check-bold" size={20} colour={colours.accentText} />;
    return (
      <Text variant="badge" allowFontScaling={false}>
        {dueCount < MIN_COUNT_FOR_PERCENT ? `${metCount}/${dueCount}` : formatPercent(share)}
      </Text>
    );
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <ProgressRing
        size={SIZE}
        strokeWidth={STROKE_WIDTH}
        share={share}
        colour={colours.primary}
        trackColour={colours.missedSquare}
      />
      {renderCentre()}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
