import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { YearGrid, type YearGridProps } from './YearGrid';

const WINDOW_MARGIN = 3;
const DRAG_THRESHOLD = 4;

interface MinimapProps extends YearGridProps {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  viewportWidth: number;
  contentWidth: number;
}

/** The whole grid, with a window on the part that a scroll view shows. A tap or a drag moves it. */
export function Minimap(props: MinimapProps): ReactElement {
  const { scrollRef, scrollOffset, viewportWidth, contentWidth, ...grid } = props;
  const styles = useStyles();
  const scale = grid.width / contentWidth;
  const maxOffset = contentWidth - viewportWidth;

  function centreWindow(x: number, isAnimated: boolean) {
    'worklet';
    const offset = Math.min(Math.max(x / scale - viewportWidth / 2, 0), maxOffset);
    scrollTo(scrollRef, offset, 0, isAnimated);
  }

  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SPACING.md, SPACING.md])
    .onUpdate(({ x }) => centreWindow(x, false));
  const tap = Gesture.Tap().onEnd(({ x }, isSuccessful) => {
    if (isSuccessful) centreWindow(x, true);
  });
  const windowPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollOffset.get() * scale }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View testID="minimap" collapsable={false} style={styles.minimap}>
        <YearGrid {...grid} />
        <Animated.View
          style={[
            styles.window,
            { width: viewportWidth * scale + 2 * WINDOW_MARGIN },
            windowPosition,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colours) => ({
  minimap: { paddingVertical: WINDOW_MARGIN },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -WINDOW_MARGIN,
    borderRadius: 2 * WINDOW_MARGIN,
    borderWidth: 1.5,
    borderColor: colours.text,
    pointerEvents: 'none',
  },
}));
