import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { DayIndex } from '../../../domain/calendar';
import { getDayShare } from '../../../domain/overview';
import { useLocalization } from '../../../i18n/LocalizationContext';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { useDerivedState } from '../../../store/AppContext';
import { useColours } from '../../../theme/ThemeProvider';

const SIZE = 46;
const STROKE_WIDTH = 4;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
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
  const share = dueCount === 0 ? 1 : metCount / dueCount;
  const label =
    dueCount === 0 ? t('today.restDay.title') : t('today.share', { metCount, dueCount });

  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colours.missedSquare} />
        {share > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colours.primary}
            strokeLinecap="round"
            strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      {share === 1 ? (
        <Icon name="check-bold" size={20} colour={colours.accentText} />
      ) : (
        <Text variant="badge" allowFontScaling={false}>
          {dueCount < MIN_COUNT_FOR_PERCENT ? `${metCount}/${dueCount}` : formatPercent(share)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
