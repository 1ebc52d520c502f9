import * as Haptics from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import Animated, { useAnimatedStyle, withTiming, ZoomIn } from 'react-native-reanimated';

import type { DayProgress } from '../../domain/dayProgress';
import { getTapIncrement } from '../../domain/goals';
import type { Habit } from '../../domain/records';
import { describeCheckInAction } from '../../i18n/habitText';
import { useLocalization } from '../../i18n/LocalizationContext';
import { createThemedStyles, useHabitPalette } from '../../theme/ThemeProvider';
import { FIXED_SIZE_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const SIZE = 48;
const FILL_DURATION_MILLISECONDS = 180;
const CHECK_ANIMATION = ZoomIn.duration(FILL_DURATION_MILLISECONDS);

interface CheckInButtonProps {
  habit: Habit;
  progress: DayProgress;
  /** The value at which the button is full, when an accepted rescue lowers it. */
  target?: number;
  onPress(): void;
  onLongPress(): void;
}

interface ProgressFillProps {
  share: number;
  colour: string;
  isAnimated: boolean;
}

function ProgressFill({ share, colour, isAnimated }: ProgressFillProps) {
  const styles = useStyles();
  const offset = SIZE * (1 - share);
  const position = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: isAnimated
          ? withTiming(offset, { duration: FILL_DURATION_MILLISECONDS })
          : offset,
      },
    ],
  }));
  return <Animated.View style={[styles.fill, { backgroundColor: colour }, position]} />;
}

export function CheckInButton(props: CheckInButtonProps): ReactElement {
  const { habit, progress, target = progress.goal.target, onPress, onLongPress } = props;
  const { goal, value, isMet } = progress;
  const styles = useStyles();
  const localization = useLocalization();
  const palette = useHabitPalette(habit.colour);
  // Holds an id, not a flag, since a list recycles the button for other habits.
  const [tappedHabitId, setTappedHabitId] = useState<string | null>(null);
  const isAnimated = tappedHabitId === habit.id;
  const increment = getTapIncrement(goal.goalType);

  function handlePress() {
    const reachesGoal = habit.mode === 'build' && !isMet && value + increment >= target;
    void (reachesGoal
      ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
    setTappedHabitId(habit.id);
    onPress();
  }

  const touchProps: TouchableProps = {
    'aria-label': describeCheckInAction(localization, habit, progress),
    accessibilityActions: [
      { name: 'longpress', label: localization.t('habit.checkIn.enterValue') },
    ],
    onAccessibilityAction: () => onLongPress(),
    onPress: handlePress,
    onLongPress: () => onLongPress(),
  };

  if (habit.mode === 'quit') {
    return (
      <Touchable {...touchProps} style={styles.slip}>
        <Text variant="label" tone="secondaryText" maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
          {localization.t('habit.checkIn.slipped')}
        </Text>
      </Touchable>
    );
  }

  const colours = isMet
    ? { backgroundColor: palette.solid, borderColor: palette.solid }
    : { backgroundColor: palette.tint, borderColor: palette.border };
  return (
    <Touchable {...touchProps} style={[styles.button, colours]}>
      {!isMet && goal.goalType !== 'once' && (
        <ProgressFill
          isAnimated={isAnimated}
          share={Math.min(value / target, 1)}
          colour={palette.progress}
        />
      )}
      {isMet && (
        <Animated.View entering={isAnimated ? CHECK_ANIMATION : undefined}>
          <Icon name="check-bold" size={24} colour={palette.onFill} />
        </Animated.View>
      )}
      {!isMet && goal.goalType === 'once' && <Icon name="check" size={24} colour={palette.text} />}
      {!isMet && goal.goalType !== 'once' && (
        <Text variant="title" maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
          +{increment}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SIZE },
  slip: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colours.subtleFill,
  },
}));
