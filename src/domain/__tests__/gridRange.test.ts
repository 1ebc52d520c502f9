import { TODAY } from '../../../test/support/builders';
import { toDayIndex } from '../calendar';
import { getCalendarYearRange, getPastYearRange } from '../gridRange';

const today = toDayIndex(TODAY);

it('spans the default grid over the 53 weeks that end with the current one', () => {
  const monday = toDayIndex('2026-01-12');
  expect(getPastYearRange(today, 1)).toEqual({
    originDay: monday,
    firstDay: monday,
    lastDay: today,
    columnCount: 53,
  });
});

it.each([
  [2027, 1, 53],
  [2012, 1, 54],
  [2028, 1, 53],
  [2028, 0, 54],
  [2016, 6, 54],
] as const)('gives %i with firstWeekday %i %i columns', (year, firstWeekday, expected) => {
  expect(getCalendarYearRange(year, firstWeekday).columnCount).toBe(expected);
});
