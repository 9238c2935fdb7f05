import type { ReactNode } from 'react';

/** Far enough that a sloppy tap or a slanted scroll never changes the day. */
export const DISTANCE = 90;
/** The left edge belongs to the system's Back gesture. */
export const EDGE = 24;

export interface SwipeProps {
  onSwipe: (step: -1 | 1) => void;
  children: ReactNode;
}
