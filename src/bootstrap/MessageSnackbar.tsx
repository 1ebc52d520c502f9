import { type ReactElement, useDeferredValue, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../i18n/LocalizationContext';
import { useAppStore } from '../store/AppContext';
import type { Message } from '../store/slices/messageSlice';
import { createThemedStyles } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { announceOnIos } from '../shared/announcements';
import { Text } from '../shared/components/Text';
import { Touchable } from '../shared/components/Touchable';

const DURATION_MILLISECONDS = 5000;
/** Moving a screen reader's focus to the action takes many swipes. */
const SCREEN_READER_DURATION_MILLISECONDS = 30_000;
const ENTRY_ANIMATION = FadeInDown.duration(200);
const EXIT_ANIMATION = FadeOut.duration(150);

/** Restarts when one message replaces another. */
function useDismissTimer(message: Message, dismissMessage: () => void) {
  useEffect(() => {
    let isCurrent = true;
    let timer = setTimeout(dismissMessage, DURATION_MILLISECONDS);
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
      if (!isEnabled || !isCurrent || message.action === undefined) return;
      clearTimeout(timer);
      timer = setTimeout(dismissMessage, SCREEN_READER_DURATION_MILLISECONDS);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [message, dismissMessage]);
}

function VisibleSnackbar({ message, bottomOffset }: { message: Message; bottomOffset: number }) {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const dismissMessage = useAppStore((state) => state.dismissMessage);
  const styles = useStyles();
  const { text, action } = message;
  useDismissTimer(message, dismissMessage);
  useEffect(() => {
    announceOnIos(action ? t('common.messageWithAction', { text, action: action.label }) : text);
  }, [text, action, t]);

  return (
    <Animated.View
      testID="snackbar-layer"
      entering={ENTRY_ANIMATION}
      exiting={EXIT_ANIMATION}
      style={[styles.layer, { bottom: insets.bottom + bottomOffset }]}
    >
      <View style={styles.snackbar}>
        <Text variant="label" tone="inverseText" aria-live="polite" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              dismissMessage();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="action" tone="inverseAccentText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

/** Shows the store's message `bottomOffset` above the bottom of the safe area. */
export function MessageSnackbar({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  // A check-in paints its card first; the message follows in a background render.
  const message = useDeferredValue(useAppStore((state) => state.message));
  return message && <VisibleSnackbar message={message} bottomOffset={bottomOffset} />;
}

const useStyles = createThemedStyles((colours) => ({
  layer: { position: 'absolute', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  snackbar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colours.inverseFill,
  },
  text: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
