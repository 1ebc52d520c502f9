import type { DayIndex, DayRange } from './calendar';
import { isPerWeek } from './goals';
import { getLevel, Square, type Squares } from './squares';
import { DayFlag, isDueDay, type Timeline } from './timeline';

/** For each day of a range, how many habits were due and how many of those were met. */
export interface OverviewCounts {
  dueCounts: Uint32Array;
  metCounts: Uint32Array;
}

export interface DayShare {
  dueCount: number;
  metCount: number;
}

export function countOverview(timelines: readonly Timeline[], range: DayRange): OverviewCounts {
  const dueCounts = new Uint32Array(range.lastDay - range.firstDay + 1);
  const metCounts = new Uint32Array(dueCounts.length);
  for (const { habit, firstDay, startDay, today, dayFlags } of timelines) {
    const countsOnlyWhenMet = isPerWeek(habit);
    const lastDay = Math.min(range.lastDay, today);
    for (let day = Math.max(range.firstDay, firstDay, startDay); day <= lastDay; day++) {
      const flags = dayFlags[day - firstDay] ?? 0;
      const isMet = (flags & DayFlag.Met) !== 0;
      if (!isDueDay(flags) || (countsOnlyWhenMet && !isMet)) continue;
      const index = day - range.firstDay;
      dueCounts[index] = (dueCounts[index] ?? 0) + 1;
      if (isMet) metCounts[index] = (metCounts[index] ?? 0) + 1;
    }
  }
  return { dueCounts, metCounts };
}

/** Returns the share that the Today ring and the Lock Screen ring show for `day`. */
export function getDayShare(timelines: readonly Timeline[], day: DayIndex): DayShare {
  const { dueCounts, metCounts } = countOverview(timelines, { firstDay: day, lastDay: day });
  return { dueCount: dueCounts[0] ?? 0, metCount: metCounts[0] ?? 0 };
}

export function computeOverviewSquares(
  { dueCounts, metCounts }: OverviewCounts,
  range: DayRange,
  today: DayIndex,
): Squares {
  const states = Uint8Array.from(dueCounts, (dueCount, index) => {
    const metCount = metCounts[index] ?? 0;
    if (metCount > 0) return getLevel(metCount, dueCount);
    return dueCount > 0 && range.firstDay + index < today ? Square.Missed : Square.Empty;
  });
  return { states, rescuedDays: [] };
}
