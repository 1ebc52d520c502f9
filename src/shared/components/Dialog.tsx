import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/LocalizationContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Includes `padding`. */
  width: number;
  padding?: number;
  isVisible?: boolean;
  isDismissable?: boolean;
  /** Moves the dialog to the top of the screen, clear of the keyboard. */
  isTopAligned?: boolean;
  onDismiss(): void;
  children: ReactNode;
}

export function Dialog(props: DialogProps): ReactElement {
  const { title, width, padding = SPACING.lg, isVisible = true, onDismiss, children } = props;
  const styles = useStyles();
  const { t } = useLocalization();
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={props.isDismissable}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={props.isTopAligned && styles.topAligned}
        contentContainerStyle={styles.surface}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          // On iOS, a size limit on Paper's surface would not apply to its opaque outer layer.
          style={{ width, maxHeight: height - insets.top - insets.bottom - SPACING.xxl }}
          contentContainerStyle={[styles.content, { padding }]}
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
  surface: {
    alignSelf: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  content: { gap: SPACING.md },
}));
