import type { GestureResponderEvent } from 'react-native';

/** Two taps are one double tap when they are this close in time and place. Rows of a list lie further apart. */
export const DOUBLE_TAP = { ms: 400, radius: 18 };

let last: { control: unknown; x: number; y: number; at: number } | undefined;

/** True for the second half of a double tap, if another control has meanwhile come under the finger. */
export function isStrayTap(event: GestureResponderEvent | undefined): boolean {
  // A press from a screen reader or a keyboard has no place.
  if (!event?.nativeEvent?.pageY) return false;
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  const control = event.currentTarget;
  if (last && last.control !== control && at - last.at < DOUBLE_TAP.ms) {
    if (Math.hypot(x - last.x, y - last.y) <= DOUBLE_TAP.radius) return true;
  }
  last = { control, x, y, at };
  return false;
}
