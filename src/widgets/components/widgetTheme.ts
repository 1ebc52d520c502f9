import type { ClickActionProps, HexColor } from 'react-native-android-widget';

import type {
  SnapshotHabit,
  WidgetColours,
  WidgetText,
} from '../../services/widgets/widgetContract';
import { getHabitIcon, type IconName } from '../../shared/components/Icon';
import type { ColourScheme } from '../../theme/tokens';

/** Widgets are drawn outside React, without hooks or context, so every part takes this as a prop. */
export interface WidgetTheme {
  scheme: ColourScheme;
  colours: WidgetColours;
  text: WidgetText;
}

/** In dp. */
export interface WidgetSize {
  width: number;
  height: number;
}

export function toHexColour(colour: string): HexColor {
  return colour as HexColor;
}

export function createHabitLink(habitId: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: `yeartile://habit/${habitId}` } };
}

export function getSnapshotIcon({ icon, isQuit }: SnapshotHabit): IconName {
  return getHabitIcon({ icon, mode: isQuit ? 'quit' : 'build' });
}
