import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { MessageSnackbar } from './MessageSnackbar';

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
