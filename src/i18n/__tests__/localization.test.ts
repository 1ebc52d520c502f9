import { createLocalization } from '../localization';

const DEVICE_LOCALE = { uses24HourClock: true, firstWeekday: 1 } as const;

it('translates a repeated key with the values of each call', () => {
  const { t } = createLocalization({ ...DEVICE_LOCALE, languageTags: ['en'] });
  const texts = [1, 2, 1].map((count) => t('habit.days', { count }));
  expect(texts).toEqual(['1 day', '2 days', '1 day']);
});

it('shares no text between two languages', () => {
  const texts = ['en', 'es'].map((languageTag) =>
    createLocalization({ ...DEVICE_LOCALE, languageTags: [languageTag] }).t('common.back'),
  );
  expect(texts).toEqual(['Back', 'Atrás']);
});
