import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { DISTANCE, EDGE, type SwipeProps } from './swipe-shape';

export function Swipe({ onSwipe, children }: SwipeProps) {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('swipe')
        .runOnJS(true)
        .hitSlop({ left: -EDGE })
        .activeOffsetX([-30, 30])
        .failOffsetY([-20, 20])
        .onEnd(({ translationX }, finished) => {
          if (finished && Math.abs(translationX) >= DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
        }),
    [onSwipe],
  );
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={pan} touchAction="pan-y" userSelect="auto">
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

export const swipeableList = undefined;
