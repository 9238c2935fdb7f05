import type { ViewProps } from 'react-native';

/**
 * Props for a button that is tapped all morning. After a touch the browser plays a mouse's events and moves the focus,
 * which takes a fifth of the time until the paint. This skips both, but still leaves a note, so that the note is saved.
 */
export const quickTouch: ViewProps = {
  onPointerDown(event) {
    if (event.nativeEvent.pointerType === 'touch') event.preventDefault();
  },
  onPointerUp({ nativeEvent }) {
    const focused = document.activeElement as HTMLElement | null;
    if (nativeEvent.pointerType === 'touch' && focused !== document.body) focused?.blur();
  },
};
