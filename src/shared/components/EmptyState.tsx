import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Text } from './Text';

interface EmptyStateProps {
  /** An `IconTile`, a `GridIllustration` or a spinner. */
  picture: ReactNode;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show: empty, loading or failed. */
export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>{picture}</View>
      <Text role="heading" variant="metric" isCentred>
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="secondaryText" isCentred style={styles.message}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  picture: { marginBottom: SPACING.lg },
  message: { maxWidth: 320 },
  actions: { minWidth: 220, gap: SPACING.sm, marginTop: SPACING.lg },
});
