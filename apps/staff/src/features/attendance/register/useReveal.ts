import type { RegisterChild } from '@rollbook/core/attendance/schema';
import { useEffect, useRef } from 'react';
import { Keyboard, type FlatList, type NativeScrollEvent, type NativeSyntheticEvent, type View } from 'react-native';
import { space } from '@/src/theme/tokens';
import { useRegisterStore } from './store';

/** Scrolls just enough to show a row that has opened, also above the keyboard. Spread the result on the list. */
export function useReveal() {
  const store = useRegisterStore();
  const ref = useRef<FlatList<RegisterChild>>(null);
  const offset = useRef(0);

  useEffect(() => {
    function scroll() {
      const row = store.views.get(store.getState().revealed?.childId ?? '');
      const frame = ref.current?.getNativeScrollRef() as View | null | undefined;
      frame?.measureInWindow((_x, frameTop, _width, frameHeight) =>
        row?.measureInWindow((_left, top, _rowWidth, height) => {
          const below = top + height + space.xs - (frameTop + frameHeight);
          const distance = Math.min(top - frameTop, Math.max(0, below));
          if (distance !== 0) ref.current?.scrollToOffset({ offset: offset.current + distance, animated: true });
        }),
      );
    }
    const afterLayout = () => void requestAnimationFrame(scroll);
    const keyboard = Keyboard.addListener('keyboardDidShow', afterLayout);
    const unsubscribe = store.subscribe((now, before) => now.revealed !== before.revealed && afterLayout());
    return () => {
      keyboard.remove();
      unsubscribe();
    };
  }, [store]);

  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) => {
    offset.current = event.nativeEvent.contentOffset.y;
  };
  return { ref, onScroll, scrollEventThrottle: 16 };
}
