import type { Ref } from 'react';
import { Pressable, type View, type ViewProps } from 'react-native';
import { dimming } from './dimming';

export interface TouchProps extends ViewProps {
  onPress: () => void;
  /** Makes it a toggle for screen readers. */
  selected?: boolean;
  disabled?: boolean;
  ref?: Ref<View>;
}

/** The base of everything that can be tapped: a button that shows when it is pressed or disabled. */
export function Touch({ style, selected, onPress, ...rest }: TouchProps) {
  return (
    <Pressable
      role="button"
      aria-selected={selected}
      {...rest}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && dimming.pressed, rest.disabled && dimming.disabled]}
    />
  );
}
