import { type Context, createContext, type ReactElement, use, useEffect } from 'react';
import { type LayoutChangeEvent, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/tokens';

/** Receives the height of the screen's footer above the safe area, which the snackbar stays above. */
export const FooterHeightContext: Context<(height: number) => void> = createContext<
  (height: number) => void
>(() => undefined);

interface FooterProps extends ViewProps {
  /** The space between the content and the safe area. */
  bottomSpacing?: number;
}

/** The main buttons at the bottom of a screen. */
export function Footer(props: FooterProps): ReactElement {
  const { bottomSpacing = SPACING.lg, style, onLayout, ...viewProps } = props;
  const insets = useSafeAreaInsets();
  const setFooterHeight = use(FooterHeightContext);
  useEffect(() => () => setFooterHeight(0), [setFooterHeight]);

  function handleLayout(event: LayoutChangeEvent) {
    setFooterHeight(event.nativeEvent.layout.height - insets.bottom);
    onLayout?.(event);
  }

  return (
    <View
      {...viewProps}
      testID="footer"
      onLayout={handleLayout}
      style={[styles.footer, { paddingBottom: insets.bottom + bottomSpacing }, style]}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
