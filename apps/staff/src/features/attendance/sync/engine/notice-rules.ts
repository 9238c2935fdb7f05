import { sameValue } from '@rollbook/core/attendance/edits';
import type { Register } from '@rollbook/core/attendance/schema';
import memoizeOne from 'memoize-one';
import { keysOf } from './entry';
import type { ConflictNotice, NotSaved } from './notices';
import type { Entry } from './stored';
import { markKey } from './view';

const MARKING_KINDS = ['mark', 'fill'];

/** Whether a later edit is the teacher's new word on what a notice is about, so that the notice no longer holds. */
export function isReplacedBy({ entry, conflict }: ConflictNotice, later: Entry): boolean {
  const [was, now] = [entry.edit, later.edit];
  if (later.id === entry.id) return false;
  if (now.kind === 'undoFill') return now.fillId === entry.id;
  const isSameSort = was.kind === now.kind || (MARKING_KINDS.includes(was.kind) && MARKING_KINDS.includes(now.kind));
  const [key = ''] = keysOf(entry, conflict.childId);
  return isSameSort && later.at >= entry.at && keysOf(later).includes(key);
}

/** Whether the register, in a state later than the conflict, now says what the teacher wanted. */
export function isSettledIn({ entry, conflict }: ConflictNotice, register: Register): boolean {
  if ((conflict.kind !== 'lost' && conflict.kind !== 'skipped') || register.classId !== entry.classId) return false;
  const [key] = keysOf(entry, conflict.childId);
  const mark = register.marks.find((each) => each.childId === conflict.childId && markKey(each) === key);
  return mark !== undefined && mark.stamp > (conflict.stamp ?? 0) && sameValue(mark, conflict.mine);
}

/** Gives a function that leaves one notice per child and day: none for a row that has a later edit, sent or not. */
export function createNoticeFilter() {
  return memoizeOne((all: { conflicts: ConflictNotice[]; notSaved: NotSaved[] }, queued: Entry[]) => {
    const later = [...queued, ...all.conflicts.map(({ entry }) => entry)];
    const isReplaced = (notice: ConflictNotice) =>
      later.some((entry) => isReplacedBy(notice, entry) && (entry.at > notice.entry.at || queued.includes(entry)));
    return all.conflicts.some(isReplaced)
      ? { ...all, conflicts: all.conflicts.filter((notice) => !isReplaced(notice)) }
      : all;
  });
}
