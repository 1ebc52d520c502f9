import { MONDAY, toDayIndex } from '../../../domain/calendar';
import { getCalendarYearRange } from '../../../domain/gridRange';
import { buildGridPaths, findDayAt } from '../gridPaths';

// 1 January 2027 is a Friday, so the first column starts in its fifth row.
const range = getCalendarYearRange(2027, MONDAY);

describe('findDayAt', () => {
  test('gives each half of a gap to the nearer square', () => {
    expect(findDayAt(range, 44, 220)).toBe(toDayIndex('2027-01-01'));
    expect(findDayAt(range, 46, 220)).toBe(toDayIndex('2027-01-08'));
  });

  test('finds no day in a cell before the year', () => {
    expect(findDayAt(range, 20, 20)).toBeNull();
  });

  test('finds no day below the last row', () => {
    expect(findDayAt(range, 70, 360)).toBeNull();
  });
});

describe('buildGridPaths', () => {
  const states = new Uint8Array(365);

  test('puts a dot in the middle of a rescued square', () => {
    const { markPath } = buildGridPaths(
      range,
      { states, rescuedDays: [toDayIndex('2027-01-04')] },
      {},
    );
    expect(markPath).toMatch(/^M70 14a6 6/);
  });

  test('marks only the notes inside the range', () => {
    const noteDays = [toDayIndex('2026-12-31'), toDayIndex('2027-01-04')];
    const { markPath } = buildGridPaths(range, { states, rescuedDays: [] }, { noteDays });
    expect(markPath.match(/M/g)).toHaveLength(1);
  });
});
