import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { FIXED_WIDTH_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              tone={isSelected ? 'text' : 'secondaryText'}
              isCentred
              maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.input,
    backgroundColor: colours.subtleFill,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.input - TRACK_PADDING,
  },
  selected: { backgroundColor: colours.raisedFill, boxShadow: '0 1px 2px rgba(2, 6, 23, 0.14)' },
}));
