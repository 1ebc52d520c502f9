import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { TextWidget } from 'react-native-android-widget';

import type { IconName } from '../../shared/components/Icon';
import { FIXED_SIZE_FONT_SCALE, FONTS } from '../../theme/tokens';
import { ICON_FONT_FAMILY } from '../widgetKinds';
import { toHexColour } from './widgetTheme';

interface WidgetLabelProps {
  text: string;
  size: number;
  colour: string;
  isBold?: boolean;
  isCentred?: boolean;
  maxLines?: number;
}

export function WidgetLabel(props: WidgetLabelProps): ReactElement {
  const { text, size, colour, isBold, isCentred, maxLines = 1 } = props;
  // A widget cannot scroll, so it follows the system's font scale only as far as its rows allow.
  const fontScale = Math.min(PixelRatio.getFontScale(), FIXED_SIZE_FONT_SCALE);
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontFamily: isBold ? FONTS.semibold : FONTS.regular,
        fontSize: size * fontScale,
        color: toHexColour(colour),
        textAlign: isCentred ? 'center' : 'left',
      }}
    />
  );
}

interface WidgetIconProps {
  name: IconName;
  size: number;
  colour: string;
}

/** Draws the glyph as text, since the library's `IconWidget` always follows the font scale. */
export function WidgetIcon({ name, size, colour }: WidgetIconProps): ReactElement {
  return (
    <TextWidget
      text={String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
      allowFontScaling={false}
      style={{ fontFamily: ICON_FONT_FAMILY, fontSize: size, color: toHexColour(colour) }}
    />
  );
}
