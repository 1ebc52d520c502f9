import { buildEntry, buildHabit, buildSummary, TODAY } from '../../../test/support/builders';
import { toDayIndex } from '../calendar';
import { getFirstHistoryDay, listGridYears } from '../historyRange';

const today = toDayIndex(TODAY);
const read = buildHabit({ goalType: 'minutes', target: 30, startDate: '2027-01-04' });

describe('getFirstHistoryDay', () => {
  test('reaches back to a backfilled day but not to a cleared one', () => {
    const entries = [buildEntry(read, '2026-05-01', { value: 0 }), buildEntry(read, '2026-06-01')];
    expect(getFirstHistoryDay(buildSummary(read, entries).timeline)).toBe(toDayIndex('2026-06-01'));
  });

  test('reaches back to a note', () => {
    expect(getFirstHistoryDay(buildSummary(read).timeline, [today - 99])).toBe(today - 99);
  });

  test('is today when the start date lies ahead', () => {
    const { timeline } = buildSummary({ ...read, startDate: '2027-02-01' });
    expect(getFirstHistoryDay(timeline)).toBe(today);
  });
});

test('listGridYears lists the past year and then each calendar year, latest first', () => {
  expect(listGridYears(toDayIndex('2025-12-31'), today)).toEqual([undefined, 2027, 2026, 2025]);
});
