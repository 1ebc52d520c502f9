import { TODAY } from '../../../test/support/builders';
import { listWeekdays, toDayIndex } from '../../domain/calendar';
import { createLocalization } from '../localization';

function createFormatterFor(languageTag: string, uses24HourClock = true) {
  return createLocalization({ languageTags: [languageTag], uses24HourClock, firstWeekday: 1 });
}

it.each([
  ['en-GB', 'Thursday, 14 January 2027'],
  ['en-US', 'Thursday, January 14, 2027'],
  ['es-MX', 'Jueves, 14 de enero de 2027'],
  ['de-DE', 'Thursday, 14 January 2027'],
])('formats a day in %s as %s', (languageTag, expected) => {
  const { formatDay } = createFormatterFor(languageTag);
  expect(formatDay(toDayIndex(TODAY), 'longWithYear')).toBe(expected);
});

it.each([
  ['en', 'MTWTFSS'],
  ['es', 'LMXJVSD'],
])('formats weekday initials in %s as %s', (languageTag, expected) => {
  const { formatWeekday } = createFormatterFor(languageTag);
  const initials = listWeekdays(1).map((weekday) => formatWeekday(weekday, 'narrow'));
  expect(initials.join('')).toBe(expected);
});

it.each([
  [5, true, '00:05'],
  [5, false, '12:05 AM'],
  [19 * 60, false, '7:00 PM'],
])('formats minute %i with uses24HourClock %p as %s', (minuteOfDay, uses24HourClock, expected) => {
  expect(createFormatterFor('en', uses24HourClock).formatTime(minuteOfDay)).toBe(expected);
});

it.each([
  ['en', '99,999'],
  ['es', '99.999'],
  ['es-MX', '99,999'],
  ['es-419', '99,999'],
  ['es-ES-u-nu-arab', '99.999'],
])('groups digits in %s as %s', (languageTag, expected) => {
  expect(createFormatterFor(languageTag).formatNumber(99_999)).toBe(expected);
});

it('rounds a share to a whole percentage', () => {
  expect(createFormatterFor('en').formatPercent(2 / 3)).toBe('67%');
});
