import type { overview as english } from '../en/overview';
import type { Translated } from '../translationTypes';

export const overview: Translated<typeof english> = {};
