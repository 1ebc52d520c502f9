import type { ImportSource } from '../../services/backup/importedFile';
import type { IconName } from '../../shared/components/Icon';
import { SWATCHES } from '../../theme/tokens';

/** In the order in which the chooser lists them. */
export const SOURCE_ICONS: Record<ImportSource, { icon: IconName; colour: string }> = {
  yeartile: { icon: 'view-grid', colour: SWATCHES.green },
  loop: { icon: 'autorenew', colour: SWATCHES.blue },
  habitKit: { icon: 'dots-grid', colour: SWATCHES.violet },
  habitBull: { icon: 'calendar-check-outline', colour: SWATCHES.pink },
  streaks: { icon: 'progress-check', colour: SWATCHES.orange },
  table: { icon: 'table', colour: SWATCHES.teal },
};
