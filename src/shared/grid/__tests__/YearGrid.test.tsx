import { render, screen } from '@testing-library/react-native';

import { MONDAY, toDayIndex } from '../../../domain/calendar';
import { getPastYearRange } from '../../../domain/gridRange';
import { Square } from '../../../domain/squares';
import { YearGrid } from '../YearGrid';

test('a year with every square state and mark is at most 10 native views', () => {
  const range = getPastYearRange(toDayIndex('2027-01-14'), MONDAY);
  const states = Object.values(Square);
  const squares = {
    states: Uint8Array.from({ length: 365 }, (_, index) => states[index % states.length]),
    rescuedDays: [range.firstDay],
  };
  const marks = { outlinedDay: range.lastDay, noteDays: [range.firstDay + 1] };

  render(<YearGrid range={range} squares={squares} {...marks} colour="#22C55E" width={324} />);

  const nativeViews = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
  expect(nativeViews.length).toBeLessThanOrEqual(10);
});
