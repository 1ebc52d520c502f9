import { sortBy } from 'es-toolkit';

import type { Habit } from '../../domain/records';

/** The `value` cell of a skipped day. */
export const SKIPPED_CELL = 'skipped';

/**
 * Text that a spreadsheet would run as a formula. Leading apostrophes match too, so that removing
 * one on import always gives the original text.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/**
 * Returns the form in which two spellings of a habit's name are equal. Imported habits derive their
 * ids from it, so changing it would make a second import duplicate them.
 */
export function toNameKey(name: string): string {
  const spacedName = name.normalize('NFKC').replace(/[\s\p{Cc}]+/gu, ' ');
  return spacedName.toLowerCase().trim().replace(/\.$/, '');
}

/** Returns a function that numbers each name it has already returned: "Read", "Read (2)". */
export function createUniqueNamer(): (name: string) => string {
  const useCounts = new Map<string, number>();
  return function getUniqueName(name): string {
    const useCount = (useCounts.get(toNameKey(name)) ?? 0) + 1;
    useCounts.set(toNameKey(name), useCount);
    return useCount === 1 ? name : getUniqueName(`${name} (${useCount})`);
  };
}

/** Returns the `habit` cell of each habit that is not deleted, by habit id. */
export function getHabitLabels(habits: readonly Habit[]): Map<string, string> {
  const getUniqueName = createUniqueNamer();
  const liveHabits = habits.filter((habit) => habit.deletedAt === null);
  return new Map(
    sortBy(liveHabits, ['createdAt', 'id']).map((habit) => [habit.id, getUniqueName(habit.name)]),
  );
}
