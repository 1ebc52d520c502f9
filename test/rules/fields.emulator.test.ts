import { randomUUID } from 'node:crypto';

import { omit, range } from 'es-toolkit';
import { doc, setDoc, Timestamp, writeBatch } from 'firebase/firestore';

import { MAX_DATE, MIN_DATE } from '../../src/domain/calendar';
import {
  COLLECTION_NAMES,
  LIMITS,
  MAX_TARGETS,
  RECORD_SCHEMAS,
  type CollectionName,
} from '../../src/domain/records';
import { buildEntry, buildHabit, TODAY } from '../support/builders';
import {
  expectAllowed,
  expectDenied,
  getRecordPath,
  RECORD_BUILDERS,
  setUpRulesEnvironment,
  toDocument,
  type RulesUser,
} from './rulesEnvironment';

type FieldCase = [name: CollectionName, description: string, fields: object];

const TIMESTAMP = '2027-01-02T00:00:00.000Z';
const buildPauses = (count: number) => Array(count).fill({ startDate: TODAY, endDate: TODAY });

const VALID_CASES: FieldCase[] = [
  ['habits', 'the longest name, in emoji', { name: '🌱'.repeat(LIMITS.nameLength) }],
  ['habits', 'the longest unit', { unit: 'u'.repeat(LIMITS.unitLength) }],
  ['habits', 'the longest icon', { icon: 'i'.repeat(LIMITS.iconLength) }],
  ['habits', 'the highest count', { goalType: 'count', target: MAX_TARGETS.count }],
  ['habits', 'the most minutes', { goalType: 'minutes', target: MAX_TARGETS.minutes }],
  ['habits', 'a rescueTarget equal to target', { rescueTarget: 1 }],
  ['habits', 'every weekday', { scheduleType: 'weekdays', weekdays: range(7) }],
  ['habits', 'the highest perWeek', { scheduleType: 'perWeek', perWeek: LIMITS.perWeek }],
  ['habits', 'the most pauses', { pauses: buildPauses(LIMITS.listLength) }],
  ['habits', 'a negative sortOrder', { sortOrder: -1 }],
  ['habits', 'a deletion', { deletedAt: TIMESTAMP }],
  ['entries', 'a value of 0 on the first date', { value: 0, date: MIN_DATE }],
  ['entries', 'the highest value on the last date', { value: LIMITS.entryValue, date: MAX_DATE }],
  ['entries', 'an upper-case id', { id: randomUUID().toUpperCase() }],
  ['notes', 'empty text', { text: '' }],
  ['notes', 'line breaks', { text: 'first\r\nsecond' }],
  ['notes', 'the longest text, in emoji', { text: '🌱'.repeat(LIMITS.noteLength) }],
  ['reminders', 'the last minute of the day', { time: '23:59' }],
  ['reminders', 'a deletion', { deletedAt: TIMESTAMP }],
];

const INVALID_CASES: FieldCase[] = [
  ['habits', 'an empty name', { name: '' }],
  ['habits', 'too long a name', { name: 'n'.repeat(LIMITS.nameLength + 1) }],
  ['habits', 'a number as name', { name: 1 }],
  ['habits', 'too long a unit', { unit: 'u'.repeat(LIMITS.unitLength + 1) }],
  ['habits', 'too long an icon', { icon: 'i'.repeat(LIMITS.iconLength + 1) }],
  ['habits', 'an unknown mode', { mode: 'keep' }],
  ['habits', 'text after the colour', { colour: '#0EA5E9"/>' }],
  ['habits', 'an unknown goalType', { goalType: 'distance' }],
  ['habits', 'a target of 0', { target: 0 }],
  ['habits', 'a target of 2 for goalType once', { target: 2 }],
  ['habits', 'too high a count', { goalType: 'count', target: MAX_TARGETS.count + 1 }],
  ['habits', 'too many minutes', { goalType: 'minutes', target: MAX_TARGETS.minutes + 1 }],
  ['habits', 'a rescueTarget above target', { rescueTarget: 2 }],
  ['habits', 'an unknown scheduleType', { scheduleType: 'monthly' }],
  ['habits', 'weekday 7', { weekdays: [7] }],
  ['habits', 'no weekday for scheduleType weekdays', { scheduleType: 'weekdays' }],
  ['habits', 'too high a perWeek', { perWeek: LIMITS.perWeek + 1 }],
  ['habits', 'month 13 in startDate', { startDate: '2027-13-01' }],
  ['habits', 'a fractional sortOrder', { sortOrder: 0.5 }],
  ['habits', 'text as archived', { archived: 'true' }],
  ['habits', 'too many pauses', { pauses: buildPauses(LIMITS.listLength + 1) }],
  ['habits', 'text as goalHistory', { goalHistory: '' }],
  ['habits', 'a date as createdAt', { createdAt: TODAY }],
  ['habits', 'a date as deletedAt', { deletedAt: TODAY }],
  ['entries', 'a negative value', { value: -1 }],
  ['entries', 'too high a value', { value: LIMITS.entryValue + 1 }],
  ['entries', 'a fractional value', { value: 1.5 }],
  ['entries', 'a date before the first', { date: '1899-12-31' }],
  ['entries', 'a date after the last', { date: '2200-01-01' }],
  ['entries', 'a number as rescued', { rescued: 1 }],
  ['entries', 'null as skipped', { skipped: null }],
  ['entries', 'a habitId that is no UUID', { habitId: 'habit' }],
  ['notes', 'too long a text', { text: 't'.repeat(LIMITS.noteLength + 1) }],
  ['notes', 'null as text', { text: null }],
  ['reminders', 'hour 24', { time: '24:00' }],
  ['reminders', 'a habitId that is no UUID', { habitId: 'habit' }],
  ['reminders', 'a date as deletedAt', { deletedAt: TODAY }],
  ...COLLECTION_NAMES.flatMap((name): FieldCase[] => [
    [name, 'an id that is no UUID', { id: 'record' }],
    [name, 'an updatedAt without milliseconds', { updatedAt: '2027-01-02T00:00:00Z' }],
  ]),
];

const { createUser } = setUpRulesEnvironment();
let owner: RulesUser;

beforeAll(async () => {
  owner = await createUser();
});

describe('the rules agree with the record schemas', () => {
  it.each(VALID_CASES)('%s: both accept %s', async (name, _description, fields) => {
    const record = RECORD_SCHEMAS[name].parse({ ...RECORD_BUILDERS[name](), ...fields });
    await expectAllowed(owner.writeRecord(name, record));
  });

  it.each(INVALID_CASES)('%s: both refuse %s', async (name, _description, fields) => {
    const record = { ...RECORD_BUILDERS[name](), ...fields };
    expect(RECORD_SCHEMAS[name].safeParse(record).success).toBe(false);
    await expectDenied(owner.writeRecord(name, record));
  });
});

describe.each(COLLECTION_NAMES)('%s', (name) => {
  const buildRecord = RECORD_BUILDERS[name];

  it('refuses an unknown field', async () => {
    await expectDenied(owner.writeRecord(name, buildRecord(), { isPurged: true }));
  });

  it('refuses a document that lacks any one field', async () => {
    const record = buildRecord();
    const reference = doc(owner.firestore, getRecordPath(owner.uid, name, record));
    const data: Record<string, unknown> = toDocument(record);
    for (const field of Object.keys(data)) {
      await expectDenied(setDoc(reference, omit(data, [field])));
    }
  });

  it('refuses a serverUpdatedAt chosen by the client', async () => {
    const serverUpdatedAt = Timestamp.fromMillis(0);
    await expectDenied(owner.writeRecord(name, buildRecord(), { serverUpdatedAt }));
  });

  it('refuses a document id that belongs to another record', async () => {
    const path = getRecordPath(owner.uid, name, buildRecord());
    await expectDenied(setDoc(doc(owner.firestore, path), toDocument(buildRecord())));
  });
});

it('stays within the expression limit for an update that sets every optional field', async () => {
  const habit = buildHabit({
    icon: 'leaf',
    unit: 'pages',
    rescueTarget: 1,
    scheduleType: 'weekdays',
    weekdays: range(7),
    deletedAt: TIMESTAMP,
  });
  await owner.writeRecord('habits', habit);
  await expectAllowed(owner.writeRecord('habits', habit, { updatedAt: TIMESTAMP }));
});

it('accepts a batch of 400 writes that spans 200 habits', async () => {
  const batch = writeBatch(owner.firestore);
  for (const habit of range(200).map(() => buildHabit())) {
    const entry = buildEntry(habit, TODAY);
    batch.set(doc(owner.firestore, getRecordPath(owner.uid, 'habits', habit)), toDocument(habit));
    batch.set(doc(owner.firestore, getRecordPath(owner.uid, 'entries', entry)), toDocument(entry));
  }
  await expectAllowed(batch.commit());
});
