import { listDates } from '../../../../../test/support/builders';
import { getProblem, parseFile, parseHabit, parseHabits } from '../../__tests__/importFixtures';

const TABLE = 'date,habit,value,note\n2027-01-12,Café,2,"One, two"\n2027-01-13,Café,1,\n';

test('a table becomes a habit with entries and notes, starting on its first day', async () => {
  expect(await parseHabit(TABLE)).toMatchObject({
    name: 'Café',
    startDate: '2027-01-12',
    entries: { '2027-01-12': 2, '2027-01-13': 1 },
    notes: { '2027-01-12': 'One, two' },
  });
});

test.each([
  ['a byte order mark', `\uFEFF${TABLE}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${TABLE}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${TABLE}`, 'utf16le').swap16()],
  ['CRLF', TABLE.replaceAll('\n', '\r\n')],
  ['mixed line ends', TABLE.replace('\n', '\r\n')],
  ['semicolons', TABLE.replace(/,(?! )/g, ';')],
  ['tabs', TABLE.replace(/,(?! )/g, '\t')],
  ['spaces after the delimiter', TABLE.replace(/,(?! )/g, ', ')],
  ['header case and spaces', TABLE.replace('date,habit', ' DATE ,Habit Name')],
  ['a Spanish header', TABLE.replace('date,habit,value,note', 'Fecha,Hábito,Valor,Nota')],
  ['empty rows', TABLE.replaceAll('\n', '\n,,,\n  \n')],
  ['unchecked checkboxes in unused rows', `${TABLE},,FALSE,\n,,FALSE,\n`],
  ['a title above the header', `My habits; 2027\n\n${TABLE}`],
  ['a name in another case', TABLE.replace('13,Café', '13,CAFÉ')],
  ['a period after a name', TABLE.replace('13,Café', '13,Café.')],
  ['a NUL after a name', TABLE.replace('13,Café', '13,Café\0')],
  ['a decomposed accent', TABLE.replace('Café', 'Café'.normalize('NFD'))],
])('a table with %s gives the same records', async (_, content) => {
  expect((await parseFile(content)).records).toEqual((await parseFile(TABLE)).records);
});

test('a long table with quoted line breaks loses no row between chunks', async () => {
  const dates = listDates('2017-01-01', '2026-12-31');
  const rows = dates.map((date) => `${date},Run,1,"é ""${date}""\nsecond, line"`);
  const { notes } = await parseHabit(['date,habit,value,note', ...rows].join('\r\n'));
  expect(Object.values(notes)).toEqual(dates.map((date) => `é "${date}"\nsecond, line`));
});

test('without a value column each row is a check-in', async () => {
  expect(await parseHabit('habit,date\nRun,2027-01-13')).toMatchObject({
    goalType: 'once',
    entries: { '2027-01-13': 1 },
  });
});

test('a value above 1 makes a count with target 1', async () => {
  expect(await parseHabit(TABLE)).toMatchObject({
    goalType: 'count',
    target: 1,
    adjustments: [{ type: 'assumedCount' }],
  });
});

test('yes and no are values', async () => {
  const { entries } = await parseHabit('date,habit,done\n2027-01-12,Run,No\n2027-01-13,Run,TRUE');
  expect(entries).toEqual({ '2027-01-13': 1 });
});

test('two rows of one day keep the larger amount and both notes', async () => {
  expect(
    await parseHabit('date,habit,value,note\n2027-01-13,Run,3,a\n2027-01-13,Run,2,b'),
  ).toMatchObject({
    entries: { '2027-01-13': 3 },
    notes: { '2027-01-13': 'a\nb' },
    adjustments: expect.arrayContaining([{ type: 'duplicatesJoined', count: 1 }]),
  });
});

test('an amount above the largest value is capped, and kept in the note', async () => {
  expect(await parseHabit('date,habit,value\n2027-01-13,Steps,120000')).toMatchObject({
    entries: { '2027-01-13': 99_999 },
    notes: { '2027-01-13': '120000' },
  });
});

test('a long name and note are shortened and reported', async () => {
  expect(
    await parseHabit(`date,habit,note\n2027-01-13,${'📚'.repeat(41)},${'a'.repeat(1001)}`),
  ).toMatchObject({
    name: '📚'.repeat(40),
    notes: { '2027-01-13': 'a'.repeat(1000) },
    adjustments: expect.arrayContaining([
      { type: 'nameShortened' },
      { type: 'notesShortened', count: 1 },
    ]),
  });
});

test('an empty value is reported', async () => {
  expect((await parseFile('date,habit,value\n2027-01-13,Run,')).adjustments).toEqual([
    { type: 'emptyValues', count: 1 },
  ]);
});

test('an unknown column is reported', async () => {
  expect((await parseFile('date,habit,Mood\n2027-01-13,Run,fine')).adjustments).toEqual([
    { type: 'columnsIgnored', columns: 'Mood' },
  ]);
});

test.each([
  ['date,value\n2027-01-13,1', { type: 'missingColumn', field: 'habit', location: { line: 1 } }],
  ['date,habit,value\n,,TRUE', { type: 'missingField', field: 'date', location: { line: 2 } }],
  ['date,habit\n2027-01-13,', { type: 'missingField', field: 'habit', location: { line: 2 } }],
  ['date,habit,value\n2027-01-13,Run,2,5', { type: 'extraCells', location: { line: 2 } }],
  ['date,habit\n2027-01-12,"Run\n2027-01-13,Run', { type: 'unclosedQuote', location: { line: 2 } }],
  [
    'date,habit\n2027-01-12,"A\nB"\n\nTotal,2',
    { type: 'invalidDate', value: 'Total', location: { line: 5 } },
  ],
])('%j is refused with its line', async (content, problem) => {
  expect(await getProblem(content)).toMatchObject(problem);
});

describe('HabitBull', () => {
  const buildFile = (...rows) =>
    ['HabitName,HabitDescription,HabitCategory,CalendarDate,Value,CommentText', ...rows].join('\n');

  test('negative values mean not done', async () => {
    const file = buildFile(
      'Run,,,2027-01-11,-2150000000,',
      'Run,,,2027-01-12,-2.15E+09,',
      'Run,,,2027-01-13,1,',
    );
    expect((await parseHabit(file)).entries).toEqual({ '2027-01-13': 1 });
  });

  test('its own date spelling has the month first', async () => {
    expect((await parseHabit(buildFile('Run,,,1/2/2027,1,'))).startDate).toBe('2027-01-02');
  });

  test('dates that a spreadsheet rewrote are not guessed', async () => {
    expect(await getProblem(buildFile('Run,,,01/02/2027,1,'))).toMatchObject({
      type: 'ambiguousDate',
    });
  });

  test('a description is reported as left out', async () => {
    const { adjustments } = await parseHabit(buildFile('Run,Outdoors,,2027-01-13,1,'));
    expect(adjustments).toContainEqual({ type: 'descriptionOmitted' });
  });
});

describe('Streaks', () => {
  const buildFile = (...rows) =>
    ['task_id,title,entry_type,entry_date,entry_timestamp,quantity', ...rows].join('\n');

  test('only completions count, on their entry_date', async () => {
    const file = buildFile(
      'A,Run,completed_manually,20270110,2027-01-11T01:00:00Z,',
      'A,Run,completed_manually_partial,20270111,,1',
      'A,Run,missed_auto,20270112,,',
      'A,Run,completed_auto,20270113,,4',
    );
    expect((await parseHabit(file)).entries).toEqual({ '2027-01-10': 1, '2027-01-13': 4 });
  });

  test('a skipped day keeps the streak', async () => {
    const file = buildFile(
      'A,Run,completed_auto,20270111',
      'A,Run,skipped_manually,20270112',
      'A,Run,completed_auto,20270113',
    );
    expect((await parseHabit(file)).currentStreak).toBe(2);
  });

  test('two tasks of one title stay two habits', async () => {
    const file = buildFile('A,Run,completed_auto,20270113', 'B,Run,completed_auto,20270113');
    expect(await parseHabits(file)).toHaveLength(2);
  });

  test('an unknown entry type is refused', async () => {
    expect(await getProblem(buildFile('A,Run,postponed,20270113'))).toMatchObject({
      field: 'entry_type',
      value: 'postponed',
    });
  });
});
