import { partition, sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { Habit } from '../../../domain/records';
import { reorderHabits } from '../../../services/records/habitCommands';
import { useAppStore } from '../../../store/AppContext';

interface HabitOrder {
  activeHabits: Habit[];
  archivedHabits: Habit[];
  /** Moves an active habit, and returns whether the new order was saved. */
  moveHabit(fromIndex: number, toIndex: number): Promise<boolean>;
}

export function useHabitOrder(): HabitOrder {
  const summaries = useAppStore((state) => state.summaries);
  const runCommand = useAppStore((state) => state.runCommand);
  // Shown while the order is being saved, so that a dropped row does not jump back.
  const [pendingIds, setPendingIds] = useState<string[] | null>(null);

  const [archivedHabits, activeHabits] = useMemo(() => {
    const habits = summaries.map(({ habit }) => habit);
    const orderedHabits = pendingIds
      ? sortBy(habits, [({ id }) => pendingIds.indexOf(id)])
      : habits;
    return partition(orderedHabits, (habit) => habit.archived);
  }, [summaries, pendingIds]);

  async function moveHabit(fromIndex: number, toIndex: number) {
    const habitIds = [...activeHabits, ...archivedHabits].map(({ id }) => id);
    habitIds.splice(toIndex, 0, ...habitIds.splice(fromIndex, 1));
    setPendingIds(habitIds);
    const isSaved = await runCommand(reorderHabits(habitIds));
    setPendingIds((currentIds) => (currentIds === habitIds ? null : currentIds));
    return isSaved;
  }

  return { activeHabits, archivedHabits, moveHabit };
}
