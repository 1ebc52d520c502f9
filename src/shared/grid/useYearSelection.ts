import { useMemo, useState } from 'react';

import type { DayIndex, Weekday } from '../../domain/calendar';
import type { GridRange } from '../../domain/gridRange';
import { getGridRangeOfYear, type GridYear, listGridYears } from '../../domain/historyRange';

interface YearSelectionOptions {
  firstHistoryDay: DayIndex;
  today: DayIndex;
  firstWeekday: Weekday;
  initialYear?: GridYear;
}

export interface YearSelection {
  /** The choices, latest first. */
  years: GridYear[];
  year: GridYear;
  range: GridRange;
  selectYear(year: GridYear): void;
}

/** Holds the year that a grid shows. A year that leaves the history falls back to the past year. */
export function useYearSelection(options: YearSelectionOptions): YearSelection {
  const { firstHistoryDay, today, firstWeekday, initialYear } = options;
  const [selectedYear, selectYear] = useState(initialYear);
  return useMemo(() => {
    const years = listGridYears(firstHistoryDay, today);
    const year = years.includes(selectedYear) ? selectedYear : undefined;
    return { years, year, range: getGridRangeOfYear(year, today, firstWeekday), selectYear };
  }, [firstHistoryDay, today, firstWeekday, selectedYear]);
}
