import { createUiYielder } from '../yieldToUi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [29, 0],
  [30, 1],
])('after %i ms of work waits for %i timers', (elapsedMilliseconds, expected) => {
  const yieldToUi = createUiYielder();
  jest.advanceTimersByTime(elapsedMilliseconds);
  void yieldToUi();
  expect(jest.getTimerCount()).toBe(expected);
});
