import { isDayEdit } from '@rollbook/core/attendance/edit-schema';
import { valueOf } from '@rollbook/core/attendance/edits';
import type { MarkValue } from '@rollbook/core/attendance/schema';
import { unique } from '@rollbook/core/shared/collections';
import { useFormats, useT } from '@/src/locales/language';
import { useLocation, useWorkspace } from '@/src/state/workspace';
import type { Entry } from './engine/stored';

const MOST_NAMES = 3;

export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** Says whom a queued edit is about and what it does, or with a `childId` only that child's part. It needs no membership. */
export function useEditWording() {
  const t = useT('sync');
  const shared = useT('common');
  const word = useT('attendanceWords');
  const formats = useFormats();

  const value = ({ status, reason, note }: MarkValue) =>
    dotted(word(status ?? 'notMarked'), reason && word(reason), note);

  return {
    value,

    who({ children }: Entry, childId?: string | null) {
      const names = children.filter((child) => !childId || child.id === childId).map((child) => child.name);
      const listed = names.length > 0 && names.length <= MOST_NAMES && names.every(Boolean);
      return listed ? names.join(', ') : t('children', { count: Math.max(1, names.length) });
    },

    what({ edit }: Entry, childId?: string | null): string {
      switch (edit.kind) {
        case 'mark': {
          const marks = edit.marks.filter((mark) => !childId || mark.childId === childId);
          return unique(marks.map((mark) => value(valueOf(mark)))).join(', ');
        }
        case 'fill':
          return word('present');
        case 'undoFill':
          return dotted(shared('undo'), word('notMarked'));
        case 'wentHome':
          return edit.wentHome ? word('wentHome') : t('stillHere');
        case 'visit':
          return t('timesCorrected');
        case 'handOver':
          return edit.toClassId ? t('handedOver') : t('handedBack');
        case 'ask':
          return t('request', { value: word(edit.reason) });
        case 'lastDay':
          return edit.to
            ? t('lastDay', { date: formats.date(edit.to, 'short') })
            : t('request', { value: word('withdrawn') });
        case 'decide':
          return t('request', { value: word(edit.approval) });
      }
    },
  };
}

/** Adds the times and the classes, as the member's institution has them. */
export function useWording() {
  const t = useT('sync');
  const formats = useFormats();
  const { classes } = useWorkspace();
  const { timeZone } = useLocation();
  return {
    ...useEditWording(),
    time: (at: string) => formats.instant(at, 'dateTime', timeZone),
    when: ({ edit, days, classId }: Entry) =>
      dotted(
        days && formats.range(days),
        classes.find((each) => each.id === classId)?.name,
        isDayEdit(edit) && edit.slotId && t('lesson'),
      ),
  };
}
