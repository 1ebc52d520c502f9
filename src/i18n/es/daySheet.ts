import type { daySheet as english } from '../en/daySheet';
import type { Translated } from '../translationTypes';

export const daySheet: Translated<typeof english> = {};
