import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import type { DayShare } from '../../domain/overview';
import { fillTemplate } from '../../services/widgets/widgetText';
import { WidgetCard } from './WidgetCard';
import { drawRing } from './widgetDrawings';
import { WidgetIcon, WidgetLabel } from './WidgetLabel';
import type { WidgetSize, WidgetTheme } from './widgetTheme';

const RING_TO_WIDGET_RATIO = 0.8;

interface RingWidgetProps {
  share: DayShare;
  size: WidgetSize;
  theme: WidgetTheme;
}

export function RingWidget({ share, size, theme }: RingWidgetProps): ReactElement {
  const { metCount, dueCount } = share;
  const { colours, text } = theme;
  const diameter = Math.round(Math.min(size.width, size.height) * RING_TO_WIDGET_RATIO);
  const ringSize = { width: diameter, height: diameter };
  const centred = { alignItems: 'center', justifyContent: 'center' } as const;
  const isRestDay = dueCount === 0;
  const label = isRestDay ? text.nothingDue : fillTemplate(text.shareLabel, { ...share });
  return (
    <WidgetCard theme={theme} accessibilityLabel={label} style={centred}>
      <OverlapWidget style={ringSize}>
        <SvgWidget
          svg={drawRing(isRestDay ? 0 : metCount / dueCount, diameter, colours)}
          style={ringSize}
        />
        <FlexWidget style={{ ...ringSize, ...centred }}>
          {isRestDay ? (
            <WidgetIcon name="weather-night" size={diameter / 3} colour={colours.secondaryText} />
          ) : (
            <WidgetLabel
              text={`${metCount}/${dueCount}`}
              size={Math.max(diameter / 5, 12)}
              colour={colours.text}
              isBold
            />
          )}
        </FlexWidget>
      </OverlapWidget>
    </WidgetCard>
  );
}
