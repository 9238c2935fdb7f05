import { StyleSheet, View, type ViewStyle } from 'react-native';
import { dimming } from './dimming';
import { shieldSpot } from './tap-shield';
import type { TouchProps } from './Touch';

document.head.appendChild(document.createElement('style')).textContent =
  `button:enabled:active { opacity: ${dimming.pressed.opacity} }`;

/** The browser's own button. `Pressable` would render again at each hover, focus, press and release. */
export function Touch({ style, selected, disabled, onPress, ...rest }: TouchProps) {
  const webOnly = {
    'aria-pressed': selected,
    onClick(event: MouseEvent) {
      event.stopPropagation();
      shieldSpot(event);
      onPress();
    },
  };
  return (
    <View
      role="button"
      // Safari gives a button the focus only if it has this.
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      {...webOnly}
      {...rest}
      style={[!disabled && styles.enabled, style, disabled && dimming.disabled]}
    />
  );
}

const styles = StyleSheet.create({ enabled: { cursor: 'pointer', touchAction: 'manipulation' } as ViewStyle });
