import { getProblem, parseHabit } from '../../__tests__/importFixtures';

function buildDateTable(...dates) {
  return ['date;habit', ...dates.map((date) => `${date};Run`)].join('\n');
}

function buildValueTable(...values) {
  return [
    'date;habit;value',
    ...values.map((value, index) => `2027-01-1${index};Run;${value}`),
  ].join('\n');
}

async function parseDates(table, options) {
  return Object.keys((await parseHabit(table, options)).entries);
}

async function parseValues(table) {
  return Object.values((await parseHabit(table)).entries);
}

test.each([
  '2027-01-13',
  '2027/1/13',
  '20270113',
  '2027年1月13日',
  '13/01/2027',
  '1/13/27',
  '13.01.2027',
  '13 Jan 2027',
  '13-ene-27',
  'Wednesday, January 13th, 2027',
  '13 de enero de 2027',
  '2027-01-13T23:30:00-08:00',
  '1/13/2027 11:30 PM',
  '46400',
])('%s is 13 January 2027', async (date) => {
  expect(await parseDates(buildDateTable(date))).toEqual(['2027-01-13']);
});

test.each(['2027-02-30', '13/13/2027', '13 January', '1899-12-31', '7', 'soon'])(
  '%s is not a date',
  async (value) => {
    expect(await getProblem(buildDateTable(value))).toMatchObject({ type: 'invalidDate', value });
  },
);

test('a later date reveals the order of an earlier one', async () => {
  expect(await parseDates(buildDateTable('02/01/2027', '13/01/2027'))).toEqual([
    '2027-01-02',
    '2027-01-13',
  ]);
});

test('an order that no date reveals is not guessed', async () => {
  expect(await getProblem(buildDateTable('01/01/2027', '02/01/2027'))).toMatchObject({
    type: 'ambiguousDate',
    value: '02/01/2027',
    location: { line: 3 },
  });
});

test("the user's answer settles the order", async () => {
  expect(await parseDates(buildDateTable('02/01/2027'), { dateOrder: 'monthFirst' })).toEqual([
    '2027-02-01',
  ]);
});

test('dates that may start with a two-digit year are not guessed', async () => {
  expect(await getProblem(buildDateTable('26-01-12', '26-01-13'))).toMatchObject({
    type: 'ambiguousYear',
    value: '26-01-12',
  });
});

test('dates that end with a two-digit year may span two years', async () => {
  expect(await parseDates(buildDateTable('31.12.26', '01.01.27'))).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
});

test('dates in both orders are refused', async () => {
  expect(await getProblem(buildDateTable('13/01/2027', '01/14/2027'))).toMatchObject({
    value: '01/14/2027',
  });
});

test.each([
  ['12,5', 12],
  ['12.0', 12],
  ['1,234.5', 1234],
  ['1.234,5', 1234],
  ['1\u00A0234', 1234],
  ['1.2E+03', 1200],
  ['１２', 12],
])('%s is rounded down to %d', async (text, value) => {
  expect(await parseValues(buildValueTable(text))).toEqual([value]);
});

test.each([
  ['TRUE', 'FALSE'],
  ['WAHR', 'FALSCH'],
  ['VRAI', 'FAUX'],
])(
  'a checkbox saved as %s is a check-in, and one saved as %s is not',
  async (checked, unchecked) => {
    expect(await parseDates(buildValueTable(checked, unchecked))).toEqual(['2027-01-10']);
  },
);

test('x is a check-in', async () => {
  expect(await parseDates(buildValueTable('x', ''))).toEqual(['2027-01-10']);
});

test('x beside check marks is not a check-in', async () => {
  expect(await parseDates(buildValueTable('X', '✓'))).toEqual(['2027-01-11']);
});

test('another number reveals the decimal mark', async () => {
  expect(await parseValues(buildValueTable('1.234', '2,5'))).toEqual([1234, 2]);
});

test.each([[['1.234']], [['1,234', '7']], [['1,234', '2.5', '2,5']]])(
  'the first of %j is not guessed',
  async (values) => {
    expect(await getProblem(buildValueTable(...values))).toMatchObject({
      type: 'ambiguousNumber',
      value: values[0],
    });
  },
);

test.each(['-1', 'NaN', '1e999', 'about 3', '#DIV/0!', '0x10'])(
  '%s is not an amount',
  async (value) => {
    expect(await getProblem(buildValueTable(value))).toMatchObject({
      type: 'invalidNumber',
      value,
    });
  },
);
