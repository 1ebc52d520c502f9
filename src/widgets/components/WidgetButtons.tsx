import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle, OverlapWidget } from 'react-native-android-widget';

import { listButtons, type WidgetButton } from '../../services/widgets/habitDayDisplay';
import type { HabitDay } from '../../services/widgets/widgetContent';
import type { WidgetHabitColours } from '../../services/widgets/widgetContract';
import { SPACING } from '../../theme/tokens';
import { CHECK_IN_ACTION } from '../widgetKinds';
import { WidgetIcon, WidgetLabel } from './WidgetLabel';
import { toHexColour, type WidgetTheme } from './widgetTheme';

/** How far a button's touch area extends beyond its drawing, on the left and on the right. */
export const BUTTON_SLOP = SPACING.xs;

const CORNER_RATIO = 0.32;
const CENTRED: FlexWidgetStyle = { alignItems: 'center', justifyContent: 'center' };

interface ButtonFaceProps {
  button: WidgetButton;
  size: number;
  theme: WidgetTheme;
  palette: WidgetHabitColours;
}

function NeutralFace({ button: { content }, size, theme: { colours } }: ButtonFaceProps) {
  const colour = colours.secondaryText;
  return (
    <FlexWidget
      style={{
        ...CENTRED,
        width: 'title' in content ? 'wrap_content' : size,
        height: size,
        paddingHorizontal: 'title' in content ? SPACING.sm : 0,
        borderRadius: size * CORNER_RATIO,
        backgroundColor: toHexColour(colours.subtleFill),
      }}
    >
      {'title' in content ? (
        <WidgetLabel text={content.title} size={12} colour={colour} isBold />
      ) : (
        <WidgetIcon name={content.symbol} size={size / 2} colour={colour} />
      )}
    </FlexWidget>
  );
}

function ProgressFace({ button: { content, progress }, size, theme, palette }: ButtonFaceProps) {
  const isFull = progress === 1;
  const fillHeight = isFull ? 0 : Math.round(size * (progress ?? 0));
  const shape = { width: size, height: size, borderRadius: size * CORNER_RATIO };
  const backgroundColor = toHexColour(isFull ? palette.solid : palette.tint);
  const borderColor = toHexColour(isFull ? palette.solid : palette.border);
  return (
    <OverlapWidget style={{ width: size, height: size }}>
      <OverlapWidget style={{ ...shape, backgroundColor, overflow: 'hidden' }}>
        <FlexWidget
          style={{
            width: size,
            height: fillHeight,
            marginTop: size - fillHeight,
            backgroundColor: toHexColour(palette.progress),
          }}
        />
      </OverlapWidget>
      <FlexWidget style={{ ...shape, ...CENTRED, borderWidth: 1.5, borderColor }}>
        {'title' in content ? (
          <WidgetLabel text={content.title} size={13} colour={theme.colours.text} isBold />
        ) : (
          <WidgetIcon
            name={isFull ? 'check-bold' : 'check'}
            size={size * 0.55}
            colour={isFull ? palette.onFill : palette.text}
          />
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}

interface WidgetButtonsProps {
  habitDay: HabitDay;
  size: number;
  theme: WidgetTheme;
}

/** A habit's buttons. Their touch areas take the full height of the parent row. */
export function WidgetButtons({ habitDay, size, theme }: WidgetButtonsProps): ReactElement {
  const palette = habitDay.habit.colours[theme.scheme];
  return (
    <FlexWidget style={{ height: 'match_parent', flexDirection: 'row' }}>
      {listButtons(habitDay, theme.text).map((button) => {
        const Face = button.progress === null ? NeutralFace : ProgressFace;
        return (
          <FlexWidget
            key={button.tap.action}
            clickAction={CHECK_IN_ACTION}
            clickActionData={button.tap}
            accessibilityLabel={button.accessibilityLabel}
            style={{
              ...CENTRED,
              height: 'match_parent',
              paddingHorizontal: BUTTON_SLOP,
              borderRadius: size * CORNER_RATIO,
            }}
          >
            <Face button={button} size={size} theme={theme} palette={palette} />
          </FlexWidget>
        );
      })}
    </FlexWidget>
  );
}
