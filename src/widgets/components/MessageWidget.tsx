import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import type { WidgetMessage } from '../../services/widgets/widgetContent';
import { SPACING } from '../../theme/tokens';
import { WidgetCard } from './WidgetCard';
import { drawLogo } from './widgetDrawings';
import { WidgetLabel } from './WidgetLabel';
import type { WidgetSize, WidgetTheme } from './widgetTheme';

const LOGO_SIZE = 44;
const MIN_HEIGHT_WITH_LOGO = 110;

interface MessageWidgetProps {
  message: WidgetMessage;
  size: WidgetSize;
  theme: WidgetTheme;
}

export function MessageWidget({ message, size, theme }: MessageWidgetProps): ReactElement {
  const text = theme.text[message];
  const hasLogo = size.height >= MIN_HEIGHT_WITH_LOGO;
  return (
    <WidgetCard
      theme={theme}
      accessibilityLabel={text}
      style={{ alignItems: 'center', justifyContent: 'center', padding: SPACING.sm }}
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
