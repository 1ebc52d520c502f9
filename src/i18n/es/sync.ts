import type { sync as english } from '../en/sync';
import type { Translated } from '../translationTypes';

export const sync: Translated<typeof english> = {};
