import { DayFlag, type Timeline } from './timeline';

/** Counted in periods: days, or weeks for a per-week habit. */
export interface Streaks {
  current: number;
  best: number;
}

export function computeStreaks({ dayFlags }: Pick<Timeline, 'dayFlags'>): Streaks {
  const { PeriodMet, PeriodMissed } = DayFlag;
  const dayCount = dayFlags.length;
  let current = 0;
  let best = 0;
  for (let index = 0; index < dayCount; index++) {
    const flags = dayFlags[index] ?? 0;
    if (flags & PeriodMet) {
      current++;
    } else if (flags & PeriodMissed) {
      if (current > best) best = current;
      current = 0;
    }
  }
  return { current, best: Math.max(best, current) };
}
