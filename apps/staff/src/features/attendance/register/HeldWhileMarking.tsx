import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegisterStore } from './store';

/** Longer than the gap between two marks when going down the list. */
const PAUSE_MS = 2500;

/**
 * Keeps its height until marking pauses. A request or a notice that arrives above the rows would otherwise push
 * another child under a thumb that is already on its way.
 */
export function HeldWhileMarking({ children }: { children: ReactNode }) {
  const store = useRegisterStore();
  const measured = useRef<number>(undefined);
  const [height, setHeight] = useState<number>();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((now, before) => {
      if (now.chosenDate !== before.chosenDate) setHeight(undefined);
      const tapped = now.tapped && now.tapped !== before.tapped;
      if (!tapped && !(now.revealed && now.revealed !== before.revealed)) return;
      setHeight(measured.current);
      clearTimeout(timer);
      timer = setTimeout(() => setHeight(undefined), PAUSE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  /** A touch in here means that the teacher has turned from the rows. */
  function release() {
    setHeight(undefined);
    return false;
  }

  return (
    <View
      testID="above-rows"
      onLayout={({ nativeEvent }) => (measured.current = nativeEvent.layout.height)}
      onStartShouldSetResponderCapture={release}
      style={height !== undefined && [styles.held, { height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ held: { overflow: 'hidden' } });
