import { lowerFirst, mapKeys, omit } from 'es-toolkit';

import { LIMITS } from '../../src/domain/records';
import { Square } from '../../src/domain/squares';
import { widgets } from '../../src/i18n/en/widgets';
import {
  DayStatus,
  WIDGET_SNAPSHOT_VERSION,
  widgetCheckInSchema,
} from '../../src/services/widgets/widgetContract';
import { LOGO_COLOURS } from '../../src/theme/tokens';
import { buildEntries, buildEntry, buildHabit, TODAY } from '../support/builders';
import fixture from './fixtures/contract.json';
import { buildSnapshot, WATER } from './snapshotBuilders';
import { buildSwiftSchema, readEnumCases, readSwiftSource } from './swiftModel';

function buildFixtureSnapshot() {
  const water = buildHabit({ ...WATER, id: fixture.checkIn.habitId, startDate: '2027-01-08' });
  const entries = [
    ...buildEntries(water, '2027-01-08', '2027-01-11'),
    buildEntry(water, '2027-01-12', { value: 0, skipped: true }),
    buildEntry(water, TODAY, { value: 3 }),
  ];
  return buildSnapshot([water], { entries, appliedCheckInIds: [fixture.checkIn.id] });
}

describe('the snapshot', () => {
  it('is written as in the fixture, apart from the theme and wording', () => {
    const omitStyle = (snapshot: {
      text: object;
      colours: object;
      habits: { colours: object }[];
    }) => ({
      ...omit(snapshot, ['text', 'colours']),
      habits: snapshot.habits.map((habit) => omit(habit, ['colours'])),
    });
    expect(omitStyle(buildFixtureSnapshot())).toEqual(omitStyle(fixture.snapshot));
  });

  it.each([
    ['the fixture', fixture.snapshot],
    ['the app', buildFixtureSnapshot()],
  ])("from %s has exactly the keys and types of Swift's structs", (_, snapshot) => {
    expect(buildSwiftSchema('WidgetSnapshot').parse(snapshot)).toEqual(snapshot);
  });

  it('would be rejected if a nested key were missing', () => {
    const snapshot = { ...fixture.snapshot, text: omit(fixture.snapshot.text, ['undo']) };
    expect(buildSwiftSchema('WidgetSnapshot').safeParse(snapshot).success).toBe(false);
  });
});

describe("the fixture's check-in", () => {
  it("has exactly the keys and types of Swift's struct", () => {
    expect(buildSwiftSchema('WidgetCheckIn').parse(fixture.checkIn)).toEqual(fixture.checkIn);
  });

  it('is accepted by the app', () => {
    expect(widgetCheckInSchema.parse(fixture.checkIn)).toEqual(fixture.checkIn);
  });
});

describe('Swift', () => {
  it.each([
    ['Square', Square],
    ['DayStatus', DayStatus],
  ])('numbers the cases of %s as the app does', (typeName, values) => {
    const expectedCases = mapKeys<string, number, string>(values, (_, key) => lowerFirst(key));
    expect(readEnumCases(typeName)).toEqual(expectedCases);
  });

  it('supports the version that the app writes', () => {
    expect(readSwiftSource('Model/WidgetSnapshot.swift')).toContain(
      `supportedVersion = ${WIDGET_SNAPSHOT_VERSION}\n`,
    );
  });

  it("limits a day's value as the app does", () => {
    const source = readSwiftSource('Model/WidgetContent.swift').replaceAll('_', '');
    expect(source).toContain(`maxEntryValue = ${LIMITS.entryValue}\n`);
  });

  it("draws the logo in the app's colours", () => {
    const colours = readSwiftSource('Views/MessageView.swift').match(/#[0-9A-F]{6}/g);
    expect(colours).toEqual([LOGO_COLOURS.background, ...LOGO_COLOURS.squares]);
  });

  it.each(Object.keys(widgets.picker))('uses the translation key %s', (key) => {
    const files = ['YeartileWidgets', 'Intents/HabitSelection', 'Intents/CheckInIntent'];
    expect(files.map((file) => readSwiftSource(`${file}.swift`)).join()).toContain(`"${key}"`);
  });
});
