import type { manageHabits as english } from '../en/manageHabits';
import type { Translated } from '../translationTypes';

export const manageHabits: Translated<typeof english> = {};
