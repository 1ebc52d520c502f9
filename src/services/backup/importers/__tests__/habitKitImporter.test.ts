import { range } from 'es-toolkit';

import { getProblem, parseFile, parseHabit, parseHabits } from '../../__tests__/importFixtures';

const habit = {
  id: 'a',
  name: 'Run',
  color: 'emerald',
  orderIndex: 0,
  createdAt: '2025-06-01T10:00:00.000Z',
};

function buildFile(fields) {
  return {
    formatVersion: 2,
    habits: [habit],
    completions: [],
    intervals: [],
    reminders: [],
    ...fields,
  };
}

function buildCompletion(fields) {
  return {
    habitId: 'a',
    date: '2025-06-15T22:00:00Z',
    timezoneOffsetInMinutes: 120,
    amountOfCompletions: 1,
    ...fields,
  };
}

function buildInterval(fields) {
  return {
    habitId: 'a',
    startDate: habit.createdAt,
    endDate: null,
    type: 'day',
    requiredNumberOfCompletionsPerDay: 1,
    ...fields,
  };
}

test('a habit keeps its colour and starts when it was created', async () => {
  expect(await parseHabit(buildFile())).toMatchObject({
    colour: '#10B981',
    startDate: '2025-06-01',
  });
});

test('habits follow orderIndex', async () => {
  const habits = [
    { ...habit, orderIndex: 5 },
    { ...habit, id: 'b', name: 'Read' },
  ];
  expect((await parseHabits(buildFile({ habits }))).map(({ name }) => name)).toEqual([
    'Read',
    'Run',
  ]);
});

test("a completion's day comes from its own offset, not the device's zone", async () => {
  const file = buildFile({ completions: [buildCompletion()] });
  expect((await parseHabit(file, { timeZone: 'America/Denver' })).entries).toEqual({
    '2025-06-16': 1,
  });
});

test('an amount of 0 is not done, and keeps its note', async () => {
  const { entries, notes } = await parseHabit(
    buildFile({ completions: [buildCompletion({ amountOfCompletions: 0, note: 'Rain' })] }),
  );
  expect([entries, notes]).toEqual([{}, { '2025-06-16': 'Rain' }]);
});

test('two completions of one day keep the larger amount', async () => {
  const completions = [3, 0].map((amountOfCompletions) => buildCompletion({ amountOfCompletions }));
  expect((await parseHabit(buildFile({ completions }))).entries).toEqual({ '2025-06-16': 3 });
});

test('an inverse habit is a quit habit from its inverseStartDate', async () => {
  const habits = [{ ...habit, isInverse: true, inverseStartDate: '2025-02-28T22:00:00Z' }];
  expect(await parseHabit(buildFile({ habits, completions: [buildCompletion()] }))).toMatchObject({
    mode: 'quit',
    goalType: 'once',
    startDate: '2025-03-01',
  });
});

test('past intervals become the goal history', async () => {
  const changedAt = '2025-07-01T10:00:00Z';
  const intervals = [
    buildInterval({ startDate: changedAt, requiredNumberOfCompletionsPerDay: 8 }),
    buildInterval({ endDate: changedAt, requiredNumberOfCompletionsPerDay: 6 }),
  ];
  expect(await parseHabit(buildFile({ intervals }))).toMatchObject({
    goalType: 'count',
    target: 8,
    goalHistory: [{ endDate: '2025-06-30', target: 6 }],
  });
});

test.each([
  ['week', 3, 3],
  ['month', 8, 2],
])('a goal per %s of %d becomes %d a week', async (type, requiredNumberOfCompletions, perWeek) => {
  const intervals = [buildInterval({ type, requiredNumberOfCompletions })];
  expect(await parseHabit(buildFile({ intervals }))).toMatchObject({
    scheduleType: 'perWeek',
    perWeek,
  });
});

test('a change between a daily and a weekly goal is reported', async () => {
  const changedAt = '2025-07-01T10:00:00Z';
  const intervals = [
    buildInterval({ endDate: changedAt }),
    buildInterval({ startDate: changedAt, type: 'week', requiredNumberOfCompletions: 3 }),
  ];
  expect((await parseHabit(buildFile({ intervals }))).adjustments).toEqual([
    { type: 'pastScheduleReplaced' },
  ]);
});

test("a daily interval without a per-day count takes the period's count as its target", async () => {
  const intervals = [
    buildInterval({ requiredNumberOfCompletions: 8, requiredNumberOfCompletionsPerDay: null }),
  ];
  expect((await parseHabit(buildFile({ intervals }))).target).toBe(8);
});

test('a lone surrogate in a name is replaced', async () => {
  const habits = [{ ...habit, name: 'Run \uD83C' }];
  expect((await parseHabit(buildFile({ habits }))).name).toBe('Run \uFFFD');
});

test('the first five reminders are kept, and the rest reported', async () => {
  const file = buildFile({
    reminders: range(6).map((hour) => ({ habitId: 'a', hour, minute: 5 })),
  });
  expect((await parseFile(file)).records.reminders.at(-1).time).toBe('04:05');
  expect((await parseHabit(file)).adjustments).toContainEqual({
    type: 'remindersOmitted',
    count: 1,
  });
});

test('a completion of an unknown habit is reported', async () => {
  const { adjustments } = await parseFile(
    buildFile({ completions: [buildCompletion({ habitId: 'gone' })] }),
  );
  expect(adjustments).toEqual([{ type: 'orphansOmitted', count: 1 }]);
});

test('an invalid completion is named with its field', async () => {
  expect(
    await getProblem(buildFile({ completions: [buildCompletion({ date: 'June' })] })),
  ).toMatchObject({
    location: { list: 'completions', number: 1 },
    field: 'date',
  });
});
