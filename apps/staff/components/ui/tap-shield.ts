import { DOUBLE_TAP } from './stray-tap';

const SIDE = 2 * DOUBLE_TAP.radius;

const shield = document.body.appendChild(document.createElement('div'));
shield.style.cssText = `position: fixed; z-index: 2147483647; width: ${SIDE}px; height: ${SIDE}px; visibility: hidden; touch-action: manipulation`;
// The focus stays where the first tap has put it.
shield.onmousedown = (event) => event.preventDefault();

let watcher: MutationObserver | undefined;

/**
 * The web's guard against double taps. If the tapped control gives way to anything else while a second tap may still
 * come, an invisible patch covers that spot for the rest of the time. It protects fields and links as well as buttons.
 */
export function shieldSpot({ currentTarget, clientX: x, clientY: y, detail }: MouseEvent) {
  watcher?.disconnect();
  const byKeyboard = detail === 0;
  if (byKeyboard) return;
  const control = currentTarget as Element;
  // The clock of animations, which also times the patch.
  const now = () => Number(document.timeline.currentTime);
  const until = now() + DOUBLE_TAP.ms;

  watcher = new MutationObserver((_changes, observer) => {
    const left = until - now();
    if (left > 0 && control.contains(document.elementFromPoint(x, y))) return;
    observer.disconnect();
    if (left <= 0) return;
    shield.style.left = `${x - DOUBLE_TAP.radius}px`;
    shield.style.top = `${y - DOUBLE_TAP.radius}px`;
    shield.animate({ visibility: ['visible', 'visible'] }, left);
  });
  watcher.observe(document.body, { childList: true, subtree: true });
}
