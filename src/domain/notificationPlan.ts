import { minBy } from 'es-toolkit';

import { type DayIndex, type DayRange, DAYS_PER_WEEK, toDayIndex } from './calendar';
import { type DayProgress, getDayProgress } from './dayProgress';
import { getTrackedDay, toMinuteOfDay, toWallTime } from './localTime';
import type { Habit } from './records';
import {
  createFireTimeResolver,
  type FireTime,
  forecastRescue,
  needsReminder,
  type RescueForecast,
} from './reminderOccurrences';
import { RESCUE_MINUTE_OF_DAY } from './rescue';
import type { HabitSummary } from './summary';
import { evaluateHabit, type Timeline } from './timeline';

export interface NotifiedHabit {
  habit: Habit;
  progress: DayProgress;
  /** The smaller step, in a rescue notification; otherwise null. */
  rescueTarget: number | null;
}

export interface PlannedNotification extends FireTime {
  /** `planEnd` asks the user to open the app, so that later reminders get scheduled. */
  kind: 'reminder' | 'rescue' | 'planEnd';
  /** The tracked day, which precedes `wallTime.day` before "Day starts at". */
  day: DayIndex;
  /** In list order. Empty for `planEnd`. */
  habits: NotifiedHabit[];
}

export interface PlanOptions {
  summaries: readonly HabitSummary[];
  reminderTimesByHabitId: ReadonlyMap<string, readonly string[]>;
  /** The plan holds what fires after `startsAt` and before `endsAt`, in epoch milliseconds. */
  startsAt: number;
  endsAt: number | null;
  timeZone: string;
  dayStartHour: number;
  /** The platform's limit of pending notifications. */
  maxCount: number;
}

interface RemindedHabit {
  habit: Habit;
  minutesOfDay: number[];
  timeline: Timeline;
  rescue: RescueForecast | null;
}

type ResolveFireTime = ReturnType<typeof createFireTimeResolver>;

const PLAN_DAY_COUNT = 30;

function listRemindedHabits(options: PlanOptions, days: DayRange): RemindedHabit[] {
  return options.summaries.flatMap((summary) => {
    const { habit, history } = summary;
    const times = options.reminderTimesByHabitId.get(habit.id) ?? [];
    if (habit.archived || times.length === 0) return [];
    const timeline = evaluateHabit(habit, history, days.lastDay, days.firstDay);
    const rescue = forecastRescue(summary, timeline, days);
    return { habit, minutesOfDay: times.map(toMinuteOfDay), timeline, rescue };
  });
}

/** Returns the notifications of one tracked day, earliest first. */
function planDay(
  remindedHabits: RemindedHabit[],
  day: DayIndex,
  resolveFireTime: ResolveFireTime,
): PlannedNotification[] {
  const notificationsByKind = {
    reminder: new Map<number, PlannedNotification>(),
    rescue: new Map<number, PlannedNotification>(),
  };

  function addHabit(kind: 'reminder' | 'rescue', minuteOfDay: number, item: NotifiedHabit) {
    const { instant, wallTime } = resolveFireTime(day, minuteOfDay);
    const shared = notificationsByKind[kind].get(instant);
    if (shared === undefined) {
      notificationsByKind[kind].set(instant, { kind, instant, wallTime, day, habits: [item] });
    } else if (shared.habits.at(-1) !== item) {
      // The start of DST can move two times of one habit to the same instant.
      shared.habits.push(item);
    }
  }

  for (const { habit, minutesOfDay, timeline, rescue } of remindedHabits) {
    const progress = getDayProgress(timeline, day);
    if (!needsReminder(habit, progress)) continue;
    const hasRescue = rescue?.day === day;
    if (hasRescue) {
      const { rescueTarget } = rescue;
      addHabit('rescue', RESCUE_MINUTE_OF_DAY, { habit, progress, rescueTarget });
    }
    const item = { habit, progress, rescueTarget: null };
    for (const minuteOfDay of minutesOfDay) {
      const isReplacedByRescue = hasRescue && minuteOfDay === RESCUE_MINUTE_OF_DAY;
      if (!isReplacedByRescue) addHabit('reminder', minuteOfDay, item);
    }
  }
  return [...notificationsByKind.reminder.values(), ...notificationsByKind.rescue.values()].sort(
    (first, second) => first.instant - second.instant,
  );
}

/** Returns a `planEnd` for the first day after the earliest pause that lasts to `fromDay`. */
function planEndAfterPause(
  remindedHabits: RemindedHabit[],
  fromDay: DayIndex,
  resolveFireTime: ResolveFireTime,
): PlannedNotification | undefined {
  const candidates = remindedHabits.flatMap(({ habit, minutesOfDay }) =>
    habit.pauses.flatMap(({ endDate }): PlannedNotification[] => {
      if (endDate === null || toDayIndex(endDate) < fromDay) return [];
      const day = toDayIndex(endDate) + 1;
      const fireTime = resolveFireTime(day, Math.min(...minutesOfDay));
      return [{ kind: 'planEnd', ...fireTime, day, habits: [] }];
    }),
  );
  return minBy(candidates, (candidate) => candidate.instant);
}

/**
 * Returns the notifications of the next 30 days, nearest first and at most `maxCount`. A
 * `planEnd` takes the time of the first notification that does not fit.
 */
export function planNotifications(options: PlanOptions): PlannedNotification[] {
  const { startsAt, timeZone, dayStartHour, maxCount } = options;
  const endsAt = options.endsAt ?? Infinity;
  const firstDay = getTrackedDay(toWallTime(startsAt, timeZone), dayStartHour);
  const lastPlannedDay = firstDay + PLAN_DAY_COUNT - 1;
  // Every schedule has a due day in the week after the plan, unless the habit is paused.
  const lastDay = lastPlannedDay + DAYS_PER_WEEK;
  const remindedHabits = listRemindedHabits(options, { firstDay, lastDay });
  const resolveFireTime = createFireTimeResolver(timeZone, dayStartHour);

  const plan: PlannedNotification[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    for (const notification of planDay(remindedHabits, day, resolveFireTime)) {
      if (notification.instant <= startsAt) continue;
      if (notification.instant >= endsAt) return plan;
      if (day > lastPlannedDay || plan.length === maxCount - 1) {
        return [...plan, { ...notification, kind: 'planEnd', habits: [] }];
      }
      plan.push(notification);
    }
  }
  const planEnd = planEndAfterPause(remindedHabits, lastPlannedDay, resolveFireTime);
  return planEnd !== undefined && planEnd.instant < endsAt ? [...plan, planEnd] : plan;
}
