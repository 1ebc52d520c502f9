import { createLocalization } from '../../../i18n/localization';
import { describeAdjustment, describeImportProblem } from '../importText';

function localize(languageTag) {
  return createLocalization({
    languageTags: [languageTag],
    uses24HourClock: true,
    firstWeekday: 1,
  });
}

const problem = {
  type: 'invalidField',
  field: 'value',
  value: '-3',
  location: { list: 'entries', number: 12 },
};

test('a problem names the record, the field and the value', () => {
  expect(describeImportProblem(localize('en'), problem)).toBe(
    'Record 12 of “entries”: “value” cannot be “-3”.',
  );
});

test('a problem is translated', () => {
  expect(describeImportProblem(localize('es'), problem)).toBe(
    'Registro 12 de «entries»: «value» no puede ser «-3».',
  );
});

test('a long value is shortened', () => {
  const text = describeImportProblem(localize('en'), { ...problem, value: 'a'.repeat(5000) });
  expect(text).toContain(`“${'a'.repeat(40)}…”`);
});

test('a limit is stated', () => {
  expect(describeImportProblem(localize('en'), { type: 'tooManyRecords' })).toContain('1,000,000');
});

test('a counted adjustment takes the plural', () => {
  expect(describeAdjustment(localize('en'), { type: 'notesShortened', count: 2 })).toBe(
    '2 long notes are shortened.',
  );
});
