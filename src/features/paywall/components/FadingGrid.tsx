import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useContentWidth } from '../../../shared/components/Screen';
import { GridIllustration } from '../../../shared/grid/GridIllustration';
import { useColours } from '../../../theme/ThemeProvider';

const COLUMN_WIDTH = 16;
const LARGE_COLUMN_WIDTH = 28;

/** A decorative grid whose older weeks fade into the background. */
export function FadingGrid({ isLarge }: { isLarge: boolean }): ReactElement {
  const width = useContentWidth();
  const { background } = useColours();
  const columnCount = Math.round(width / (isLarge ? LARGE_COLUMN_WIDTH : COLUMN_WIDTH));
  return (
    <View aria-hidden>
      <GridIllustration columnCount={columnCount} width={width} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={background} stopOpacity={0.96} />
            <Stop offset="0.55" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}
