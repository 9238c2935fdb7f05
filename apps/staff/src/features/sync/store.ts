import { create } from 'zustand';
import type { Engine } from './engine/engine';

/** The signed-in user's engine. It notifies on every change inside the engine, and selectors read from that. */
export const useEngine = create<{ engine?: Engine }>(() => ({}));
