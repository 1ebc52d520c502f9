import { TODAY } from '../../../test/support/builders';
import {
  fromJsDate,
  getWeekday,
  getWeekStartDay,
  listWeekdays,
  MAX_DATE,
  MIN_DATE,
  toDayIndex,
  toJsDate,
  toLocalDate,
} from '../calendar';

const today = toDayIndex(TODAY);

it.each([MIN_DATE, '1969-12-31', '2028-02-29', MAX_DATE])('converts %s both ways', (date) => {
  expect(toLocalDate(toDayIndex(date))).toBe(date);
  expect(fromJsDate(toJsDate(toDayIndex(date)))).toBe(toDayIndex(date));
});

it.each([
  ['2027-02-28', '2027-03-01'],
  ['2028-02-28', '2028-02-29'],
  ['2100-02-28', '2100-03-01'],
])('follows %s with %s', (date, expected) => {
  expect(toLocalDate(toDayIndex(date) + 1)).toBe(expected);
});

it('numbers weekdays from 0 for Sunday, before day 0 too', () => {
  expect([today, 0, -1].map(getWeekday)).toEqual([4, 1, 0]);
});

it.each([
  [1, '2027-01-11'],
  [0, '2027-01-10'],
  [6, '2027-01-09'],
] as const)('starts a week of firstWeekday %i on %s', (firstWeekday, expected) => {
  expect(toLocalDate(getWeekStartDay(today, firstWeekday))).toBe(expected);
});

it('lists weekdays from the first weekday', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
