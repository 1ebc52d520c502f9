import type { Timeline } from './timeline';

/** Counted in periods: days, or weeks for a per-week habit. */
export interface Streaks {
  current: number;
  best: number;
}

export function computeStreaks({ requiredCounts, metCounts }: Timeline): Streaks {
  const dayCount = requiredCounts.length;
  let current = 0;
  let best = 0;
  for (let index = 0; index < dayCount; index++) {
    const requiredCount = requiredCounts[index];
    if (requiredCount === 0) continue;
    current = metCounts[index] === requiredCount ? current + 1 : 0;
    if (current > best) best = current;
  }
  return { current, best };
}
