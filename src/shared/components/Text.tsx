import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useColours } from '../../theme/ThemeProvider';
import { type Colours, TYPOGRAPHY } from '../../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: Extract<keyof Colours, 'text' | `${string}Text` | 'onPrimary'>;
  isCentred?: boolean;
  /** Gives all digits one width, for numbers that change. */
  isTabular?: boolean;
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', tone = 'text', isCentred, isTabular, style, ...textProps } = props;
  const colours = useColours();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colours[tone] },
        isCentred && styles.centred,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
