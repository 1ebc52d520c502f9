import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useContentWidth } from '../../../shared/components/Screen';
import { GridIllustration } from '../../../shared/grid/GridIllustration';
import { useColours } from '../../../theme/ThemeProvider';

const COLUMN_WIDTH = 16;

/** A decorative grid whose older weeks fade into the background. */
export function FadingGrid(): ReactElement {
  const width = useContentWidth();
  const { background } = useColours();
  return (
    <View aria-hidden>
      <GridIllustration columnCount={Math.round(width / COLUMN_WIDTH)} width={width} />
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
