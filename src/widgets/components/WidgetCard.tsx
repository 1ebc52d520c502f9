import type { ReactElement, ReactNode } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
} from 'react-native-android-widget';

import { RADIUS } from '../../theme/tokens';
import { toHexColour, type WidgetTheme } from './widgetTheme';

interface WidgetCardProps extends ClickActionProps {
  theme: WidgetTheme;
  style?: FlexWidgetStyle;
  children: ReactNode;
}

/** The background of a widget. A tap on it opens the app, unless `clickAction` says otherwise. */
export function WidgetCard({ theme, style, children, ...click }: WidgetCardProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      {...click}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: RADIUS.card,
        backgroundColor: toHexColour(theme.colours.card),
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}
