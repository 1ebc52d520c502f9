import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useLocalization } from '../../i18n/LocalizationContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Text } from './Text';

interface PickerDialogProps {
  title: string;
  /** Moves the dialog to the top of the screen, clear of the keyboard. */
  isTopAligned?: boolean;
  onDismiss(): void;
  children: ReactNode;
}

/** A dialog as wide as `children`. It is no native modal, so the app lock covers it. */
export function PickerDialog(props: PickerDialogProps): ReactElement {
  const { title, isTopAligned, onDismiss, children } = props;
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={isTopAligned && styles.topAligned}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="header">
            {title}
          </Text>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles((colours) => ({
  topAligned: { justifyContent: 'flex-start', paddingTop: SPACING.xxl },
  dialog: {
    maxWidth: '100%',
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
}));
