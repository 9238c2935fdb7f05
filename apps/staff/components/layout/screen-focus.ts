import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone moves the focus between screens by itself. */
export const useScreenFocus = (_inFront: boolean): Ref<View> => null;
