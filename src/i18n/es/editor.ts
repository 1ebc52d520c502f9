import type { editor as english } from '../en/editor';
import type { Translated } from '../translationTypes';

export const editor: Translated<typeof english> = {};
