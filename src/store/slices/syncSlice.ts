import type { SliceCreator } from '../types';

export type SyncSlice = object;

export const createSyncSlice: SliceCreator<SyncSlice> = () => ({});
