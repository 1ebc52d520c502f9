import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getHabitPalette } from '../../theme/habitPalette';
import { useColours, useColourScheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'danger' | 'link' | 'plain';
  /** A habit's colour, which a primary button takes instead of green. */
  colour?: string;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function useButtonColours({ variant = 'primary', colour }: ButtonProps) {
  const colours = useColours();
  const scheme = useColourScheme();
  if (variant === 'primary' && colour !== undefined) {
    const { fill, onFill } = getHabitPalette(colour, scheme);
    return { fill, label: onFill };
  }
  return {
    primary: { fill: colours.primary, label: colours.onPrimary },
    secondary: { fill: colours.subtleFill, label: colours.text },
    danger: { fill: colours.dangerFill, label: colours.dangerText },
    link: { fill: 'transparent', label: colours.accentText },
    plain: { fill: 'transparent', label: colours.secondaryText },
  }[variant];
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, icon, isCompact, isDisabled, isBusy, accessibilityLabel, style } = props;
  const colours = useButtonColours(props);
  return (
    <Touchable
      onPress={isBusy ? undefined : () => onPress()}
      disabled={isDisabled}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colours.fill }, style]}
    >
      {isBusy && <ActivityIndicator size={18} color={colours.label} />}
      {icon && !isBusy && <Icon name={icon} size={20} colour={colours.label} />}
      <Text
        variant={isCompact ? 'action' : 'title'}
        isCentred
        style={[styles.label, { color: colours.label }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.chip },
  label: { flexShrink: 1 },
});
