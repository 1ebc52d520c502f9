import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles } from '../../../theme/ThemeProvider';
import { useAppLockState } from '../hooks/useAppLockState';
import { LockCover } from './LockCover';

/** Draws above sheet routes, which the native stack can present outside the view tree. */
function TopLayer({ children }: { children: ReactNode }) {
  // iOS cannot present a modal beside another; on Android the latest modal is the top window.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent
      onRequestClose={BackHandler.exitApp}
    >
      {children}
    </Modal>
  );
}

/** Hides `children` while the app is locked or covered. They stay mounted and keep their state. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { isLocked, isCovered } = useAppLockState();
  const isHidden = isLocked || isCovered;

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.root}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && (
        <TopLayer>
          <LockCover />
        </TopLayer>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  root: { flex: 1, backgroundColor: colours.background },
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
