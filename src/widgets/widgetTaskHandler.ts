import type { WidgetTaskHandler } from 'react-native-android-widget';

import { isRefreshDue } from '../domain/entitlement';
import type { EntitlementService } from '../services/billing/entitlementService';
import type { Clock } from '../services/core/platform';
import { widgetTapSchema } from '../services/widgets/habitDayDisplay';
import type { WidgetsService } from '../services/widgets/widgetsService';
import { CHECK_IN_ACTION } from './widgetKinds';

export interface WidgetTaskDependencies {
  widgets: WidgetsService;
  entitlement: Pick<EntitlementService, 'state' | 'refresh'>;
  clock: Clock;
  /** Loads the services, unless the app is already running. */
  start(): Promise<void>;
  /** Brings sync, reminders and widgets up to date with a change. */
  flushSideEffects(): Promise<void>;
}

/** Returns the handler of Android's widget events. It draws through the service's bridge. */
export function createWidgetTaskHandler(dependencies: WidgetTaskDependencies): WidgetTaskHandler {
  const { widgets, entitlement, clock } = dependencies;

  async function refreshStaleEntitlement() {
    const state = entitlement.state.getState();
    if (state.isEntitled && !isRefreshDue(state.entitlement, clock.getNow())) return;
    await entitlement.refresh();
  }

  return async ({ widgetAction, widgetInfo, clickAction, clickActionData }) => {
    await dependencies.start();
    if (widgetAction === 'WIDGET_DELETED') {
      await widgets.selectHabits(widgetInfo.widgetId, []);
      return;
    }
    await refreshStaleEntitlement();
    if (widgetAction === 'WIDGET_CLICK' && clickAction === CHECK_IN_ACTION) {
      await widgets.checkIn(widgetTapSchema.parse(clickActionData));
      await dependencies.flushSideEffects();
    } else {
      await widgets.refresh();
    }
  };
}
