import { SWATCHES } from '../theme/tokens';

export const SYNC_STATUS_TILES = {
  idle: { icon: 'cloud-check-outline', colour: SWATCHES.green },
  syncing: { icon: 'cloud-sync-outline', colour: SWATCHES.sky },
  offline: { icon: 'wifi-off', colour: SWATCHES.amber },
  error: { icon: 'cloud-alert-outline', colour: SWATCHES.red },
  off: { icon: 'cloud-off-outline', colour: SWATCHES.slate },
} as const;
