import type { ReactElement } from 'react';

import type { WidgetUpdate } from '../services/widgets/widgetBridge';
import { selectHabitDays } from '../services/widgets/widgetContent';
import type { Themed } from '../services/widgets/widgetContract';
import type { ColourScheme } from '../theme/tokens';
import { HabitListWidget } from './components/HabitListWidget';
import { HabitWidget } from './components/HabitWidget';
import { MessageWidget } from './components/MessageWidget';
import { RingWidget } from './components/RingWidget';
import type { WidgetSize } from './components/widgetTheme';
import { MAX_LIST_HABIT_COUNT, type WidgetName } from './widgetKinds';

/** The launcher reports a size of 0 until it has laid out a new widget. */
const MIN_SIDE = 40;

export interface PlacedWidget extends WidgetSize {
  widgetName: WidgetName;
  widgetId: number;
}

function renderScheme(widget: PlacedWidget, update: WidgetUpdate, scheme: ColourScheme) {
  const { snapshot, content, selections } = update;
  const props = {
    size: { width: Math.max(widget.width, MIN_SIDE), height: Math.max(widget.height, MIN_SIDE) },
    theme: { scheme, colours: snapshot.colours[scheme], text: snapshot.text },
  };
  if (content === null) return <MessageWidget message="openApp" {...props} />;
  if (content.habitDays.length === 0) return <MessageWidget message="noHabits" {...props} />;
  if (widget.widgetName === 'RingWidget') return <RingWidget share={content.share} {...props} />;

  const habitIds = selections[widget.widgetId] ?? [];
  const selection = selectHabitDays(content, habitIds, MAX_LIST_HABIT_COUNT);
  if (typeof selection === 'string') return <MessageWidget message={selection} {...props} />;
  if (widget.widgetName === 'HabitWidget')
    return <HabitWidget habitDay={selection[0]} {...props} />;
  return <HabitListWidget habitDays={selection} {...props} />;
}

/** Returns both themes of one Android widget. The launcher shows the one that the system uses. */
export function renderWidget(widget: PlacedWidget, update: WidgetUpdate): Themed<ReactElement> {
  return {
    light: renderScheme(widget, update, 'light'),
    dark: renderScheme(widget, update, 'dark'),
  };
}
