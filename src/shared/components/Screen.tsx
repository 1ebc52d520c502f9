import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/LocalizationContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import {
  FIXED_WIDTH_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../theme/tokens';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MIN_REGULAR_WIDTH = 300;
const TITLE_PROPS = {
  variant: 'header',
  numberOfLines: 1,
  maxFontSizeMultiplier: FIXED_WIDTH_FONT_SCALE,
} as const;

interface ScreenHeaderProps {
  title?: string;
  /** Follows the title, and stays whole when a long title is cut. */
  titleSuffix?: string;
  /** `close` for a modal route. */
  backIcon?: 'chevron-left' | 'close';
  actions?: ReactNode;
}

/** The header of a stack screen, with the button that goes back. */
export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, titleSuffix, backIcon = 'chevron-left', actions } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocalization();
  const backLabel = t(backIcon === 'close' ? 'common.close' : 'common.back');
  return (
    <View style={styles.header}>
      <IconButton icon={backIcon} label={backLabel} onPress={navigation.goBack} />
      <View style={styles.headerTitle}>
        {title !== undefined && (
          <Text
            {...TITLE_PROPS}
            role="heading"
            aria-label={titleSuffix && `${title}, ${titleSuffix}`}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {titleSuffix !== undefined && (
          <Text {...TITLE_PROPS} aria-hidden style={styles.titleSuffix}>
            · {titleSuffix}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.tabHeader}>
      {isNarrow && overline}
      <View style={styles.titleRow}>
        <View style={styles.fill}>
          {!isNarrow && overline}
          <Text
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_WIDTH_FONT_SCALE}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
        </View>
        {actions}
      </View>
    </View>
  );
}

interface ScreenProps {
  header?: ReactNode;
  /** Stays under the content, for the screen's main button. */
  footer?: ReactNode;
  /** Turn off when `children` is a list or a scroll view of its own. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Keeps a screen inside the safe area and the content width, and scrolls its content. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };
  return (
    <View style={[styles.screen, safeArea]}>
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </View>
  );
}

/** Returns the width of a screen's content inside its padding, known before the first layout. */
export function useContentWidth(): number {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
}

/** Returns whether a small phone or large text leaves too little room for things side by side. */
export function useIsNarrow(): boolean {
  return useContentWidth() / useWindowDimensions().fontScale < MIN_REGULAR_WIDTH;
}

const useStyles = createThemedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  fill: { flex: 1 },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  headerTitle: { flex: 1, flexDirection: 'row', gap: SPACING.xs, paddingRight: SPACING.md },
  title: { flexShrink: 1 },
  titleSuffix: { flexShrink: 0 },
  tabHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
