import type { ReactElement } from 'react';

import type { IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { SWATCHES } from '../../../theme/tokens';

const COLOURS = { success: SWATCHES.green, error: SWATCHES.red, neutral: SWATCHES.slate };

interface StatusTileProps {
  icon: IconName;
  kind: keyof typeof COLOURS;
}

/** The picture of an `EmptyState`. */
export function StatusTile({ icon, kind }: StatusTileProps): ReactElement {
  return <IconTile icon={icon} colour={COLOURS[kind]} size={72} />;
}
