import {
  buildLoopZip,
  buildZip,
  getProblem,
  LOOP_HEADER,
  parseHabit,
  parseHabits,
} from '../../__tests__/importFixtures';

const RUN = 'Run,YES_NO,,,1,1,#1976D2,,,,false';

function buildNumericZip({ unit = 'km', type = 'AT_LEAST', target, dayCount = 1 }, lines = []) {
  return buildLoopZip(
    `Run,NUMERICAL,,,1,${dayCount},#1976D2,${unit},${type},${target},false`,
    lines,
  );
}

test('habits with non-Latin names keep their history', async () => {
  const zip = buildZip({
    'Habits.csv': `${LOOP_HEADER}\n001,${RUN.replace('Run', 'Читать 📚')}\n002,${RUN.replace('Run', '跑步')}`,
    '002/Checkmarks.csv': 'Date,Value,Notes\n2027-01-12,YES_MANUAL,',
    '001/Checkmarks.csv': 'Date,Value,Notes\n2027-01-13,YES_MANUAL,"Раз\nдва"',
    'Checkmarks.csv': 'Date,Читать,跑步\nwrong',
  });
  expect(await parseHabits(zip)).toMatchObject([
    { name: 'Читать 📚', entries: { '2027-01-13': 1 }, notes: { '2027-01-13': 'Раз\nдва' } },
    { name: '跑步', entries: { '2027-01-12': 1 } },
  ]);
});

test('a day filled in by the schedule is not a check-in, and keeps its note', async () => {
  const habit = await parseHabit(buildLoopZip(RUN, ['2027-01-13,YES_AUTO,Rest']));
  expect([habit.entries, habit.notes]).toEqual([{}, { '2027-01-13': 'Rest' }]);
});

test('a skipped day keeps the streak', async () => {
  const zip = buildLoopZip(RUN, [
    '2027-01-13,YES_MANUAL,',
    '2027-01-12,SKIP,',
    '2027-01-11,YES_MANUAL,',
  ]);
  expect((await parseHabit(zip)).currentStreak).toBe(2);
});

test('before version 2.3.1 a value above 3 reveals a numeric habit', async () => {
  const zip = buildZip({
    'Habits.csv':
      'Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Run,,,1,1,#1976D2\n002,Read,,,1,1,#1976D2',
    '001 Run/Checkmarks.csv': '2027-01-13,2\n2027-01-12,-1',
    '002 Read/Checkmarks.csv': '2027-01-13,12000',
  });
  expect(await parseHabits(zip)).toMatchObject([
    { goalType: 'once', entries: { '2027-01-13': 1 } },
    { goalType: 'count', target: 1, entries: { '2027-01-13': 12 } },
  ]);
});

test('two habits of one name stay two habits', async () => {
  const [first, second] = await parseHabits(
    buildZip({ 'Habits.csv': `${LOOP_HEADER}\n001,${RUN}\n002,${RUN}` }),
  );
  expect(first.id).not.toBe(second.id);
});

test('a zip that was packed again inside a directory is read', async () => {
  const zip = buildZip({
    'Loop 2027/Habits.csv': `${LOOP_HEADER}\n001,${RUN}`,
    'Loop 2027/001 Run/Checkmarks.csv': '2027-01-13,2',
  });
  expect((await parseHabit(zip)).entries).toEqual({ '2027-01-13': 1 });
});

test('members that a spreadsheet saved again are read by their headers', async () => {
  const zip = buildZip({
    'Habits.csv': `${LOOP_HEADER}\n1,${RUN}`.replaceAll(',', ';'),
    '001 Run/Checkmarks.csv': 'Notes;Value;Date;Checked\nFast;YES_MANUAL;13.01.2027;yes',
  });
  expect(await parseHabit(zip)).toMatchObject({
    entries: { '2027-01-13': 1 },
    notes: { '2027-01-13': 'Fast' },
  });
});

test('an amount that is not a whole number of thousandths is refused', async () => {
  const zip = buildNumericZip({ target: 2 }, ['2027-01-13,"12,000",']);
  expect(await getProblem(zip)).toMatchObject({ type: 'invalidNumber', value: '12,000' });
});

test('a habit without Checkmarks.csv is reported', async () => {
  const { adjustments } = await parseHabit(
    buildZip({ 'Habits.csv': `${LOOP_HEADER}\n001,${RUN}` }),
  );
  expect(adjustments).toEqual([{ type: 'historyMissing' }]);
});

test('an archived habit keeps the streak that it ended on', async () => {
  const zip = buildLoopZip(RUN.replace('false', 'true'), [
    '2026-03-02,YES_MANUAL,',
    '2026-03-01,YES_MANUAL,',
  ]);
  expect(await parseHabit(zip)).toMatchObject({ archived: true, currentStreak: 2 });
});

test('an invalid value is named with its member and line', async () => {
  expect(await getProblem(buildLoopZip(RUN, ['2027-01-13,MAYBE,']))).toMatchObject({
    value: 'MAYBE',
    location: { member: '001/Checkmarks.csv', line: 2 },
  });
});

test.each([
  [7, 7, { scheduleType: 'daily', adjustments: [] }],
  [3, 7, { scheduleType: 'perWeek', perWeek: 3, adjustments: [] }],
  [1, 2, { scheduleType: 'perWeek', perWeek: 4, adjustments: [{ type: 'frequencyConverted' }] }],
  [1, 30, { perWeek: 1 }],
  [29, 30, { perWeek: 6 }],
])('%d times in %d days becomes %j', async (times, dayCount, expected) => {
  expect(await parseHabit(buildLoopZip(RUN.replace('1,1', `${times},${dayCount}`)))).toMatchObject(
    expected,
  );
});

test('a target over several days becomes the median number of active days a week', async () => {
  const dates = [
    '2026-12-21',
    '2026-12-28',
    '2026-12-29',
    '2027-01-04',
    '2027-01-05',
    '2027-01-06',
  ];
  const zip = buildNumericZip(
    { target: 20, dayCount: 7 },
    dates.map((date) => `${date},5000,`),
  );
  expect(await parseHabit(zip)).toMatchObject({ scheduleType: 'perWeek', perWeek: 2, target: 1 });
});

test('"at most" becomes a quit habit', async () => {
  expect(await parseHabit(buildNumericZip({ type: 'AT_MOST', target: 2.5 }))).toMatchObject({
    mode: 'quit',
    goalType: 'count',
    target: 3,
  });
});

test('a unit of minutes becomes a minutes goal', async () => {
  expect(await parseHabit(buildNumericZip({ unit: 'Minutes', target: 1200 }))).toMatchObject({
    goalType: 'minutes',
    target: 1200,
    unit: null,
  });
});

test('a target above 999 is scaled with its amounts', async () => {
  const zip = buildNumericZip({ unit: 'steps', target: 10000 }, ['2027-01-13,10432000,']);
  expect(await parseHabit(zip)).toMatchObject({
    target: 100,
    unit: '×100 steps',
    entries: { '2027-01-13': 104 },
    notes: { '2027-01-13': '10432 steps' },
  });
});

test('a target below 1 is scaled, so that its days stay met', async () => {
  const zip = buildNumericZip({ target: 0.3 }, ['2027-01-13,300,']);
  expect(await parseHabit(zip)).toMatchObject({ target: 3, unit: '×0.1 km', currentStreak: 1 });
});

test('a fractional amount is rounded down and appended to the note', async () => {
  expect(await parseHabit(buildNumericZip({ target: 2 }, ['2027-01-13,3500,Windy']))).toMatchObject(
    {
      entries: { '2027-01-13': 3 },
      notes: { '2027-01-13': 'Windy\n3.5 km' },
      adjustments: [{ type: 'amountsRounded', count: 1 }],
    },
  );
});

test('a title row above a header is skipped', async () => {
  const zip = buildZip({
    'Habits.csv': `My habits,,\n${LOOP_HEADER}\n001,${RUN}`,
    '001 Run/Checkmarks.csv': 'Run\nDate,Value,Notes\n2027-01-13,YES_MANUAL,',
  });
  expect((await parseHabit(zip)).entries).toEqual({ '2027-01-13': 1 });
});

test('a check-in above the header is not taken for a title', async () => {
  const zip = buildZip({
    'Habits.csv': `${LOOP_HEADER}\n001,${RUN}`,
    '001 Run/Checkmarks.csv': '2027-01-13,YES_MANUAL,\nDate,Value,Notes',
  });
  expect(await getProblem(zip)).toMatchObject({ type: 'invalidDate', value: 'Date' });
});

test('an empty Habits.csv is reported by name', async () => {
  expect(await getProblem(buildZip({ 'Habits.csv': '' }))).toEqual({
    type: 'emptyFile',
    location: { line: 1, member: 'Habits.csv' },
  });
});
