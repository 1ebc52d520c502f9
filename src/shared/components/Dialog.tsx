import {
  type Context,
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
} from 'react';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/LocalizationContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

type SetDialogCount = Dispatch<SetStateAction<number>>;

/** Receives the number of a screen's visible dialogs. */
export const DialogCountContext: Context<SetDialogCount> = createContext<SetDialogCount>(
  () => undefined,
);

function useDialogRegistration(isVisible: boolean) {
  const setDialogCount = use(DialogCountContext);
  useEffect(() => {
    if (!isVisible) return undefined;
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [isVisible, setDialogCount]);
}

interface DialogProps {
  title: string;
  /** Includes `padding`. */
  width: number;
  padding?: number;
  isVisible?: boolean;
  isDismissable?: boolean;
  /** Moves the dialog to the top of the screen, clear of the keyboard. */
  isTopAligned?: boolean;
  /** The buttons, which stay visible while `children` scrolls. */
  actions: ButtonProps[];
  onDismiss(): void;
  children: ReactNode;
}

export function Dialog(props: DialogProps): ReactElement {
  const { title, width, padding = SPACING.lg, isVisible = true, actions, children } = props;
  const styles = useStyles();
  const { t } = useLocalization();
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const maxHeight = height - insets.top - insets.bottom - SPACING.xxl;
  useDialogRegistration(isVisible);
  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={props.isDismissable}
        onDismiss={props.onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={props.isTopAligned && styles.topAligned}
        contentContainerStyle={styles.surface}
      >
        {/* On iOS, a size limit on Paper's surface would not apply to its opaque outer layer. */}
        <View testID="dialog" style={{ width, maxHeight }}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingHorizontal: padding, paddingTop: padding },
            ]}
          >
            <Text role="heading" variant="header">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={[styles.actions, { paddingHorizontal: padding, paddingBottom: padding }]}>
            {actions.map((action) => (
              <Button key={action.label} {...action} isCompact style={styles.action} />
            ))}
          </View>
        </View>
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
  content: { gap: SPACING.md, paddingBottom: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.md },
  action: { flexGrow: 1 },
}));
