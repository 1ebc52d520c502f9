import { sumBy } from 'es-toolkit';

/** Returns how many records of `lists` have a `habitId` that is not a key of `habitsById`. */
export function countOrphans(
  lists: readonly { habitId: string }[][],
  habitsById: ReadonlyMap<string, unknown>,
): number {
  return sumBy(lists, (list) => sumBy(list, ({ habitId }) => (habitsById.has(habitId) ? 0 : 1)));
}
