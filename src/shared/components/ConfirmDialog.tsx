import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/LocalizationContext';
import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { useContentWidth } from './Screen';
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

const MAX_WIDTH = 400;

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { isVisible, title, message, children, isDestructive, isBusy, onConfirm, onCancel } = props;
  const { t } = useLocalization();
  const width = Math.min(useContentWidth(), MAX_WIDTH);
  return (
    <Dialog
      title={title}
      width={width}
      padding={SPACING.xl}
      isVisible={isVisible}
      isDismissable={!isBusy}
      onDismiss={onCancel}
    >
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
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  action: { flexGrow: 1 },
});
