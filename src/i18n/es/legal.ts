import type { legal as english } from '../en/legal';
import type { Translated } from '../translationTypes';

export const legal: Translated<typeof english> = {};
