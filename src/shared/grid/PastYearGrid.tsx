import { type ReactElement, useMemo } from 'react';

import type { Weekday } from '../../domain/calendar';
import { getPastYearRange } from '../../domain/gridRange';
import { computeSquares } from '../../domain/squares';
import type { Timeline } from '../../domain/timeline';
import { YearGrid } from './YearGrid';

interface PastYearGridProps {
  timeline: Timeline;
  firstWeekday: Weekday;
  width: number;
}

export function PastYearGrid({ timeline, firstWeekday, width }: PastYearGridProps): ReactElement {
  const grid = useMemo(() => {
    const range = getPastYearRange(timeline.today, firstWeekday);
    return { range, squares: computeSquares(timeline, range) };
  }, [timeline, firstWeekday]);
  return <YearGrid {...grid} colour={timeline.habit.colour} width={width} />;
}
