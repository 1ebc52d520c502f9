import { flattenObject, mapValues } from 'es-toolkit';

import { en } from '../en';
import { es } from '../es';
import { createLocalization } from '../localization';

function listPlaceholders(text) {
  return [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();
}

function localize(...languageTags) {
  return createLocalization({ languageTags, uses24HourClock: true, firstWeekday: 1 });
}

test('Spanish has the keys and placeholders of English', () => {
  expect(mapValues(flattenObject(es), listPlaceholders)).toEqual(
    mapValues(flattenObject(en), listPlaceholders),
  );
});

test('the first supported device language is used', () => {
  expect(localize('fr-FR', 'es-MX', 'en-US').language).toBe('es');
});

test('English is used when no device language is supported', () => {
  expect(localize('est', 'fr-FR').language).toBe('en');
});

test('plurals follow the count', () => {
  const { t } = localize('es-ES');
  expect([1, 2].map((count) => t('habit.days', { count }))).toEqual(['1 día', '2 días']);
});

test('a habit name that looks like a placeholder stays text', () => {
  const name = '{{name}} $t(common.done) <b>';
  expect(localize('en-GB').t('habit.checkIn.uncheck', { name })).toBe(`Uncheck ${name}`);
});
