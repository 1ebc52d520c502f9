import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import Animated, { FadeOut, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../i18n/LocalizationContext';
import { useAppStore } from '../store/AppContext';
import type { Message } from '../store/slices/messageSlice';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { announceOnIos } from '../shared/announcements';
import { Text } from '../shared/components/Text';

const DURATION_MILLISECONDS = 5000;
/** Moving a screen reader's focus to the action takes many swipes. */
const SCREEN_READER_DURATION_MILLISECONDS = 30_000;
const EXIT_ANIMATION = FadeOut.duration(150);

/** Paper's own timer would not restart when one message replaces another. */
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
  // Paper ignores the reduced motion setting under a custom theme.
  const animationScale = useReducedMotion() ? 0 : 1;
  useDismissTimer(message, dismissMessage);
  useEffect(() => {
    const { text, action } = message;
    announceOnIos(action ? t('common.messageWithAction', { text, action: action.label }) : text);
  }, [message, t]);

  return (
    <Animated.View
      testID="snackbar-layer"
      exiting={EXIT_ANIMATION}
      style={[styles.layer, { bottom: insets.bottom + bottomOffset }]}
    >
      <Snackbar
        visible
        duration={Number.POSITIVE_INFINITY}
        action={message.action && { ...message.action, contentStyle: styles.action }}
        onDismiss={dismissMessage}
        theme={{ animation: { scale: animationScale } }}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <Text variant="label" tone="inverseText">
          {message.text}
        </Text>
      </Snackbar>
    </Animated.View>
  );
}

/** Shows the store's message `bottomOffset` above the bottom of the safe area. */
export function MessageSnackbar({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const message = useAppStore((state) => state.message);
  return message && <VisibleSnackbar message={message} bottomOffset={bottomOffset} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  // The layer is only as high as the snackbar, so that it takes no tap meant for the screen.
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { borderRadius: RADIUS.input },
  action: { minHeight: MIN_TOUCH_SIZE },
});
