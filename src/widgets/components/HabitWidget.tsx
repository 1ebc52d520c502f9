import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { DAYS_PER_WEEK } from '../../domain/calendar';
import { Square } from '../../domain/squares';
import { describeHabitDay } from '../../services/widgets/habitDayDisplay';
import type { HabitDay } from '../../services/widgets/widgetContent';
import { GRID_WEEK_COUNT } from '../../services/widgets/widgetContract';
import { fillTemplate } from '../../services/widgets/widgetText';
import { SPACING } from '../../theme/tokens';
import { BUTTON_SLOP, WidgetButtons } from './WidgetButtons';
import { WidgetCard } from './WidgetCard';
import { drawGrid } from './widgetDrawings';
import { WidgetLabel } from './WidgetLabel';
import { createHabitLink, type WidgetSize, type WidgetTheme } from './widgetTheme';

const PADDING = 14;
const HEADER_HEIGHT = 48;
const HEADER_TOP = SPACING.sm;
const MIN_GRID_HEIGHT = 40;

interface HabitWidgetProps {
  habitDay: HabitDay;
  size: WidgetSize;
  theme: WidgetTheme;
}

/** One habit with its button and 5-week grid. Resized to one row, it leaves out the grid. */
export function HabitWidget({ habitDay, size, theme }: HabitWidgetProps): ReactElement {
  const { habit, squares } = habitDay;
  const { colours, text } = theme;
  const progressText = describeHabitDay(habitDay, text, false);
  // A quit habit's buttons leave no room for its unit.
  const visibleText = describeHabitDay(habitDay, text, habit.isQuit);
  const fullSquareCount = squares.filter((square) => square === Square.Level4).length;
  const gridLabel = fillTemplate(text.gridLabel, { value: fullSquareCount });

  const gridWidth = size.width - 2 * PADDING;
  const gridHeight = Math.min(
    size.height - HEADER_TOP - HEADER_HEIGHT - PADDING,
    (gridWidth * GRID_WEEK_COUNT) / DAYS_PER_WEEK,
  );
  const gridSize = { width: gridWidth, height: Math.floor(gridHeight) };
  const hasGrid = gridHeight >= MIN_GRID_HEIGHT;

  return (
    <WidgetCard
      theme={theme}
      {...createHabitLink(habit.id)}
      accessibilityLabel={`${habit.name}, ${progressText}. ${gridLabel}`}
      style={{
        justifyContent: 'center',
        paddingLeft: PADDING,
        paddingRight: PADDING - BUTTON_SLOP,
        paddingTop: hasGrid ? HEADER_TOP : 0,
        paddingBottom: hasGrid ? PADDING : 0,
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          height: HEADER_HEIGHT,
          flexDirection: 'row',
          alignItems: 'center',
        }}
      >
        <FlexWidget style={{ flex: 1, width: 0 }}>
          <WidgetLabel text={habit.name} size={14} colour={colours.text} isBold />
          <WidgetLabel text={visibleText} size={12} colour={colours.secondaryText} />
        </FlexWidget>
        <WidgetButtons habitDay={habitDay} size={habit.isQuit ? 30 : 36} theme={theme} />
      </FlexWidget>
      {hasGrid && (
        <SvgWidget
          svg={drawGrid(squares, gridSize, colours, habit.colours[theme.scheme])}
          style={gridSize}
        />
      )}
    </WidgetCard>
  );
}
