import type { ViewProps } from 'react-native';

/** A phone's touch moves no focus. */
export const quickTouch: ViewProps = {};
