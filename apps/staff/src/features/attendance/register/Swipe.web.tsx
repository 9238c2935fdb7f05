import { useRef } from 'react';
import { StyleSheet, View, type PointerEvent } from 'react-native';
import { DISTANCE, EDGE, type SwipeProps } from './swipe-shape';

/** The browser cancels a touch that becomes a scroll, so one that ends sideways is a swipe. */
export function Swipe({ onSwipe, children }: SwipeProps) {
  const start = useRef<number>(undefined);
  function begin({ nativeEvent: { pointerType, pageX }, target }: PointerEvent) {
    // React also passes on the touches of a dialog that a row has opened.
    const isOnList = !(target as unknown as Element).closest('input, textarea, [aria-modal]');
    start.current = pointerType === 'touch' && pageX > EDGE && isOnList ? pageX : undefined;
  }
  function end({ nativeEvent: { pageX } }: PointerEvent) {
    const distance = pageX - (start.current ?? pageX);
    start.current = undefined;
    if (Math.abs(distance) >= DISTANCE) onSwipe(distance < 0 ? 1 : -1);
  }
  return (
    <View onPointerDown={begin} onPointerUp={end} style={styles.fill}>
      {children}
    </View>
  );
}

/** A scrolling element would otherwise keep sideways touches for the browser. */
export const swipeableList = { touchAction: 'pan-y pinch-zoom' };

const styles = StyleSheet.create({ fill: { flex: 1 } });
