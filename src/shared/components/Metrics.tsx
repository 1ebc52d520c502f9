import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useIsNarrow } from './Screen';
import { Text } from './Text';

interface MetricsProps {
  items: readonly { value: string; label: string }[];
}

/** Values with more characters than this, taken together, fit a phone only in smaller type. */
const MAX_LARGE_CHARACTER_COUNT = 20;

/** Figures with their labels: side by side, or one to a line where the screen is narrow. */
export function Metrics({ items }: MetricsProps): ReactElement {
  const isNarrow = useIsNarrow();
  const isLong = sumBy(items, ({ value }) => value.length) > MAX_LARGE_CHARACTER_COUNT;
  return (
    <View style={isNarrow ? styles.lines : styles.columns}>
      {items.map(({ value, label }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={isNarrow ? styles.line : styles.column}
        >
          <Text
            variant={isNarrow || isLong ? 'header' : 'metric'}
            style={isNarrow && styles.lineValue}
          >
            {value}
          </Text>
          <Text variant="caption" tone="secondaryText" style={isNarrow && styles.lineLabel}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
  lines: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
  line: { flexDirection: 'row-reverse', alignItems: 'center', gap: SPACING.sm },
  lineValue: { maxWidth: '65%', textAlign: 'right' },
  lineLabel: { flex: 1 },
});
