import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import {
  type DimensionValue,
  Pressable,
  StyleSheet,
  Text,
  View,
  type ViewStyle,
} from 'react-native';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  OverlapWidget,
  SvgWidget,
  type SvgWidgetProps,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

import { ICON_FONT } from '../../src/shared/components/Icon';
import { ICON_FONT_FAMILY } from '../../src/widgets/widgetKinds';

interface WidgetTreeProps {
  element: ReactNode;
  onClick(click: ClickActionProps): void;
}

function toDimension(length: FlexWidgetStyle['width']): DimensionValue | undefined {
  if (length === 'match_parent') return '100%';
  return length === 'wrap_content' ? undefined : length;
}

/** Android aligns children to the start, where React Native stretches them. */
function toViewStyle({ width, height, ...style }: FlexWidgetStyle = {}): ViewStyle {
  const size = { width: toDimension(width), height: toDimension(height) };
  return { alignItems: 'flex-start', ...style, ...size };
}

function TextView({ text, maxLines, style = {} }: TextWidgetProps) {
  const { fontSize, color, textAlign } = style;
  const [iconFontFamily] = Object.keys(ICON_FONT);
  const fontFamily = style.fontFamily === ICON_FONT_FAMILY ? iconFontFamily : style.fontFamily;
  return (
    <Text
      numberOfLines={maxLines}
      style={[styles.text, { fontFamily, fontSize, color, textAlign }]}
    >
      {text}
    </Text>
  );
}

function LayoutView(props: FlexWidgetProps & Pick<WidgetTreeProps, 'onClick'>) {
  const { style, children, onClick, ...click } = props;
  if (click.clickAction === undefined) return <View style={toViewStyle(style)}>{children}</View>;
  return (
    <Pressable
      aria-label={click.accessibilityLabel}
      onPress={() => onClick(click)}
      style={({ pressed }) => [toViewStyle(style), pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

/** Draws an Android widget's element tree with React Native views, on any platform. */
export function WidgetTree({ element, onClick }: WidgetTreeProps): ReactElement | null {
  if (!isValidElement<FlexWidgetProps>(element)) return null;
  const { type, props } = element;
  if (type === TextWidget) return <TextView {...(props as TextWidgetProps)} />;
  if (type === SvgWidget) {
    const { svg, style } = props as SvgWidgetProps;
    return (
      <View style={toViewStyle(style)}>
        <SvgXml xml={String(svg)} width="100%" height="100%" />
      </View>
    );
  }
  if (type !== FlexWidget && type !== OverlapWidget) {
    // The library also calls widget components as plain functions.
    const renderComponent = type as (componentProps: unknown) => ReactNode;
    return <WidgetTree element={renderComponent(props)} onClick={onClick} />;
  }

  const children = Children.map(props.children, (child: ReactNode) => {
    const tree = <WidgetTree element={child} onClick={onClick} />;
    return type === OverlapWidget ? <View style={StyleSheet.absoluteFill}>{tree}</View> : tree;
  });
  return (
    <LayoutView {...props} onClick={onClick}>
      {children}
    </LayoutView>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  pressed: { opacity: 0.7 },
});
