import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { createThemedStyles, useColours } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

/** The foot of a card, with a line for each way in which the import differs from the file. */
export function AdjustmentList({ lines }: { lines: string[] }): ReactElement | null {
  const styles = useStyles();
  const { secondaryText } = useColours();
  if (lines.length === 0) return null;
  return (
    <View style={styles.list}>
      {lines.map((line) => (
        <View key={line} style={styles.row}>
          <Icon name="information-outline" size={16} colour={secondaryText} />
          <Text variant="caption" tone="secondaryText" style={styles.text}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  list: { gap: SPACING.xs, paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colours.border },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
}));
