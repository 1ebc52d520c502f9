import { minBy } from 'es-toolkit';
import * as z from 'zod/mini';

import { type DayIndex, toLocalDate, type Weekday } from '../../domain/calendar';
import { type GoalType, type HabitDraft, habitDraftSchema, LIMITS } from '../../domain/records';
import { SWATCHES } from '../../theme/tokens';

const DEFAULT_TARGETS: Record<GoalType, number> = { once: 1, count: 3, minutes: 10 };
const DEFAULT_WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5];
const DEFAULT_PER_WEEK = 3;

/** Ordered so that habits created in a row look clearly different. */
const SUGGESTED_COLOURS = (
  ['sky', 'violet', 'orange', 'green', 'pink', 'amber', 'teal', 'indigo', 'red', 'lime'] as const
).map((name) => SWATCHES[name]);

/** Clears the fields that the form keeps, but the chosen mode, goal or schedule does not use. */
export function normalizeDraft(draft: HabitDraft): HabitDraft {
  const hasUnit = draft.goalType === 'count' && draft.unit?.trim() !== '';
  return {
    ...draft,
    unit: hasUnit ? draft.unit : null,
    weekdays: draft.scheduleType === 'weekdays' ? [...draft.weekdays].sort() : [],
    rescueTarget: draft.mode === 'build' ? draft.rescueTarget : null,
  };
}

export const editorSchema = z.object({
  draft: z.pipe(z.transform(normalizeDraft), habitDraftSchema),
  // Sync can leave more than the limit, when two devices each added some.
  reminderTimes: z.array(z.string()).check(z.maxLength(LIMITS.reminderCount)),
  applyToPastDays: z.boolean(),
});

/** An empty target field is NaN, which `editorSchema` rejects. */
export type EditorValues = z.output<typeof editorSchema>;

/** Returns a new habit in the suggested colour that `usedColours` holds least often. */
export function createDefaultDraft(today: DayIndex, usedColours: readonly string[]): HabitDraft {
  const countUses = (colour: string) => usedColours.filter((used) => used === colour).length;
  return {
    name: '',
    mode: 'build',
    colour: minBy(SUGGESTED_COLOURS, countUses) ?? SWATCHES.sky,
    icon: null,
    unit: null,
    goalType: 'once',
    target: DEFAULT_TARGETS.once,
    scheduleType: 'daily',
    weekdays: [],
    perWeek: DEFAULT_PER_WEEK,
    rescueTarget: null,
    startDate: toLocalDate(today),
  };
}

export function createEditorValues(
  draft: HabitDraft,
  reminderTimes: readonly string[],
): EditorValues {
  const weekdays = draft.weekdays.length > 0 ? draft.weekdays : DEFAULT_WEEKDAYS;
  return {
    draft: { ...draft, weekdays },
    reminderTimes: [...reminderTimes],
    applyToPastDays: false,
  };
}

/** Returns the fields to set for `goalType`. Going back to the initial type restores its values. */
export function getGoalTypeFields(
  goalType: GoalType,
  initialDraft: HabitDraft,
): Pick<HabitDraft, 'goalType' | 'target' | 'rescueTarget'> {
  return goalType === initialDraft.goalType
    ? { goalType, target: initialDraft.target, rescueTarget: initialDraft.rescueTarget }
    : { goalType, target: DEFAULT_TARGETS[goalType], rescueTarget: null };
}
