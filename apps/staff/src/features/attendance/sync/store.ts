import { create } from 'zustand';
import { afterPaint } from '@/src/services/paint';
import type { Engine, Snapshot } from './engine/engine';

/** The signed-in user's engine, and the snapshot of it that every screen reads through selectors. */
export const useEngine = create<{ engine?: Engine; snapshot?: Snapshot }>(() => ({}));

export const setEngine = (engine: Engine | undefined) => useEngine.setState({ engine, snapshot: engine?.snapshot() });

let held: Promise<void> | undefined;

export function announceChange() {
  if (!held) setEngine(useEngine.getState().engine);
}

/** Keeps the engine's changes from the screens until the next frame is out, so that a tap is drawn first. */
export const holdChanges = () =>
  (held ??= afterPaint().then(() => {
    held = undefined;
    announceChange();
  }));
