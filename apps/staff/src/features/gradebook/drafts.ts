import { fullName } from '@rollbook/core/children/names';
import { OFF_SCALE, readGrade } from '@rollbook/core/gradebook/scales';
import type { Assessment, Grade, GradedChild } from '@rollbook/core/gradebook/schema';
import { createStore } from 'zustand';
import { currentLanguage } from '@/src/locales/language';
import { gradeQueue, subjectOf, useGradeQueue } from './queue';
import type { QueuedGrade } from './queued-grade';

export interface Cell {
  assessment: Assessment;
  child: GradedChild;
}

type Field = QueuedGrade['field'];

export const keyOf = ({ assessment, child }: Cell) => `${assessment.id} ${child.id}`;
export const nameOf = ({ assessment, child }: Cell) => `${fullName(child)}, ${assessment.name}`;

/** A cell's value or comment, with what this device has not yet sent laid over the stored one. */
export function useShown({ assessment, child }: Cell, grade: Grade | undefined, field: Field) {
  const subject = subjectOf({ assessmentId: assessment.id, childId: child.id, field });
  const pending = useGradeQueue(({ unsent }) => unsent.get(subject)?.item);
  const failed = useGradeQueue(({ unsent }) => unsent.get(subject)?.fault !== undefined);
  const stored = grade?.[field] ?? null;
  const text = pending ? pending.text : stored;
  // A change that follows a failed one starts from what the server has.
  return { text, seen: failed ? stored : text, pending: pending !== undefined, failed };
}

/** Resolves once the change is on the device. */
export async function queueChange(cell: Cell, field: Field, text: string | null, seen: string | null) {
  const { assessment, child } = cell;
  const place = { classId: assessment.classId, assessmentId: assessment.id, childId: child.id };
  await gradeQueue().add({ format: 1, ...place, label: nameOf(cell), field, text, seen });
}

/** What a cell holds that is not in the queue: text that is being typed or stored, or that could not be taken. */
interface Draft {
  cell: Cell;
  text: string;
  /** The value that the cell had when the typing began. */
  seen: string | null;
  typing: boolean;
  fault?: unknown;
}

export function createDrafts() {
  const store = createStore<Record<string, Draft | undefined>>(() => ({}));
  const held = (cell: Cell) => store.getState()[keyOf(cell)];
  const put = (cell: Cell, draft: Draft | undefined) => store.setState({ [keyOf(cell)]: draft });
  const valueOf = ({ cell, text }: Pick<Draft, 'cell' | 'text'>) =>
    text.trim() ? readGrade(cell.assessment.scale, text, currentLanguage()) : '';

  /** A draft that is being stored is what the server will have next. Any other draft has changed nothing yet. */
  function seenIn(cell: Cell, shown: string | null) {
    const draft = held(cell);
    if (!draft) return shown;
    return draft.typing || draft.fault ? draft.seen : valueOf(draft) || null;
  }

  function save(cell: Cell, text: string, shown: string | null) {
    const draft: Draft = { cell, text, seen: seenIn(cell, shown), typing: false };
    const value = valueOf(draft);
    if (value === null) return put(cell, { ...draft, fault: OFF_SCALE[cell.assessment.scale] });
    put(cell, draft);
    void queueChange(cell, 'value', value || null, draft.seen).then(
      () => void (held(cell) === draft && put(cell, undefined)),
      (fault: unknown) => void (held(cell) === draft && put(cell, { ...draft, fault })),
    );
  }

  /** Saves what was typed. Answers false while the cell holds something that could not be taken. */
  function commit(cell: Cell): boolean {
    const draft = held(cell);
    if (draft?.typing) save(cell, draft.text, draft.seen);
    return !held(cell)?.fault;
  }

  return {
    store,
    save,
    type: (cell: Cell, text: string, shown: string | null) =>
      put(cell, { cell, text, seen: seenIn(cell, shown), typing: true }),
    discard: (cell: Cell) => put(cell, undefined),
    commit,
    commitAll: () => Object.values(store.getState()).forEach((draft) => draft && commit(draft.cell)),
  };
}
export type Drafts = ReturnType<typeof createDrafts>;
