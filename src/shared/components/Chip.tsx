import type { ReactElement } from 'react';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  iconColour?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, icon, iconColour, isSelected, isDisabled } = props;
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} colour={iconColour} />}
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.accentText, backgroundColor: colours.accentFill },
  label: { flexShrink: 1 },
}));
