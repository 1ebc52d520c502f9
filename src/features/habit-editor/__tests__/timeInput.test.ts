import { createTimeInput, parseTime, stepHour, stepMinute } from '../timeInput';

test.each(['00:00', '00:30', '11:59', '12:00', '23:05'])(
  '%s round-trips on both clocks',
  (time) => {
    expect(parseTime(createTimeInput(time, true))).toBe(time);
    expect(parseTime(createTimeInput(time, false))).toBe(time);
  },
);

test.each([
  ['25', '00', null],
  ['13', '00', 'pm'],
  ['0', '00', 'am'],
  ['', '00', null],
  ['7', '60', null],
  ['7', '.5', null],
] as const)('hour "%s", minute "%s" and period %s is invalid', (hourText, minuteText, period) => {
  expect(parseTime({ hourText, minuteText, period })).toBeNull();
});

test.each([
  ['11:30', 1, '12:30'],
  ['23:30', 1, '00:30'],
  ['00:30', -1, '23:30'],
] as const)('stepping the hour of %s by %i gives %s', (time, direction, expectedTime) => {
  expect(parseTime(stepHour(createTimeInput(time, false), direction))).toBe(expectedTime);
});

test.each([
  ['09:55', 1, '09:00'],
  ['09:00', -1, '09:55'],
  ['09:07', 1, '09:10'],
  ['09:07', -1, '09:05'],
] as const)('stepping the minute of %s by %i gives %s', (time, direction, expectedTime) => {
  expect(parseTime(stepMinute(createTimeInput(time, true), direction))).toBe(expectedTime);
});
