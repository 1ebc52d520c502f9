import { type Context, createContext, use } from 'react';

import type { Localization } from './localization';

export const LocalizationContext: Context<Localization | null> = createContext<Localization | null>(
  null,
);

export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (localization === null) {
    throw new Error('useLocalization was called outside a LocalizationContext provider');
  }
  return localization;
}
