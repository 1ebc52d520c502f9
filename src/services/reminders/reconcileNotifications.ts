import { isEqual } from 'es-toolkit';

import type { LocalNotification, Notifier } from './notifier';

interface ReconcileOptions {
  /** Epoch milliseconds. An item of the plan that is not later stays only if it still is pending. */
  now: number;
  /** Schedules unchanged notifications again too. */
  reschedulesAll: boolean;
}

/** Makes the pending notifications equal `plan`, touching only those that differ. */
export async function reconcileNotifications(
  notifier: Notifier,
  plan: readonly LocalNotification[],
  { now, reschedulesAll }: ReconcileOptions,
): Promise<void> {
  const scheduledById = await notifier.listScheduled();
  const isScheduled = (item: LocalNotification) => isEqual(scheduledById.get(item.id), item);
  const keptIds = new Set(
    plan.filter((item) => item.instant > now || isScheduled(item)).map((item) => item.id),
  );

  // Cancelling comes first, so that the platform's limit is never exceeded.
  for (const id of scheduledById.keys()) {
    if (!keptIds.has(id)) await notifier.cancel(id);
  }
  for (const item of plan) {
    if (item.instant > now && (reschedulesAll || !isScheduled(item))) await notifier.schedule(item);
  }
}
