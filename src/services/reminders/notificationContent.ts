import { memoize } from 'es-toolkit';

import { toLocalDate } from '../../domain/calendar';
import { getTapIncrement } from '../../domain/goals';
import { toTimeText } from '../../domain/localTime';
import type { NotifiedHabit, PlannedNotification } from '../../domain/notificationPlan';
import { describeAmount, describeDayProgress } from '../../i18n/habitText';
import type { Localization } from '../../i18n/localization';
import type { LocalNotification, NotifierLabels } from './notifier';

type NotificationText = Pick<LocalNotification, 'title' | 'body'>;

const MAX_LISTED_NAME_COUNT = 5;

export function createNotifierLabels({ t }: Localization): NotifierLabels {
  return {
    channelName: t('reminders.notification.channel'),
    checkInTitles: {
      once: t('habit.progress.done'),
      count: `+${getTapIncrement('count')}`,
      minutes: `+${getTapIncrement('minutes')} ${t('habit.minutesUnit')}`,
    },
  };
}

function describeNames({ t }: Localization, habits: NotifiedHabit[]): string {
  const names = habits
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ habit }) => habit.name)
    .join(', ');
  const count = habits.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('reminders.notification.namesAndMore', { names, count }) : names;
}

function describeHabit(localization: Localization, item: NotifiedHabit): string {
  const { t } = localization;
  const { habit, progress, rescueTarget } = item;
  const { goalType, target } = progress.goal;
  if (habit.mode === 'quit') return t('reminders.notification.quit');
  if (goalType === 'once') {
    return t(`reminders.notification.${rescueTarget === null ? 'once' : 'rescueOnce'}`);
  }
  if (rescueTarget === null && progress.value > 0) {
    const progressText = describeDayProgress(localization, habit, progress, true);
    return t('reminders.notification.progress', { progress: progressText });
  }
  const amount = describeAmount(localization, habit, goalType, rescueTarget ?? target);
  return t(`reminders.notification.${rescueTarget === null ? 'goal' : 'rescue'}`, { amount });
}

function describeNotification(
  localization: Localization,
  { kind, habits }: PlannedNotification,
  hidesNames: boolean,
): NotificationText {
  const { t } = localization;
  const [firstItem] = habits;
  if (firstItem === undefined) {
    return {
      title: t('reminders.notification.planEndTitle'),
      body: t('reminders.notification.planEndBody'),
    };
  }
  if (habits.length === 1 && !hidesNames) {
    return { title: firstItem.habit.name, body: describeHabit(localization, firstItem) };
  }
  const titleKey = kind === 'rescue' ? 'rescueTitle' : 'sharedTitle';
  return {
    title: t(`reminders.notification.${titleKey}`, { count: habits.length }),
    body: hidesNames ? t('reminders.notification.hiddenBody') : describeNames(localization, habits),
  };
}

/** Returns a key that is equal for two notifications of one plan only if their text is. */
function getTextKey({ kind, habits }: PlannedNotification): string {
  const habitKeys = habits.map(
    ({ habit, progress: { goal, value } }) =>
      `${habit.id}:${goal.goalType}:${value}/${goal.target}`,
  );
  return `${kind} ${habitKeys.join()}`;
}

/** Translates `plan`. With `hidesNames` no item tells anything about a habit or has an action. */
export function createLocalNotifications(
  localization: Localization,
  plan: readonly PlannedNotification[],
  hidesNames: boolean,
): LocalNotification[] {
  // Most texts repeat every day, and translating takes longer than planning.
  const getText = memoize(
    (planned: PlannedNotification) => describeNotification(localization, planned, hidesNames),
    { getCacheKey: getTextKey },
  );

  return plan.map((planned) => {
    const { kind, instant, wallTime, day, habits } = planned;
    // A rescue is accepted on Today, so only a single habit's reminder leads to that habit.
    const item = kind === 'reminder' && habits.length === 1 ? habits[0] : undefined;
    const hasCheckIn = item?.habit.mode === 'build' && !hidesNames;
    return {
      id: `${toLocalDate(wallTime.day)}T${toTimeText(wallTime.minuteOfDay)}_${kind}`,
      instant,
      wallTime,
      ...getText(planned),
      habitId: item?.habit.id ?? null,
      checkIn: hasCheckIn ? { day, goalType: item.progress.goal.goalType } : null,
    };
  });
}
