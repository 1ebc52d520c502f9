import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** From 0; the ring is closed from 1 on. */
  share: number;
  colour: string;
  trackColour: string;
}

/** Draws behind its siblings, inside a parent that is `size` wide and high. */
export function ProgressRing(props: ProgressRingProps): ReactElement {
  const { size, strokeWidth, share, colour, trackColour } = props;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <Svg width={size} height={size} style={styles.drawing}>
      <Circle {...circle} stroke={trackColour} />
      {share > 0 && (
        <Circle
          {...circle}
          stroke={colour}
          strokeLinecap="round"
          strokeDasharray={[Math.min(share, 1) * circumference, circumference]}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
