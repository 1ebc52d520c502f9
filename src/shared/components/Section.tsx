import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  /** An explanation under the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="overline" tone="secondaryText" style={styles.inset}>
          {title}
        </Text>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" tone="secondaryText" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

/** A section whose `ListRow` children share one card. */
export function ListSection({ children, ...props }: SectionProps): ReactElement {
  return (
    <Section {...props}>
      <Card style={styles.list}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  inset: { paddingHorizontal: SPACING.xs },
  list: { paddingHorizontal: 0, paddingVertical: SPACING.xs, overflow: 'hidden' },
});
