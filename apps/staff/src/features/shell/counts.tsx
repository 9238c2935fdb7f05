import { createContext, use, useId, useMemo, type ReactNode } from 'react';
import { useWaitingRequestCount } from '@/src/features/attendance/requests/count';
import { useUnreadThreads } from '@/src/features/chat/counts';

/** What waits in a section, by its address. */
const MenuCounts = createContext<Record<string, number>>({});

/** Counts once for the whole app. A change renders only the menu's items again. */
export function CountsProvider({ children }: { children: ReactNode }) {
  const unread = useUnreadThreads();
  const waiting = useWaitingRequestCount();
  const counts = useMemo(() => ({ '/chat': unread, '/attendance': waiting }), [unread, waiting]);
  return <MenuCounts value={counts}>{children}</MenuCounts>;
}

/** The props of a menu item's `Count`, and those that make screen readers say it after the item's name. */
export function useCount(href: string) {
  const id = useId();
  const value = use(MenuCounts)[href] ?? 0;
  return {
    count: { id, value },
    described: value > 0 ? { 'aria-describedby': id, accessibilityHint: String(value) } : undefined,
  };
}
