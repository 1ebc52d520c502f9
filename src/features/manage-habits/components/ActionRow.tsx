import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../theme/tokens';

interface ActionRowProps {
  children: ReactNode;
  actions: ReactNode;
}

const MIN_CONTENT_WIDTH = 150;

/** A list row with buttons, which move under `children` when both do not fit on one line. */
export function ActionRow({ children, actions }: ActionRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>{children}</View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
