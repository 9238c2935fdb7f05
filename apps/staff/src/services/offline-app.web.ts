/** Installs the service worker. A new release takes over once every tab of the old one has closed. */
export function keepAppOffline() {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  // Asks the browser not to evict the queue when the disk runs low.
  navigator.storage?.persist?.().catch(() => undefined);
}
