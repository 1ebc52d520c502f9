import type { widgets as english } from '../en/widgets';
import type { Translated } from '../translationTypes';

export const widgets: Translated<typeof english> = {};
