import { useIsFocused } from '@react-navigation/native';
import { calendarDays, type CalendarDay } from '@rollbook/core/calendar/days';
import { closuresApi } from '@rollbook/core/closures/api';
import { eventsApi } from '@rollbook/core/events/api';
import type { DateRange } from '@rollbook/core/shared/dates';
import { timetableApi } from '@rollbook/core/timetable/api';
import { minuteOfDay } from '@rollbook/core/timetable/times';
import { useEffect, useMemo } from 'react';
import type { Loadable } from '@/components/ui/Loaded';
import { useApi, usePagedApi } from '@/src/services/queries';
import { useClasses, useLocation, useModule } from '@/src/state/workspace';

const NONE: never[] = [];

/** The days of a period at the chosen location, for one class or all. Coming back to the screen fetches them again. */
export function useCalendar({ from, to }: DateRange, classId: string | undefined): Loadable<CalendarDay[]> {
  const location = useLocation();
  const classes = useClasses();
  const focused = useIsFocused();
  const [hasSlots, hasEvents] = [useModule('timetable'), useModule('events')];
  const locationId = location.id;
  const closureQuery = useApi(closuresApi.list, { query: { locationId } }, { enabled: focused });
  const slotQuery = useApi(timetableApi.list, { query: { locationId } }, { enabled: focused && hasSlots });
  const eventQuery = usePagedApi(
    eventsApi.list,
    { query: { locationId, from, to } },
    { enabled: focused && hasEvents },
  );

  const { hasNextPage, isFetching, error, fetchNextPage, data: loaded } = eventQuery;
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [hasNextPage, isFetching, error, fetchNextPage, loaded]);

  const closures = closureQuery.data?.items;
  const slots = hasSlots ? slotQuery.data?.items : NONE;
  const events = hasEvents ? (hasNextPage ? undefined : loaded) : NONE;
  const data = useMemo(() => {
    if (!closures || !slots || !events) return undefined;
    const rank = new Map(classes.map(({ id }, at) => [id, at]));
    const rankOf = (slot: { classId: string }) => rank.get(slot.classId) ?? 0;
    return calendarDays({ from, to }, location, {
      closures,
      events: events.filter((event) => !classId || event.classIds.includes(classId)),
      slots: slots
        .filter((slot) => !classId || slot.classId === classId)
        .sort((a, b) => minuteOfDay(a.startTime) - minuteOfDay(b.startTime) || rankOf(a) - rankOf(b)),
    });
  }, [from, to, location, classes, classId, closures, slots, events]);

  const queries = [closureQuery, ...(hasSlots ? [slotQuery] : []), ...(hasEvents ? [eventQuery] : [])];
  return {
    data,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
