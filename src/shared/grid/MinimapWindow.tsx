import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { type ExplorerLayout, MINIMAP_MARGIN } from './explorerLayout';

const DRAG_THRESHOLD = 4;

interface MinimapWindowProps {
  layout: ExplorerLayout;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
}

/** Lies over the minimap and frames the part that a scroll view shows. A tap or a drag moves it. */
export function MinimapWindow(props: MinimapWindowProps): ReactElement {
  const { layout, scrollRef, scrollOffset } = props;
  const { minimapWidth, minimapHeight, viewportWidth, contentWidth } = layout;
  const styles = useStyles();
  const isReducedMotion = useReducedMotion();
  const scale = minimapWidth / contentWidth;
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
    if (isSuccessful) centreWindow(x, !isReducedMotion);
  });
  const windowPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollOffset.get() * scale }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        testID="minimap"
        collapsable={false}
        style={[styles.overlay, { width: minimapWidth, height: minimapHeight }]}
      >
        <Animated.View
          style={[
            styles.window,
            { width: viewportWidth * scale + 2 * MINIMAP_MARGIN },
            windowPosition,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colours) => ({
  overlay: { position: 'absolute', top: 0, left: 0 },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MINIMAP_MARGIN,
    borderRadius: 2 * MINIMAP_MARGIN,
    borderWidth: 1.5,
    borderColor: colours.text,
    pointerEvents: 'none',
  },
}));
