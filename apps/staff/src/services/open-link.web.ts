/**
 * Call it within the tap, before any `await`, or a pop-up blocker stops it. On the web expo-web-browser would open a
 * small window that keeps a handle on this one.
 */
export const openLink = (url: string): void => void window.open(url, '_blank', 'noopener,noreferrer');
