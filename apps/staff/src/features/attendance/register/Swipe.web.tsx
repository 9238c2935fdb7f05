import { lazy, Suspense, type ReactNode } from 'react';
import { Spinner } from '@/components/ui/Loaded';
import type { SwipeProps } from './SwipeGesture';

const Still = ({ children }: SwipeProps): ReactNode => children;

const Lazy = lazy(() =>
  import('./SwipeGesture').then(
    (module) => ({ default: module.Swipe }),
    () => ({ default: Still }),
  ),
);

/** Only a touch screen fetches the gesture library, and the register works if that fails. */
export function Swipe(props: SwipeProps) {
  if (navigator.maxTouchPoints === 0) return props.children;
  return (
    <Suspense fallback={<Spinner />}>
      <Lazy {...props} />
    </Suspense>
  );
}

/** A scrolling element would otherwise keep sideways touches for the browser. */
export const swipeableList = { touchAction: 'pan-y pinch-zoom' };
