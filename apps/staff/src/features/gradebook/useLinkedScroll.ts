import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** For this long after it was moved, a follower's own scroll events are only an echo. */
const ECHO_MS = 150;

function linkScrollViews() {
  const views: (ScrollView | null)[] = [];
  let leader = { side: 0, at: 0 };
  const propsOf = (side: number) => ({
    ref: (view: ScrollView | null) => void (views[side] = view),
    scrollEventThrottle: 1,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      if (leader.side !== side && Date.now() - leader.at < ECHO_MS) return;
      leader = { side, at: Date.now() };
      views[1 - side]?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false });
    },
  });
  return [propsOf(0), propsOf(1)] as const;
}

/** The props for two horizontal scroll views, of which each follows the other. */
export const useLinkedScroll = () => useState(linkScrollViews)[0];
