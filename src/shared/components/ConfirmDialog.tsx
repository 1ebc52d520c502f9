import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useLocalization } from '../../i18n/LocalizationContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Shown under the message. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { isVisible, title, message, children, isDestructive, isBusy, onConfirm, onCancel } = props;
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onCancel} dismissable={!isBusy} style={styles.dialog}>
        <View style={styles.body}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="header">
              {title}
            </Text>
            {message !== undefined && <Text tone="secondaryText">{message}</Text>}
            {children}
            <View style={styles.actions}>
              <Button
                label={props.cancelLabel ?? t('common.cancel')}
                variant="secondary"
                isCompact
                isDisabled={isBusy}
                onPress={onCancel}
                style={styles.action}
              />
              <Button
                label={props.confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isCompact
                isBusy={isBusy}
                onPress={onConfirm}
                style={styles.action}
              />
            </View>
          </ScrollView>
        </View>
      </Dialog>
    </Portal>
  );
}

const useStyles = createThemedStyles((colours) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colours.border,
  },
  body: { flexShrink: 1 },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingTop: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  action: { flexGrow: 1 },
}));
