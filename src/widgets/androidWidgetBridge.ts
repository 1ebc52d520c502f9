import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import { scheduleWidgetUpdate } from '../../modules/widget-alarm';
import type { CheckInInbox, WidgetBridge } from '../services/widgets/widgetBridge';
import { renderWidget } from './renderWidget';
import { WIDGET_NAMES } from './widgetKinds';

export function createAndroidWidgetBridge(inbox: CheckInInbox): WidgetBridge {
  return {
    inbox,
    async publish(update) {
      for (const widgetName of WIDGET_NAMES) {
        // `requestWidgetUpdate` resolves before it draws, so a headless task could end too early.
        for (const { widgetId } of await getWidgetInfo(widgetName)) {
          await requestWidgetUpdateById({
            widgetName,
            widgetId,
            renderWidget: ({ width, height }) =>
              renderWidget({ widgetName, widgetId, width, height }, update),
          });
        }
      }
      await scheduleWidgetUpdate(update.validMilliseconds);
    },
  };
}
