import type { Assessment, GradedChild } from '@rollbook/core/gradebook/schema';
import { Platform, type TextInput } from 'react-native';
import { createStore } from 'zustand';
import { keyOf, type Cell } from './drafts';

/** The chosen cell, and the way from one cell to its neighbours. `graded` is the cell that a grade has just led away from. */
export function createCursor() {
  const store = createStore<{ key?: string; graded?: string }>(() => ({}));
  const inputs = new Map<string, TextInput>();
  let grid: { assessments: Assessment[]; children: GradedChild[] } = { assessments: [], children: [] };

  const webInput = (key = '') =>
    Platform.OS === 'web' ? (inputs.get(key) as unknown as HTMLInputElement | undefined) : undefined;

  /** The next key replaces the cell's text. A phone does this itself; the web's `selectTextOnFocus` lags behind fast typing. */
  function choose(key: string, graded?: string) {
    store.setState({ key, graded });
    webInput(key)?.select();
  }

  return {
    store,
    lay: (shown: typeof grid) => void (grid = shown),
    register: (key: string, input: TextInput | null) => void (input ? inputs.set(key, input) : inputs.delete(key)),
    choose,
    /** The focus comes late on a phone, and returns when a dialog closes. Neither is a new choice. */
    focused: (key: string) => choose(key, key === store.getState().key ? store.getState().graded : undefined),
    /** For when the pad has grown over the chosen cell. */
    reveal: () => webInput(store.getState().key)?.scrollIntoView({ block: 'nearest', inline: 'nearest' }),
    /** At the edge of the grid it stays. */
    move(from: Cell, columns: number, rows: number, afterGrade = false) {
      const { assessments, children } = grid;
      const assessment = assessments[assessments.findIndex(({ id }) => id === from.assessment.id) + columns];
      const child = children[children.findIndex(({ id }) => id === from.child.id) + rows];
      const key = keyOf(assessment && child ? { assessment, child } : from);
      inputs.get(key)?.focus();
      choose(key, afterGrade ? keyOf(from) : undefined);
    },
  };
}
export type Cursor = ReturnType<typeof createCursor>;
