import { isDayEdit } from '@rollbook/core/attendance/edit-schema';
import type { EditDraft } from './entry';
import type { ConflictNotice, NotSaved } from './notices';

/** The fresh edit behind "Use mine". It is based on the value that the notice showed, so a later one wins again. */
export function draftOfMine({ entry: { edit }, conflict }: ConflictNotice): EditDraft | undefined {
  if (edit.kind === 'decide') return conflict.kind === 'decided' ? { ...edit, seen: conflict.theirs } : undefined;
  if (!isDayEdit(edit)) return undefined;
  if (conflict.kind !== 'lost' && conflict.kind !== 'skipped') return undefined;
  const marks = [{ childId: conflict.childId, ...conflict.mine, base: conflict.stamp }];
  return { kind: 'mark', classId: edit.classId, date: edit.date, slotId: edit.slotId, marks };
}

/** Causes that no later attempt can get past. */
const FINAL = [
  'requestWithdrawn',
  'notYourEdit',
  'childTwice',
  'unknownSlot',
  'timeOutsideDay',
  'leftBeforeArrived',
  'visitsOverlap',
  'tooFarBack',
];

/** The part of an edit that was not saved, to send once more. */
export function draftOfUnsaved({ entry, childId, code }: NotSaved): EditDraft | undefined {
  if (FINAL.includes(code)) return undefined;
  const edit = entry?.edit;
  if (childId && (edit?.kind === 'fill' || edit?.kind === 'handOver')) return { ...edit, childIds: [childId] };
  if (childId && edit?.kind === 'mark')
    return { ...edit, marks: edit.marks.filter((mark) => mark.childId === childId) };
  return edit;
}

/** Whether two people disagree about the child being in the building. */
export const disputesPresence = ({ conflict }: ConflictNotice) =>
  (conflict.kind === 'lost' || conflict.kind === 'skipped') &&
  (conflict.mine.status === 'present') !== (conflict.theirs.status === 'present');

/** Whether a change that was not saved says that the child is in the building. */
export function claimsPresence({ entry, childId }: NotSaved): boolean {
  const edit = entry?.edit;
  if (edit?.kind === 'mark')
    return edit.marks.some((mark) => mark.status === 'present' && mark.childId === (childId ?? mark.childId));
  return edit?.kind === 'fill' || edit?.kind === 'handOver' || (edit?.kind === 'wentHome' && !edit.wentHome);
}
