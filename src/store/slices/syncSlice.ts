import { toWallTime } from '../../domain/localTime';
import type { SyncState } from '../../services/sync/syncState';
import type { SliceCreator } from '../types';

export interface SyncSlice {
  sync: SyncState;
  /** Returns the time of the last sync, with its date unless that is today; null for never. */
  describeLastSync(): string | null;
  /** Returns the status in one line, such as "Up to date · 09:41". */
  describeSyncStatus(): string;
}

export const createSyncSlice: SliceCreator<SyncSlice> = ({ sync, clock }, set, get) => {
  function describeLastSync() {
    const { lastSyncAt } = get().sync;
    if (lastSyncAt === null) return null;
    const { formatDay, formatTime } = get().localization;
    const { day, minuteOfDay } = toWallTime(lastSyncAt, clock.getTimeZone());
    const isToday = day === toWallTime(clock.getNow(), clock.getTimeZone()).day;
    const time = formatTime(minuteOfDay);
    return isToday ? time : `${formatDay(day, 'dayMonth')}, ${time}`;
  }

  function describeStatusDetail() {
    const { status, pendingCount } = get().sync;
    const { t, formatNumber } = get().localization;
    if (status.kind === 'idle') return describeLastSync();
    if (pendingCount === 0) return null;
    return t('sync.pendingCount', { count: pendingCount, amount: formatNumber(pendingCount) });
  }

  sync.state.subscribe((state) => set({ sync: state }));
  return {
    sync: sync.state.getState(),
    describeLastSync,
    describeSyncStatus() {
      const title = get().localization.t(`sync.status.${get().sync.status.kind}`);
      const detail = describeStatusDetail();
      return detail === null ? title : `${title} · ${detail}`;
    },
  };
};
