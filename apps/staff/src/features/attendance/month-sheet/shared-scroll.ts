import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** Keeps the blocks of a sheet on the same days. Only the one last touched leads, or they would chase each other. */
export function createSharedScroll() {
  const views = new Set<ScrollView>();
  let leader: ScrollView | null = null;
  let offset: number | undefined;
  return {
    join(view: ScrollView) {
      views.add(view);
      return () => void views.delete(view);
    },
    offset: () => offset,
    lead: (view: ScrollView | null) => void (leader = view),
    moved(view: ScrollView | null, x: number) {
      if (view !== leader) return;
      offset = x;
      for (const other of views) if (other !== view) other.scrollTo({ x, animated: false });
    },
  };
}
export type SharedScroll = ReturnType<typeof createSharedScroll>;

/** The props for one block's `ScrollView`. It starts where the others are, or else at `start`. */
export function useScrollWith(shared: SharedScroll, start: number) {
  const ref = useRef<ScrollView>(null);
  useEffect(() => (ref.current ? shared.join(ref.current) : undefined), [shared]);
  const lead = () => shared.lead(ref.current);
  const props: ScrollViewProps = {
    scrollEventThrottle: 16,
    onTouchStart: lead,
    onPointerEnter: lead,
    onLayout: () => ref.current?.scrollTo({ x: shared.offset() ?? start, animated: false }),
    onScroll: (event) => shared.moved(ref.current, event.nativeEvent.contentOffset.x),
  };
  return { ref, ...props };
}
