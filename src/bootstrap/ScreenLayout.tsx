import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { DialogCountContext } from '../shared/components/Dialog';
import { FooterHeightContext } from '../shared/components/Footer';
import { MessageSnackbar } from './MessageSnackbar';

function FocusedSnackbar({ bottomOffset }: { bottomOffset: number }) {
  return useIsFocused() ? <MessageSnackbar bottomOffset={bottomOffset} /> : null;
}

/** Gives a screen a layer for its dialogs and for the snackbar. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <Portal.Host>
      {/* Paper keeps a screen reader inside a dialog only on iOS. */}
      <View
        collapsable={false}
        importantForAccessibility={dialogCount > 0 ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        <DialogCountContext value={setDialogCount}>
          <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
        </DialogCountContext>
      </View>
      <FocusedSnackbar bottomOffset={footerHeight} />
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
