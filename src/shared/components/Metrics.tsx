import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Text } from './Text';

interface MetricsProps {
  items: readonly { value: string; label: string }[];
}

/** A row of figures with their labels. It wraps when they do not fit. */
export function Metrics({ items }: MetricsProps): ReactElement {
  return (
    <View style={styles.row}>
      {items.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.item}>
          <Text variant="metric">{value}</Text>
          <Text variant="caption" tone="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  item: { flexGrow: 1 },
});
