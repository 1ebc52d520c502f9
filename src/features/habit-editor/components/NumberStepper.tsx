import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { IconButton } from '../../../shared/components/IconButton';
import { createThemedStyles, useColours } from '../../../theme/ThemeProvider';
import { FIXED_WIDTH_FONT_SCALE, FONTS, RADIUS, TYPOGRAPHY } from '../../../theme/tokens';

interface NumberStepperProps {
  /** What a screen reader calls the field. */
  label: string;
  /** NaN while the field is empty. */
  value: number;
  max: number;
  /** The buttons move to the next multiple of `step`. */
  step: number;
  isInvalid: boolean;
  onChange(value: number): void;
}

const MAX_DIGIT_COUNT = 4;

/** A whole number from 1 to `max`, typed or stepped. */
export function NumberStepper(props: NumberStepperProps): ReactElement {
  const { label, value, max, step, isInvalid, onChange } = props;
  const styles = useStyles();
  const { accentText } = useColours();
  const { t } = useLocalization();
  const isEmpty = Number.isNaN(value);
  const stepCount = isEmpty ? 0 : value / step;
  const setStepCount = (count: number) => onChange(clamp(count * step, 1, max));

  return (
    <View style={[styles.stepper, isInvalid && styles.invalid]}>
      <IconButton
        icon="minus"
        label={`${t('common.decrease')}: ${label}`}
        isDisabled={value <= 1}
        onPress={() => setStepCount(Math.ceil(stepCount) - 1)}
      />
      <TextInput
        aria-label={label}
        value={isEmpty ? '' : String(value)}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={MAX_DIGIT_COUNT}
        maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
        selectTextOnFocus
        cursorColor={accentText}
        onChangeText={(text) => onChange(Number.parseInt(text, 10))}
        style={styles.input}
      />
      <IconButton
        icon="plus"
        label={`${t('common.increase')}: ${label}`}
        isDisabled={value >= max}
        onPress={() => setStepCount(Math.floor(stepCount) + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  stepper: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  invalid: { borderColor: colours.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colours.text,
    fontFamily: FONTS.semibold,
    fontSize: TYPOGRAPHY.title.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
}));
