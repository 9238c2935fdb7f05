import { isDayEdit, requestIdOf, type Edit, type EditInput } from '@rollbook/core/attendance/edit-schema';
import { childrenNamedBy } from '@rollbook/core/attendance/edits';
import type { Register } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import type { LocalDate } from '@rollbook/core/shared/dates';
import type { Entry } from './stored';

type Unsigned<Each> = Each extends unknown ? Omit<Each, 'id' | 'deviceId' | 'userId'> : never;
export type EditDraft = Unsigned<EditInput>;

export const pendingKey = (childId: string, date: LocalDate, slotId: string | null | undefined) =>
  `${childId}/${date}/${slotId ?? ''}`;

/** The rows that an entry touches, or only those of one child. */
export function keysOf({ edit, children }: Entry, childId?: string | null): string[] {
  if (!isDayEdit(edit)) return [requestIdOf(edit)];
  return (childId ? [{ id: childId }] : children).map((child) => pendingKey(child.id, edit.date, edit.slotId));
}

function childIdsOf(edit: Edit, register: Register | undefined): string[] {
  switch (edit.kind) {
    case 'undoFill':
      return register?.marks.filter((mark) => mark.fillId === edit.fillId).map((mark) => mark.childId) ?? [];
    case 'ask':
      return [edit.childId];
    case 'decide':
    case 'lastDay':
      return register?.requests.filter((each) => each.id === edit.requestId).map((each) => each.childId) ?? [];
    default:
      return childrenNamedBy(edit);
  }
}

/** `register` is the one on screen, if the device holds it. */
export function entryFor(edit: Edit, register: Register | undefined, at: Date): Entry {
  const listed = new Map(register?.children.map((child) => [child.id, child]));
  const children = childIdsOf(edit, register).map((childId) => {
    const child = listed.get(childId);
    return { id: childId, name: child ? fullName(child) : '' };
  });
  const entry = { format: 1, id: edit.id, at: at.toISOString(), edit, children } as const;
  if (edit.kind === 'ask') return { ...entry, classId: edit.classId, days: { from: edit.from, to: edit.to } };
  if (isDayEdit(edit)) return { ...entry, classId: edit.classId, days: { from: edit.date, to: edit.date } };
  const request = register?.requests.find((each) => each.id === edit.requestId);
  return {
    ...entry,
    classId: register?.classId ?? null,
    days: request ? { from: request.from, to: request.to } : null,
  };
}

export { entrySchema } from './stored';
