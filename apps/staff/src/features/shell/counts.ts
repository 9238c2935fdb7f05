import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { useWaitingRequestCount } from '@/src/features/attendance/requests/count';
import { useUnreadThreads } from '@/src/features/chat/counts';

/** What waits in a section, by its address. */
const useMenuCounts = create<Record<string, number>>(() => ({}));

/** Counts once for the whole app. A change renders only its own item of the menu again. */
export function useCounting() {
  const unread = useUnreadThreads();
  const waiting = useWaitingRequestCount();
  useEffect(() => {
    useMenuCounts.setState({ '/chat': unread, '/attendance': waiting });
    return () => useMenuCounts.setState({}, true);
  }, [unread, waiting]);
}

/** The props of a menu item's `Count`, and those that make screen readers say it after the item's name. */
export function useCount(href: string) {
  const id = useId();
  const value = useMenuCounts((counts) => counts[href] ?? 0);
  return {
    count: { id, value },
    described: value > 0 ? { 'aria-describedby': id, accessibilityHint: String(value) } : undefined,
  };
}
