import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Portal } from 'react-native-paper';

import { FooterHeightContext } from '../shared/components/Footer';
import { MessageSnackbar } from './MessageSnackbar';

function FocusedSnackbar({ bottomOffset }: { bottomOffset: number }) {
  return useIsFocused() ? <MessageSnackbar bottomOffset={bottomOffset} /> : null;
}

/** Gives a screen a layer for its dialogs and for the snackbar. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Portal.Host>
      <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
      <FocusedSnackbar bottomOffset={footerHeight} />
    </Portal.Host>
  );
}
