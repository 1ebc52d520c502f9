import type { settings as english } from '../en/settings';
import type { Translated } from '../translationTypes';

export const settings: Translated<typeof english> = {};
