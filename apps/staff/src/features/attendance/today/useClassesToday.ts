import { locationDay } from '@rollbook/core/attendance/today/location-day';
import type { Class } from '@rollbook/core/classes/schema';
import { dateIn } from '@rollbook/core/shared/dates';
import { useMemo } from 'react';
import { useFormats } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useOnline } from '@/src/state/connection';
import { syncTimeOf } from '../sync/engine/registers';
import { useRegisters } from '../sync/hooks';
import { useEngine } from '../sync/store';
import { classRows } from './class-rows';

/** Today's state of some classes of one location, from this device's copies. Rows come by class, then by name. */
export function useClassesToday(classes: Class[], timeZone: string) {
  const today = useToday(timeZone);
  const formats = useFormats();
  const classIds = useMemo(() => classes.map((each) => each.id), [classes]);
  const query = useRegisters(classIds, today);
  const { data } = query;
  const state = useMemo(() => {
    const registers = new Map(data?.map((register) => [register.classId, register]));
    return {
      registers,
      rows: locationDay(
        (data ?? []).map((register) => classRows(register, today, formats)),
        today,
      ),
      missing: classes.filter((each) => !registers.has(each.id)),
    };
  }, [data, classes, formats, today]);
  // The oldest copy says how far the whole can be trusted.
  const syncedAt = useEngine(({ snapshot }) => {
    const sources = classIds.flatMap((classId) => snapshot?.sourceFor(classId, { from: today, to: today }) ?? []);
    return sources.flatMap((source) => syncTimeOf(source) ?? []).sort()[0];
  });
  const stale = syncedAt !== undefined && dateIn(timeZone, new Date(syncedAt)) < today;
  const isLoading = useEngine(({ snapshot }) => snapshot?.isLoading ?? true);
  const online = useOnline();
  /** The missing classes may yet arrive, from the disk or from the server. */
  const arriving = state.missing.length > 0 && (isLoading || (query.isFetching && online));
  return { ...state, today, syncedAt, stale, query, arriving };
}
