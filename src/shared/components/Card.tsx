import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

const BORDER_WIDTH = 1;

/** How much narrower than the card its content is. */
export const CARD_HORIZONTAL_INSET: number = 2 * (SPACING.lg + BORDER_WIDTH);

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colours) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
