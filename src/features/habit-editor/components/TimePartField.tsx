import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalization } from '../../../i18n/LocalizationContext';
import { IconButton } from '../../../shared/components/IconButton';
import { TextField } from '../../../shared/components/TextField';
import { createThemedStyles } from '../../../theme/ThemeProvider';
import { FIXED_SIZE_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../../theme/tokens';
import type { StepDirection } from '../timeInput';

interface TimePartFieldProps {
  label: string;
  text: string;
  isInvalid: boolean;
  hasStepButtons: boolean;
  onChangeText(text: string): void;
  onStep(direction: StepDirection): void;
}

/** The hour or the minute of the time picker. */
export function TimePartField(props: TimePartFieldProps): ReactElement {
  const { label, text, isInvalid, hasStepButtons, onChangeText, onStep } = props;
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View style={styles.column}>
      {hasStepButtons && (
        <IconButton
          icon="chevron-up"
          label={`${t('common.increase')}: ${label}`}
          onPress={() => onStep(1)}
        />
      )}
      <TextField
        label={label}
        value={text}
        onChangeText={onChangeText}
        keyboardType="number-pad"
        maxLength={2}
        selectTextOnFocus
        maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
        style={[styles.input, isInvalid && styles.invalid]}
      />
      {hasStepButtons && (
        <IconButton
          icon="chevron-down"
          label={`${t('common.decrease')}: ${label}`}
          onPress={() => onStep(-1)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  column: { alignItems: 'center' },
  input: {
    width: 112,
    height: 72,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 0,
    backgroundColor: colours.subtleFill,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  invalid: { borderColor: colours.dangerText, backgroundColor: colours.dangerFill },
}));
