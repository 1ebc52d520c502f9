import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  colour?: string;
  backgroundColour?: string;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, colour, backgroundColour, size = MIN_TOUCH_SIZE } = props;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={props.isDisabled}
      style={[styles.button, { width: size, height: size, backgroundColor: backgroundColour }]}
    >
      <Icon name={icon} size={24} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
});
