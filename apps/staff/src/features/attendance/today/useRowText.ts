import type { ClassRow } from '@rollbook/core/attendance/today/location-day';
import { namesakesIn } from '@rollbook/core/children/names';
import type { RegisterChild } from '@rollbook/core/attendance/schema';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useFormats, useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';

/** The name of any class at the member's locations, also one that the member does not teach. */
export function useClassName() {
  const { classes, otherClasses } = useWorkspace();
  return useMemo(() => {
    const names = new Map([...(otherClasses ?? []), ...classes].map(({ id, name }) => [id, name]));
    return (classId: string) => names.get(classId) ?? '';
  }, [classes, otherClasses]);
}

/** For a list of several classes: a child's class, where a hand-over has taken the child, and a namesake's birth date. */
export function useRowText(rows: readonly ClassRow[]) {
  const t = useT('tally');
  const ofChildren = useT('children');
  const formats = useFormats();
  const nameOf = useClassName();
  // Comparing names is slow, and a mark changes none.
  const children = useShallow((latest: RegisterChild[]) => latest)(rows.map((row) => row.child));
  const namesakes = useMemo(() => namesakesIn(children), [children]);

  return ({ child, classId, withClassId }: ClassRow, withClass = true): string => {
    const own = child.guestFrom ?? nameOf(classId);
    const handed = Boolean(child.guestFrom) || withClassId !== classId;
    return [
      handed ? t('handed', { from: own, to: nameOf(withClassId) }) : withClass && own,
      namesakes.has(child.id) && ofChildren('born', { date: formats.date(child.birthDate) }),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
