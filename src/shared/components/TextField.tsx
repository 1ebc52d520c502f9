import { type ComponentType, type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, useColours } from '../../theme/ThemeProvider';
import { FONTS, RADIUS, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useIosAnnouncement } from '../announcements';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  /** What a screen reader calls the field. */
  label: string;
  error?: string;
  /** `BottomSheetTextInput` inside a sheet. */
  InputComponent?: ComponentType<TextInputProps>;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useIosAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="dangerText">
      {message}
    </Text>
  );
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, InputComponent = TextInput, style, onFocus, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const colours = useColours();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <InputComponent
        aria-label={label}
        placeholderTextColor={colours.placeholderText}
        cursorColor={colours.accentText}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colours.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colours.card,
    color: colours.text,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.title.fontSize,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  focused: { borderColor: colours.accentText },
  invalid: { borderColor: colours.dangerText },
}));
