import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import type { WidgetMessage } from '../../services/widgets/widgetContent';
import { SPACING } from '../../theme/tokens';
import { WidgetCard } from './WidgetCard';
import { drawLogo } from './widgetDrawings';
import { WidgetLabel } from './WidgetLabel';
import type { WidgetSize, WidgetTheme } from './widgetTheme';

const LOGO_SIZE = 44;
const MIN_SIDE_WITH_LOGO = 110;

interface MessageWidgetProps {
  message: WidgetMessage;
  size: WidgetSize;
  theme: WidgetTheme;
}

export function MessageWidget({ message, size, theme }: MessageWidgetProps): ReactElement {
  const text = theme.text[message];
  const hasLogo = Math.min(size.width, size.height) >= MIN_SIDE_WITH_LOGO;
  const paddingHorizontal = size.width >= MIN_SIDE_WITH_LOGO ? SPACING.md : SPACING.xs;
  return (
    <WidgetCard
      theme={theme}
      accessibilityLabel={text}
      style={{ alignItems: 'center', justifyContent: 'center', paddingHorizontal }}
    >
      {hasLogo && (
        <SvgWidget
          svg={drawLogo()}
          style={{ width: LOGO_SIZE, height: LOGO_SIZE, marginBottom: SPACING.md }}
        />
      )}
      <WidgetLabel
        text={text}
        size={hasLogo ? 14 : 12}
        colour={theme.colours.text}
        maxLines={3}
        isBold
        isCentred
      />
    </WidgetCard>
  );
}
