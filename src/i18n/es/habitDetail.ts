import type { habitDetail as english } from '../en/habitDetail';
import type { Translated } from '../translationTypes';

export const habitDetail: Translated<typeof english> = {};
