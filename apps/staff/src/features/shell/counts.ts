import { createContext, use, useId } from 'react';

/** What waits in a section, by its address. */
export const MenuCounts = createContext<Record<string, number>>({});

/** The props of a menu item's `Count`, and those that make screen readers say it after the item's name. */
export function useCount(href: string) {
  const id = useId();
  const value = use(MenuCounts)[href] ?? 0;
  return {
    count: { id, value },
    described: value > 0 ? { 'aria-describedby': id, accessibilityHint: String(value) } : undefined,
  };
}
