// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Weekday } from '../domain/calendar';
import { en } from './en';
import { es } from './es';
import { createFormatter, type Formatter, type Language } from './formatter';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

export interface Localization extends Formatter {
  t: TFunction;
  language: Language;
  deviceLocale: DeviceLocale;
}

const SUPPORTED_TAG_PATTERN = /^(en|es)(-|$)/;

export function createLocalization(deviceLocale: DeviceLocale): Localization {
  const { languageTags, uses24HourClock } = deviceLocale;
  const languageTag = languageTags.find((tag) => SUPPORTED_TAG_PATTERN.test(tag)) ?? 'en';
  const language = languageTag.startsWith('es') ? 'es' : 'en';
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return {
    ...createFormatter({ language, languageTag, uses24HourClock }),
    t: i18n.t,
    language,
    deviceLocale,
  };
}
