import type { reminders as english } from '../en/reminders';
import type { Translated } from '../translationTypes';

export const reminders: Translated<typeof english> = {};
