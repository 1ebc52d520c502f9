import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/LocalizationContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { FooterHeightContext } from './Footer';

/** A sheet ends in a row of buttons, which the snackbar must not cover. */
const BUTTON_ROW_HEIGHT = 68;

function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's own background and handle are screen reader stops with English labels.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

interface SheetProps {
  /** Called once the sheet has slid in, which is when a field can take the focus. */
  onOpen?(): void;
  children: ReactNode;
}

/** The content of a `sheet` route. It is as tall as `children`, and closing it goes back. */
export function Sheet({ onOpen, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const setFooterHeight = use(FooterHeightContext);
  useEffect(() => setFooterHeight(BUTTON_ROW_HEIGHT), [setFooterHeight]);

  function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <BottomSheet
      enablePanDownToClose
      onChange={(index) => index >= 0 && onOpen?.()}
      onClose={goBack}
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      // An accessible container would hide its content from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      <BottomSheetScrollView
        onAccessibilityEscape={goBack}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colours) => ({
  backdrop: { backgroundColor: colours.backdrop },
  background: {
    backgroundColor: colours.card,
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.missedSquare,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
}));
