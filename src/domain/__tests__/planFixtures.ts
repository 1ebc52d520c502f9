import { toLocalDate } from '../calendar';
import { toTimeText } from '../localTime';
import { planNotifications, type PlannedNotification, type PlanOptions } from '../notificationPlan';
import type { HabitSummary } from '../summary';

/** Plans from Thursday 2027-01-14, 08:00 UTC, with `times` as the reminders of every habit. */
export function createPlan(
  summaries: HabitSummary[],
  times: string[],
  overrides: Partial<PlanOptions> = {},
) {
  return planNotifications({
    summaries,
    reminderTimesByHabitId: new Map(summaries.map(({ habit }) => [habit.id, times])),
    startsAt: Date.parse('2027-01-14T08:00Z'),
    endsAt: null,
    timeZone: 'UTC',
    dayStartHour: 0,
    maxCount: 64,
    ...overrides,
  });
}

export function listWallTimes(plan: PlannedNotification[]) {
  return plan.map(
    ({ wallTime }) => `${toLocalDate(wallTime.day)} ${toTimeText(wallTime.minuteOfDay)}`,
  );
}
