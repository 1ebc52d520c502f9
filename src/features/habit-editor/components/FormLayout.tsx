import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '../../../shared/components/Footer';
import { createThemedStyles } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

interface FormLayoutProps {
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  footer: ReactNode;
  children: ReactNode;
}

/** Keeps `footer` above the keyboard, and the focused field above `footer`. */
export function FormLayout({ scrollRef, footer, children }: FormLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        // Leaves room for the error under the focused field.
        bottomOffset={footerHeight - insets.bottom + SPACING.xxl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer
          bottomSpacing={SPACING.sm}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createThemedStyles((colours) => ({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.border,
    backgroundColor: colours.background,
  },
}));
