import { locationDay } from '@rollbook/core/attendance/today/location-day';
import { sortedByName } from '@rollbook/core/children/names';
import type { Class } from '@rollbook/core/classes/schema';
import { dateIn } from '@rollbook/core/shared/dates';
import { useMemo } from 'react';
import { useFormats } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useOnline } from '@/src/state/connection';
import { useRegisters } from '../sync/hooks';

/** Today's state of some classes of one location, from this device's copies. Rows come by class, then by name. */
export function useClassesToday(classes: Class[], timeZone: string) {
  const today = useToday(timeZone);
  const formats = useFormats();
  const classIds = useMemo(() => classes.map((each) => each.id), [classes]);
  const query = useRegisters(classIds, today);
  const { data } = query;

  const state = useMemo(() => {
    const registers = new Map(data?.map((register) => [register.classId, register]));
    const ordered = classes.flatMap((each) => {
      const register = registers.get(each.id);
      return register ? [{ ...register, children: sortedByName(register.children, formats) }] : [];
    });
    // The oldest copy says how far the whole can be trusted.
    const syncedAt = ordered.map((register) => register.syncedAt).sort()[0];
    return {
      registers,
      syncedAt,
      stale: syncedAt !== undefined && dateIn(timeZone, new Date(syncedAt)) < today,
      rows: locationDay(ordered, today),
      missing: classes.filter((each) => !registers.has(each.id)),
    };
  }, [data, classes, formats, today, timeZone]);

  const online = useOnline();
  /** The missing classes may yet arrive. */
  const arriving = query.isFetching && online;
  return { ...state, today, query, arriving };
}
