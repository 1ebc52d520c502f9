import fc from 'fast-check';

import { toDayIndex, toLocalDate } from '../calendar';
import { getTrackedDay, toInstant, toMinuteOfDay, toTimeText, toWallTime } from '../localTime';

function parseWallTime(text: string) {
  return { day: toDayIndex(text.slice(0, 10)), minuteOfDay: toMinuteOfDay(text.slice(11)) };
}

it.each([
  ['Pacific/Pago_Pago', '2027-01-13 23:00'],
  ['America/St_Johns', '2027-01-14 06:30'],
  ['Asia/Kathmandu', '2027-01-14 15:45'],
  ['Pacific/Chatham', '2027-01-14 23:45'],
  ['Pacific/Kiritimati', '2027-01-15 00:00'],
])('reads 10:00 UTC in %s as %s', (timeZone, expected) => {
  expect(toWallTime(Date.parse('2027-01-14T10:00Z'), timeZone)).toEqual(parseWallTime(expected));
});

describe('toInstant', () => {
  it.each([
    ['America/New_York', '2027-03-14 02:30', '2027-03-14T03:30-04:00'],
    ['America/Havana', '2027-03-14 00:00', '2027-03-14T01:00-04:00'],
    ['Australia/Lord_Howe', '2027-10-03 02:15', '2027-10-03T02:45+11:00'],
  ])('in %s moves the omitted time %s forward to %s', (timeZone, wallTime, expected) => {
    expect(toInstant(parseWallTime(wallTime), timeZone)).toBe(Date.parse(expected));
  });

  it.each([
    ['America/New_York', '2027-11-07 01:30', '2027-11-07T01:30-04:00'],
    ['Pacific/Auckland', '2027-04-04 02:30', '2027-04-04T02:30+13:00'],
  ])('in %s resolves the repeated time %s to %s', (timeZone, wallTime, expected) => {
    expect(toInstant(parseWallTime(wallTime), timeZone)).toBe(Date.parse(expected));
  });

  it('uses the new offset later on the day of a DST change', () => {
    expect(toInstant(parseWallTime('2027-11-07 09:00'), 'America/New_York')).toBe(
      Date.parse('2027-11-07T09:00-05:00'),
    );
  });

  it('inverts toWallTime in every zone', () => {
    const instants = fc
      .integer({ min: 0, max: 10 * 365 * 1440 })
      .map((minuteCount) => Date.parse('2020-01-01') + minuteCount * 60_000);
    const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const property = fc.property(instants, zones, (instant, timeZone) => {
      const wallTime = toWallTime(instant, timeZone);
      expect(toWallTime(toInstant(wallTime, timeZone), timeZone)).toEqual(wallTime);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

it.each([
  ['2028-03-01 00:00', 0, '2028-03-01'],
  ['2028-03-01 03:59', 4, '2028-02-29'],
  ['2028-03-01 04:00', 4, '2028-03-01'],
])('tracks %s with dayStartHour %i as %s', (wallTime, dayStartHour, expected) => {
  expect(toLocalDate(getTrackedDay(parseWallTime(wallTime), dayStartHour))).toBe(expected);
});

it('pads a time to HH:mm', () => {
  expect(toTimeText(7 * 60 + 5)).toBe('07:05');
});
