import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { LOGO_COLOURS } from '../../theme/tokens';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={23} fill={LOGO_COLOURS.background} />
      {LOGO_COLOURS.squares.map((fill, index) => (
        <Rect
          key={index}
          x={18 + (index % 3) * 23}
          y={18 + Math.floor(index / 3) * 23}
          width={18}
          height={18}
          rx={5}
          fill={fill}
        />
      ))}
    </Svg>
  );
}
