import { createContext, use, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

/** How far under the window's top edge the screens begin. */
export const DistanceFromTop = createContext(0);

/** Fills its parent, less what the keyboard covers. A browser resizes the page by itself. */
export function AboveKeyboard(props: ViewProps) {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setOpen(true));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setOpen(false));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return (
    <KeyboardAvoidingView
      {...props}
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      keyboardVerticalOffset={use(DistanceFromTop)}
      // Edge to edge, Android reports a hidden keyboard as high as the system bars, which would leave a gap.
      enabled={Platform.OS === 'ios' || open}
    />
  );
}
