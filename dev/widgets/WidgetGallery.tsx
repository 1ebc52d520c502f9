import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClickActionProps } from 'react-native-android-widget';

import { widgetTapSchema } from '../../src/services/widgets/habitDayDisplay';
import type { WidgetUpdate } from '../../src/services/widgets/widgetBridge';
import { useContentWidth } from '../../src/shared/components/Screen';
import { useServices } from '../../src/store/AppContext';
import { useColourScheme } from '../../src/theme/ThemeProvider';
import { SPACING, SWATCHES } from '../../src/theme/tokens';
import { type PlacedWidget, renderWidget } from '../../src/widgets/renderWidget';
import { CHECK_IN_ACTION } from '../../src/widgets/widgetKinds';
import { WidgetTree } from './WidgetTree';

// The ids are negative, so that they never match a widget on a real Home Screen.
export const SMALL_WIDGET = { widgetName: 'HabitWidget', widgetId: -1 } as const;
export const MEDIUM_WIDGET = { widgetName: 'HabitListWidget', widgetId: -2 } as const;
const RING_WIDGET = { widgetName: 'RingWidget', widgetId: -3 } as const;

const MAX_MEDIUM_WIDTH = 358;
const ONE_ROW_HEIGHT = 76;

function listGalleryWidgets(mediumWidth: number): (PlacedWidget & { testId: string })[] {
  const side = Math.floor((mediumWidth - SPACING.md) / 2);
  return [
    { ...MEDIUM_WIDGET, testId: 'habit-list', width: mediumWidth, height: side },
    { ...SMALL_WIDGET, testId: 'habit', width: side, height: side },
    { ...RING_WIDGET, testId: 'ring', width: ONE_ROW_HEIGHT, height: ONE_ROW_HEIGHT },
    { ...SMALL_WIDGET, testId: 'habit-row', width: side, height: ONE_ROW_HEIGHT },
  ];
}

/** Draws the Android widgets from the real snapshot. Their buttons use the real check-in path. */
export function WidgetGallery({ update }: { update: WidgetUpdate }): ReactElement {
  const { widgets, reportError } = useServices();
  const scheme = useColourScheme();
  const mediumWidth = Math.min(useContentWidth(), MAX_MEDIUM_WIDTH);

  function handleClick({ clickAction, clickActionData }: ClickActionProps) {
    if (clickAction !== CHECK_IN_ACTION) return;
    widgets.checkIn(widgetTapSchema.parse(clickActionData)).catch(reportError);
  }

  return (
    <View testID="widget-gallery" style={styles.wallpaper}>
      {listGalleryWidgets(mediumWidth).map(({ testId, ...widget }) => (
        <View
          key={testId}
          testID={`widget-${testId}`}
          style={{ width: widget.width, height: widget.height }}
        >
          <WidgetTree element={renderWidget(widget, update)[scheme]} onClick={handleClick} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginHorizontal: -SPACING.lg,
    padding: SPACING.lg,
    backgroundColor: SWATCHES.slate,
  },
});
