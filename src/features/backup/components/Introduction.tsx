import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { SPACING } from '../../../theme/tokens';

export function Introduction({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="metric">
        {title}
      </Text>
      <Text tone="secondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
