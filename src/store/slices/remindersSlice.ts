import type { SliceCreator } from '../types';

export type RemindersSlice = object;

export const createRemindersSlice: SliceCreator<RemindersSlice> = () => ({});
