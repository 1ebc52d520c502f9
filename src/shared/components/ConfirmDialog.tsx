import type { ReactElement, ReactNode } from 'react';

import { useLocalization } from '../../i18n/LocalizationContext';
import { SPACING } from '../../theme/tokens';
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
      actions={[
        {
          label: props.cancelLabel ?? t('common.cancel'),
          variant: 'secondary',
          isDisabled: isBusy,
          onPress: onCancel,
        },
        {
          label: props.confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          isBusy,
          onPress: onConfirm,
        },
      ]}
      onDismiss={onCancel}
    >
      {message !== undefined && <Text tone="secondaryText">{message}</Text>}
      {children}
    </Dialog>
  );
}
