import type { ComponentType, ReactElement, RefObject } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import type { TextInput as SheetTextInput } from 'react-native-gesture-handler';

import { useLocalization } from '../../i18n/LocalizationContext';
import { createThemedStyles, useColours, useHabitPalette } from '../../theme/ThemeProvider';
import { FIXED_SIZE_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useIosAnnouncement } from '../announcements';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { FieldError } from './TextField';

const BUTTON_SIZE = 56;

interface AmountStepperProps {
  /** What a screen reader calls the field. */
  label: string;
  text: string;
  /** Follows the number, as "of 30 minutes" does. */
  caption: string;
  error: string | undefined;
  /** The habit's colour. */
  colour: string;
  canDecrease: boolean;
  /** `BottomSheetTextInput` inside a sheet. */
  InputComponent?: ComponentType<TextInputProps & { ref?: RefObject<SheetTextInput | null> }>;
  inputRef?: RefObject<SheetTextInput | null>;
  onChangeText(text: string): void;
  onBlur?(): void;
  onStep(direction: -1 | 1): void;
}

/** A large number that can be typed or stepped. A screen reader announces each change. */
export function AmountStepper(props: AmountStepperProps): ReactElement {
  const { label, text, caption, error, colour, canDecrease, onChangeText, onBlur, onStep } = props;
  const { InputComponent = TextInput, inputRef } = props;
  const styles = useStyles();
  const { t } = useLocalization();
  const { placeholderText } = useColours();
  const palette = useHabitPalette(colour);
  const buttonProps = { size: BUTTON_SIZE, colour: palette.text, backgroundColour: palette.tint };
  const spokenText = `${text} ${caption}`;
  useIosAnnouncement(spokenText);

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <IconButton
          {...buttonProps}
          icon="minus"
          label={t('common.decrease')}
          isDisabled={!canDecrease}
          onPress={() => onStep(-1)}
        />
        <InputComponent
          ref={inputRef}
          aria-label={label}
          value={text}
          onChangeText={onChangeText}
          onBlur={onBlur}
          selectTextOnFocus
          inputMode="numeric"
          returnKeyType="done"
          placeholder="0"
          placeholderTextColor={placeholderText}
          cursorColor={palette.base}
          selectionColor={palette.border}
          maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
          style={[styles.input, error !== undefined && styles.invalidInput]}
        />
        <IconButton
          {...buttonProps}
          icon="plus"
          label={t('common.increase')}
          onPress={() => onStep(1)}
        />
      </View>
      <Text
        variant="caption"
        tone="secondaryText"
        isCentred
        aria-label={spokenText}
        aria-live="polite"
      >
        {caption}
      </Text>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  stepper: { alignItems: 'center', gap: SPACING.xs },
  row: {
    width: '100%',
    maxWidth: 304,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_SIZE,
    padding: 0,
    borderBottomWidth: 1,
    borderColor: colours.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colours.text,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: TYPOGRAPHY.display.letterSpacing,
    textAlign: 'center',
  },
  invalidInput: { borderColor: colours.dangerText },
}));
