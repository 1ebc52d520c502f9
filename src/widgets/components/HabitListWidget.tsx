import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { describeHabitDay } from '../../services/widgets/habitDayDisplay';
import type { HabitDay } from '../../services/widgets/widgetContent';
import { SPACING } from '../../theme/tokens';
import { MAX_LIST_HABIT_COUNT } from '../widgetKinds';
import { BUTTON_SLOP, WidgetButtons } from './WidgetButtons';
import { WidgetCard } from './WidgetCard';
import { WidgetIcon, WidgetLabel } from './WidgetLabel';
import { createHabitLink, getSnapshotIcon, type WidgetSize, type WidgetTheme } from './widgetTheme';

const VERTICAL_PADDING = SPACING.sm;
const MAX_ROW_HEIGHT = 56;
const MAX_BUTTON_SIZE = 40;

interface HabitRowProps {
  habitDay: HabitDay;
  height: number;
  theme: WidgetTheme;
}

function HabitRow({ habitDay, height, theme }: HabitRowProps) {
  const { habit } = habitDay;
  const { colours, text, scheme } = theme;
  return (
    <FlexWidget style={{ width: 'match_parent', height, flexDirection: 'row' }}>
      <FlexWidget
        {...createHabitLink(habit.id)}
        accessibilityLabel={`${habit.name}, ${describeHabitDay(habitDay, text, false)}`}
        style={{
          flex: 1,
          width: 0,
          height,
          flexDirection: 'row',
          alignItems: 'center',
          paddingRight: SPACING.xs,
        }}
      >
        <WidgetIcon name={getSnapshotIcon(habit)} size={20} colour={habit.colours[scheme].base} />
        <FlexWidget style={{ flex: 1, width: 0, marginHorizontal: SPACING.sm }}>
          <WidgetLabel text={habit.name} size={14} colour={colours.text} isBold />
        </FlexWidget>
        <WidgetLabel
          text={describeHabitDay(habitDay, text, true)}
          size={13}
          colour={colours.secondaryText}
        />
      </FlexWidget>
      <WidgetButtons
        habitDay={habitDay}
        size={Math.min(height - 6, MAX_BUTTON_SIZE)}
        theme={theme}
      />
    </FlexWidget>
  );
}

interface HabitListWidgetProps {
  habitDays: readonly HabitDay[];
  size: WidgetSize;
  theme: WidgetTheme;
}

export function HabitListWidget({ habitDays, size, theme }: HabitListWidgetProps): ReactElement {
  const rowHeight = Math.min(
    Math.floor((size.height - 2 * VERTICAL_PADDING) / MAX_LIST_HABIT_COUNT),
    MAX_ROW_HEIGHT,
  );
  return (
    <WidgetCard
      theme={theme}
      accessibilityLabel={theme.text.openApp}
      style={{
        paddingVertical: VERTICAL_PADDING,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.lg - BUTTON_SLOP,
      }}
    >
      {habitDays.map((habitDay) => (
        <HabitRow key={habitDay.habit.id} habitDay={habitDay} height={rowHeight} theme={theme} />
      ))}
    </WidgetCard>
  );
}
