import { fullName } from '@rollbook/core/children/names';
import { gradebookApi } from '@rollbook/core/gradebook/api';
import { OFF_SCALE, readGrade } from '@rollbook/core/gradebook/scales';
import type { Assessment, Grade, Gradebook, GradedChild, GradeInput } from '@rollbook/core/gradebook/schema';
import { translator } from '@rollbook/core/locales/translator';
import pLimit, { type LimitFunction } from 'p-limit';
import { createStore } from 'zustand';
import { toast } from '@/components/ui/Toast';
import { currentLanguage } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { queryClient, refetch } from '@/src/services/queries';

export interface Cell {
  assessment: Assessment;
  child: GradedChild;
}

export const keyOf = ({ assessment, child }: Cell) => `${assessment.id} ${child.id}`;
export const nameOf = ({ assessment, child }: Cell) => `${fullName(child)}, ${assessment.name}`;

/** What a cell holds that the server does not. */
interface Draft {
  cell: Cell;
  text: string;
  state: 'typing' | 'saving' | 'failed';
  fault?: unknown;
}

function withGrade(book: Gradebook, grade: Grade): Gradebook {
  const items = book.items.map((item) =>
    item.id === grade.assessmentId
      ? { ...item, grades: [...item.grades.filter(({ childId }) => childId !== grade.childId), grade] }
      : item,
  );
  return { ...book, items };
}

/** Shows the stored grade at once. The averages follow with the next answer. */
export async function saveGrade({ assessment, child }: Cell, body: Partial<GradeInput>) {
  const grade = await request(gradebookApi.grade, { params: { assessmentId: assessment.id, childId: child.id }, body });
  queryClient.setQueriesData<Gradebook>(
    { queryKey: [gradebookApi.list.path] },
    (book) => book && withGrade(book, grade),
  );
  void refetch(gradebookApi.list);
}

function createDrafts() {
  const store = createStore<Record<string, Draft | undefined>>(() => ({}));
  const held = (cell: Cell) => store.getState()[keyOf(cell)];
  const put = (cell: Cell, draft: Draft | undefined) => store.setState({ [keyOf(cell)]: draft });
  /** Saves to one cell go in order, so that the last one given stands. */
  const turns = new Map<string, LimitFunction>();
  let watched = false;

  function fail(draft: Draft, fault: unknown) {
    put(draft.cell, { ...draft, state: 'failed', fault });
    if (!watched)
      toast(translator('gradebook', currentLanguage())('notSaved', { cell: nameOf(draft.cell), cause: '' }));
  }

  function save(cell: Cell, text: string) {
    const { scale } = cell.assessment;
    const value = text.trim() ? readGrade(scale, text, currentLanguage()) : '';
    const draft: Draft = { cell, text, state: 'saving' };
    if (value === null) return fail(draft, OFF_SCALE[scale]);
    put(cell, draft);
    const inTurn = turns.get(keyOf(cell)) ?? pLimit(1);
    turns.set(keyOf(cell), inTurn);
    void inTurn(() => saveGrade(cell, { value })).then(
      () => void (held(cell) === draft && put(cell, undefined)),
      (fault: unknown) => void (held(cell) === draft && fail(draft, fault)),
    );
  }

  /** Saves what was typed. Answers false while the cell holds something that is not on its scale. */
  function commit(cell: Cell): boolean {
    const draft = held(cell);
    if (draft?.state === 'typing') save(cell, draft.text);
    return held(cell)?.fault !== OFF_SCALE[cell.assessment.scale];
  }

  return {
    store,
    save,
    type: (cell: Cell, text: string) => put(cell, { cell, text, state: 'typing' }),
    discard: (cell: Cell) => put(cell, undefined),
    commit,
    /** For the screen that shows failures. Once it goes, what was being typed is saved, and a toast tells of a failure. */
    watch() {
      watched = true;
      return () => {
        watched = false;
        for (const draft of Object.values(store.getState())) if (draft) commit(draft.cell);
      };
    },
  };
}
export type Drafts = ReturnType<typeof createDrafts>;

const kept = new Map<string, Drafts>();

/** A member's drafts for a class. They outlive the screen, since a save may fail after the member has left it. */
export function draftsOf(memberId: string, classId: string): Drafts {
  const key = `${memberId} ${classId}`;
  const drafts = kept.get(key) ?? createDrafts();
  kept.set(key, drafts);
  return drafts;
}
