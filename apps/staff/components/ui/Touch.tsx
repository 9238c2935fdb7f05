import type { Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Makes it a toggle for screen readers. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const SELECTED = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** The base of everything that can be tapped: a button that shows when it is pressed or disabled. */
export function Touch({ style, selected, onPress, ...rest }: TouchProps) {
  return (
    <Pressable
      role="button"
      {...(selected !== undefined && { [SELECTED]: selected })}
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
