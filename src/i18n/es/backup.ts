import type { backup as english } from '../en/backup';
import type { Translated } from '../translationTypes';

export const backup: Translated<typeof english> = {};
