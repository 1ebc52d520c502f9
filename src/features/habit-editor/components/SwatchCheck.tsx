import type { ReactElement } from 'react';

import { Icon } from '../../../shared/components/Icon';
import { getIconColour } from '../../../theme/habitPalette';

/** Marks the selected swatch, whose background is `colour`. */
export function SwatchCheck({ colour }: { colour: string }): ReactElement {
  return <Icon name="check-bold" size={20} colour={getIconColour(colour)} />;
}
