import type { paywall as english } from '../en/paywall';
import type { Translated } from '../translationTypes';

export const paywall: Translated<typeof english> = {};
