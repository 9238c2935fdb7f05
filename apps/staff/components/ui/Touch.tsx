import type { Ref } from 'react';
import { Pressable, type View, type ViewProps } from 'react-native';
import { dimming } from './dimming';
import { isStrayTap } from './stray-tap';

export interface TouchProps extends ViewProps {
  onPress: () => void;
  /** Makes it a toggle for screen readers. */
  selected?: boolean;
  disabled?: boolean;
  ref?: Ref<View>;
}

/**
 * The base of everything that can be tapped: a button that shows when it is pressed or disabled. It ignores the second
 * half of a double tap that began on another control. Give it a new `key` when it comes to mean something else.
 */
export function Touch({ style, selected, onPress, ...rest }: TouchProps) {
  return (
    <Pressable
      role="button"
      aria-selected={selected}
      {...rest}
      onPress={(event) => isStrayTap(event) || onPress()}
      style={({ pressed }) => [style, pressed && dimming.pressed, rest.disabled && dimming.disabled]}
    />
  );
}
