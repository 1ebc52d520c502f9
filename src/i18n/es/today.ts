import type { today as english } from '../en/today';
import type { Translated } from '../translationTypes';

export const today: Translated<typeof english> = {};
