import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHabitPalette } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  colour: string;
  size?: number;
}

export function IconTile({ icon, colour, size = 44 }: IconTileProps): ReactElement {
  const { base, tint } = useHabitPalette(colour);
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.32) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} colour={base} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
