import type { Localization } from '../../i18n/localization';
import type { WidgetText } from './widgetContract';

export function buildWidgetText({ t }: Localization): WidgetText {
  const name = '{name}';
  const value = '{value}';
  return {
    openApp: t('widgets.openApp'),
    noHabits: t('widgets.noHabits'),
    nothingDue: t('widgets.nothingDue'),
    habitUnavailable: t('widgets.habitUnavailable'),
    restDay: t('widgets.restDay'),
    skipped: t('habit.progress.skipped'),
    paused: t('habit.progress.paused'),
    onceToday: t('habit.progress.onceToday'),
    done: t('habit.progress.done'),
    onTrack: t('habit.progress.onTrack'),
    onTrackWith: t('habit.progress.onTrackWith', { value, limit: '{target}' }),
    slippedToday: t('habit.progress.slippedToday'),
    slipped: t('habit.checkIn.slipped'),
    undo: t('widgets.undo'),
    uncheckLabel: t('habit.checkIn.uncheck', { name }),
    undoLabel: t('widgets.undoCheckIn', { name }),
    shareLabel: t('widgets.shareLabel', { metCount: '{metCount}', dueCount: '{dueCount}' }),
    gridLabel: t('widgets.gridLabel', { value }),
  };
}

/** Replaces each `{key}` of `template` in one pass, so that no value is read as a template. */
export function fillTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, key: string) =>
    String(values[key] ?? placeholder),
  );
}
