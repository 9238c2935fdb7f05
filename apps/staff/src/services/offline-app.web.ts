/** A page that is in view takes an update only after it has been left alone for this long. */
const IDLE_MS = 60_000;
const CHECK_MS = 5000;

/** Screens that only list things, or whose every tap is on disk at once. A roll call is never interrupted. */
const RESTING_SCREENS = /^\/(sign-in|newsfeed|attendance|classes|calendar|more|class\/[^/]+\/(attendance|children))?$/;

/** No form, dialog, open row or playing recording would be lost to a reload. */
function isAtRest() {
  const isInUse = (element: Element) => {
    if (element instanceof HTMLMediaElement) return !element.paused;
    const isEmptySignIn = location.pathname === '/sign-in' && element instanceof HTMLInputElement && !element.value;
    return !isEmptySignIn;
  };
  const parts = document.querySelectorAll('input, textarea, audio, video, [role=dialog], [role=alertdialog]');
  return RESTING_SCREENS.test(location.pathname) && ![...parts].some(isInUse);
}

/** Looks for a new release whenever the app comes to the front, and reloads into it at a safe moment. */
function followUpdates(registration: ServiceWorkerRegistration) {
  const { serviceWorker } = navigator;
  let worker = serviceWorker.controller;
  let touchedAt = -Infinity;

  function takeUpdate() {
    worker ??= serviceWorker.controller;
    const isLeftAlone = document.hidden || performance.now() - touchedAt > IDLE_MS;
    const isReplaced = worker !== serviceWorker.controller;
    if (!(isReplaced || registration.waiting) || !isLeftAlone || !isAtRest()) return;
    if (isReplaced) location.reload();
    else registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  }

  for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => (touchedAt = performance.now()), true);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => undefined);
    takeUpdate();
  });
  serviceWorker.addEventListener('controllerchange', takeUpdate);
  setInterval(takeUpdate, CHECK_MS);
  takeUpdate();
}

/** Installs the service worker, which keeps the app itself on the device. */
export function keepAppOffline() {
  // Asks the browser not to evict the queue when the disk runs low.
  navigator.storage?.persist?.().catch(() => undefined);
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register('/service-worker.js')
    .then(followUpdates)
    .catch(() => undefined);
}
