import type { SliceCreator } from '../types';

export type TimerSlice = object;

export const createTimerSlice: SliceCreator<TimerSlice> = () => ({});
