import { useEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

/**
 * The keyboard's focus goes to the title of a screen that opens, and returns to the control that it was on when Back
 * uncovers the screen. Give the screen's view the answer as its `ref`.
 */
export function useScreenFocus(inFront: boolean): Ref<View> {
  const view = useRef<View>(null);
  const left = useRef<HTMLElement>(undefined);
  useEffect(() => {
    const screen = view.current as unknown as HTMLElement | null;
    if (!inFront || !screen) return;
    const title = screen.querySelector('h1');
    title?.setAttribute('tabindex', '-1');
    // A field may have taken the focus already, and so may a dialog.
    if (!screen.contains(document.activeElement) && !document.activeElement?.closest('[aria-modal]')) {
      (left.current?.isConnected ? left.current : title)?.focus({ preventScroll: true });
    }
    const note = ({ target }: FocusEvent) => (left.current = target as HTMLElement);
    screen.addEventListener('focusin', note);
    return () => screen.removeEventListener('focusin', note);
  }, [inFront]);
  return view;
}
