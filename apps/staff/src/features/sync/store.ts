import { create } from 'zustand';
import { afterPaint } from './after-paint';
import type { Engine } from './engine/engine';

/** The signed-in user's engine. It notifies on every change inside the engine, and selectors read from that. */
export const useEngine = create<{ engine?: Engine }>(() => ({}));

let held: Promise<void> | undefined;

export function announceChange() {
  if (!held) useEngine.setState({});
}

/** Keeps the engine's changes from the screens until the next frame is out, so that a tap is drawn first. */
export const holdChanges = () =>
  (held ??= afterPaint().then(() => {
    held = undefined;
    announceChange();
  }));
