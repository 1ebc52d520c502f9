import type { timer as english } from '../en/timer';
import type { Translated } from '../translationTypes';

export const timer: Translated<typeof english> = {};
