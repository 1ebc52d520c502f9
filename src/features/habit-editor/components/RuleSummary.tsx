import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { SPACING } from '../../../theme/tokens';

/** Reads a goal or a schedule back in words, with what it implies. */
export function RuleSummary({ rule, hint }: { rule: string; hint: string }): ReactElement {
  return (
    <View accessible style={styles.summary}>
      <Text variant="label">{rule}</Text>
      <Text variant="caption" tone="secondaryText">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: SPACING.xs } });
