import fc from 'fast-check';

import { buildHabit } from '../../../../../test/support/builders';
import { RECORD_SCHEMAS } from '../../../../domain/records';
import formatVersion1 from '../../__tests__/formatVersion1.json';
import {
  buildExportFile,
  buildLoopZip,
  buildZip,
  getProblem,
  LOOP_HEADER,
  parseFile,
  toBytes,
} from '../../__tests__/importFixtures';
import { ImportError } from '../../importError';

const loopZip = buildLoopZip('Run,YES_NO,,,1,1,#1976D2,,,,false', [
  '2027-01-13,YES_MANUAL,',
  '2027-01-12,NO,',
]);
const table = 'date,habit,value,note\n2027-01-12,Run,2.5,"a, b"\n2027-01-13,Run,1,';
const habitKitFile = {
  habits: [{ id: 'a', name: 'Run', createdAt: '2027-01-01T10:00:00Z' }],
  completions: [{ habitId: 'a', date: '2027-01-13T10:00:00Z', timezoneOffsetInMinutes: 60 }],
};

test.each([
  ['emptyFile', ''],
  ['emptyFile', ' \r\n'],
  ['malformedJson', JSON.stringify(formatVersion1).slice(0, -20)],
  ['unknownJson', [1, 2]],
  ['unknownJson', { tasks: [] }],
  ['damagedZip', loopZip.subarray(0, loopZip.length - 30)],
  ['unknownZip', buildZip({ 'xl/workbook.xml': '<workbook/>' })],
  ['unzippedLoopFile', `${LOOP_HEADER}\n001,Run,YES_NO,,,1,1,#1976D2,,,,false`],
  ['unknownTable', 'Dear diary'],
  ['unknownEncoding', Buffer.from('date,habit\n2027-01-13,Café', 'latin1')],
])('a bad file is refused as %s', async (type, content) => {
  expect(await getProblem(content)).toEqual({ type });
});

test('a file over the size limit is refused', async () => {
  const limits = { byteCount: table.length - 1, recordCount: Infinity };
  expect(await getProblem(table, { limits })).toEqual({ type: 'fileTooLarge' });
});

test('a zip whose members exceed the size limit is refused', async () => {
  const limits = { byteCount: 10_000, recordCount: Infinity };
  const zip = buildZip({ 'Habits.csv': ' '.repeat(10_001) });
  expect(await getProblem(zip, { limits })).toEqual({ type: 'unzippedTooLarge' });
});

test.each([
  ['a backup', buildExportFile({ habits: [buildHabit(), buildHabit()] })],
  ['a table', table],
  ['a Loop zip', loopZip],
  ['a HabitKit file', habitKitFile],
])('%s over the record limit is refused', async (_, content) => {
  const limits = { byteCount: Infinity, recordCount: 1 };
  expect(await getProblem(content, { limits })).toEqual({ type: 'tooManyRecords' });
});

test.each([
  ['a backup', formatVersion1],
  ['a table', table],
  ['a Loop zip', loopZip],
  ['a HabitKit file', habitKitFile],
])('%s with one changed byte gives valid records or an ImportError', async (_, content) => {
  const bytes = toBytes(content);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(127), async (index, byte) => {
      const damagedBytes = Uint8Array.from(bytes).fill(byte, index, index + 1);
      const result = await parseFile(damagedBytes).catch((error) => error);
      if (result instanceof ImportError) return;
      for (const [name, records] of Object.entries(result.records)) {
        expect(records.map((record) => RECORD_SCHEMAS[name].parse(record))).toEqual(records);
      }
    }),
    { seed: 20270114, numRuns: 300 },
  );
});
