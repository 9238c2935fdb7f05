import { isEnrolled } from '@rollbook/core/attendance/records';
import { fullName, namesakesIn, sortedByName } from '@rollbook/core/children/names';
import { useMemo } from 'react';
import { useClassesToday } from '@/src/features/attendance/today/useClassesToday';
import { useFormats } from '@/src/locales/language';
import { useClasses, useLocation } from '@/src/state/workspace';

/** The location's present and coming children. They come from the registers, so their numbers are there offline. */
export function useChildOptions() {
  const formats = useFormats();
  const classes = useClasses();
  const { registers, today, query } = useClassesToday(classes, useLocation().timeZone);
  const options = useMemo(() => {
    const placed = classes.flatMap(({ id, name }) =>
      (registers.get(id)?.children ?? []).map((child) => ({ ...child, className: name })),
    );
    const coming = placed.filter((child) => child.spans.some((span) => span.from > today));
    const present = placed.filter((child) => isEnrolled(child, today));
    const children = [...new Map([...coming, ...present].map((child) => [child.id, child])).values()];
    const namesakes = namesakesIn(children);
    return sortedByName(children, formats).map((child) => ({
      value: child.id,
      label: [fullName(child), child.className, namesakes.has(child.id) && formats.date(child.birthDate)]
        .filter(Boolean)
        .join(' · '),
      contacts: child.contacts,
    }));
  }, [classes, registers, today, formats]);
  return { options, query };
}
