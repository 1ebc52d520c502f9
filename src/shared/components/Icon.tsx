import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { Habit } from '../../domain/records';
import { useColours } from '../../theme/ThemeProvider';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT: typeof MaterialCommunityIcons.font = MaterialCommunityIcons.font;

/** Returns the habit's icon, or its mode's default when it has none that this version knows. */
export function getHabitIcon({ icon, mode }: Pick<Habit, 'icon' | 'mode'>): IconName {
  if (icon !== null && Object.hasOwn(MaterialCommunityIcons.glyphMap, icon))
    return icon as IconName;
  return mode === 'quit' ? 'shield-check' : 'sprout';
}

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

export function Icon({ name, size = 22, colour }: IconProps): ReactElement {
  const { text } = useColours();
  return <MaterialCommunityIcons name={name} size={size} color={colour ?? text} aria-hidden />;
}
