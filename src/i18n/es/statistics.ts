import type { statistics as english } from '../en/statistics';
import type { Translated } from '../translationTypes';

export const statistics: Translated<typeof english> = {};
