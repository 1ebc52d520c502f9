// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import { lru } from 'tiny-lru';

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

/** Matches a supported language with its region, and leaves out any later subtag. */
const SUPPORTED_TAG_PATTERN = /^(en|es)(-[A-Z]{2}|-\d{3})?\b/;

/** About the texts of two screens. */
const TEXT_CACHE_SIZE = 100;

/** Cards and rows ask for the same texts on every render, and i18next builds each one anew. */
function cacheTexts(translate: TFunction): TFunction {
  const cache = lru<unknown>(TEXT_CACHE_SIZE);
  return ((...parameters: Parameters<TFunction>) => {
    const cacheKey = JSON.stringify(parameters);
    if (!cache.has(cacheKey)) cache.set(cacheKey, translate(...parameters));
    return cache.get(cacheKey);
  }) as TFunction;
}

export function createLocalization(deviceLocale: DeviceLocale): Localization {
  const { languageTags, uses24HourClock } = deviceLocale;
  const languageTag =
    languageTags.map((tag) => SUPPORTED_TAG_PATTERN.exec(tag)?.[0]).find(Boolean) ?? 'en';
  const language = languageTag.startsWith('es') ? 'es' : 'en';
  const formatter = createFormatter({ language, languageTag, uses24HourClock });
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // The built-in format constructs and keeps an Intl.NumberFormat for every distinct value.
  i18n.services.formatter?.add('number', formatter.formatNumber);
  return { ...formatter, t: cacheTexts(i18n.t), language, deviceLocale };
}
