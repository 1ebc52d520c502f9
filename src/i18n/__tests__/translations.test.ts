import { flattenObject, mapValues } from 'es-toolkit';

import { en } from '../en';
import { es } from '../es';
import { createLocalization } from '../localization';

function listPlaceholders(text) {
  return [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();
}

function createLocalizationFor(...languageTags) {
  return createLocalization({ languageTags, uses24HourClock: true, firstWeekday: 1 });
}

afterEach(() => jest.restoreAllMocks());

test('Spanish has the keys and placeholders of English', () => {
  expect(mapValues(flattenObject(es), listPlaceholders)).toEqual(
    mapValues(flattenObject(en), listPlaceholders),
  );
});

test('the first supported device language is used', () => {
  expect(createLocalizationFor('fr-FR', 'es-MX', 'en-US').language).toBe('es');
});

test('English is used when no device language is supported', () => {
  expect(createLocalizationFor('est', 'fr-FR').language).toBe('en');
});

test('plurals follow the count', () => {
  const { t } = createLocalizationFor('es-ES');
  expect([1, 2].map((count) => t('habit.days', { count }))).toEqual(['1 día', '2 días']);
});

test("a number in a text follows the device's region", () => {
  expect(createLocalizationFor('es-MX').t('habit.times', { count: 12_000 })).toBe('12,000 veces');
});

test('formatting a count constructs no Intl.NumberFormat', () => {
  const { t } = createLocalizationFor('en-GB');
  t('habit.days', { count: 1 });
  const numberFormatSpy = jest.spyOn(Intl, 'NumberFormat');
  t('habit.days', { count: 2 });
  expect(numberFormatSpy).not.toHaveBeenCalled();
});
