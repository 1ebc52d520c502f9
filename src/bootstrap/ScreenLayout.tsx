import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { Text } from '../shared/components/Text';
import { useAppStore } from '../store/AppContext';
import { MAX_CONTENT_WIDTH, RADIUS } from '../theme/tokens';

const MESSAGE_DURATION_MILLISECONDS = 5000;

function MessageSnackbar() {
  const message = useAppStore((state) => state.message);
  const dismissMessage = useAppStore((state) => state.dismissMessage);

  // Paper's own timer would not restart when one message replaces another.
  useEffect(() => {
    if (message === null) return undefined;
    const timer = setTimeout(dismissMessage, MESSAGE_DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [message, dismissMessage]);

  if (message === null) return null;
  return (
    <Snackbar
      visible
      duration={Number.POSITIVE_INFINITY}
      action={message.action}
      onDismiss={dismissMessage}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text variant="label" tone="inverseText">
        {message.text}
      </Text>
    </Snackbar>
  );
}

function FocusedSnackbar() {
  return useIsFocused() ? <MessageSnackbar /> : null;
}

/** Gives a screen a layer for its dialogs and for the snackbar. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <Portal.Host>
      {children}
      <FocusedSnackbar />
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  snackbar: { borderRadius: RADIUS.input },
});
