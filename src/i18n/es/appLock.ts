import type { appLock as english } from '../en/appLock';
import type { Translated } from '../translationTypes';

export const appLock: Translated<typeof english> = {};
