import type { SliceCreator } from '../types';

export type BackupSlice = object;

export const createBackupSlice: SliceCreator<BackupSlice> = () => ({});
