import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE as MINUTE } from '../calendar';
import {
  createTimer,
  getElapsedMilliseconds,
  getSuggestedMinutes,
  pauseTimer,
  resumeTimer,
} from '../timer';

const START = Date.parse('2027-01-14T09:00Z');
const timer = createTimer('habit', 0, START);

test('time spent paused is not counted', () => {
  const resumed = resumeTimer(pauseTimer(timer, START + 5 * MINUTE), START + 60 * MINUTE);

  expect(getElapsedMilliseconds(resumed, START + 62 * MINUTE)).toBe(7 * MINUTE);
});

test('resuming a running timer keeps its time', () => {
  const resumed = resumeTimer(timer, START + 5 * MINUTE);

  expect(getElapsedMilliseconds(resumed, START + 6 * MINUTE)).toBe(6 * MINUTE);
});

test('a clock set before the start gives zero, not a negative time', () => {
  expect(getElapsedMilliseconds(timer, START - MINUTE)).toBe(0);
});

test.each([
  [5_000, 1],
  [12 * MINUTE + 29_000, 12],
  [12 * MINUTE + 30_000, 13],
  [MILLISECONDS_PER_DAY - 1, 1440],
  [MILLISECONDS_PER_DAY, null],
  [400 * MILLISECONDS_PER_DAY, null],
])('after %d ms the suggested minutes are %p', (elapsedMilliseconds, expected) => {
  expect(getSuggestedMinutes(timer, START + elapsedMilliseconds)).toBe(expected);
});
