import { useIsFocused } from '@react-navigation/native';
import { calendarDays, type CalendarDay } from '@rollbook/core/calendar/days';
import { closuresApi } from '@rollbook/core/closures/api';
import { eventsApi } from '@rollbook/core/events/api';
import type { DateRange, LocalDate } from '@rollbook/core/shared/dates';
import { timetableApi } from '@rollbook/core/timetable/api';
import { minuteOfDay } from '@rollbook/core/timetable/times';
import { useEffect, useMemo } from 'react';
import type { Loadable } from '@/components/ui/Loaded';
import { useRegisters } from '@/src/features/attendance/sync/hooks';
import { isOffline } from '@/src/services/api-error';
import { useApi, usePagedApi } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useOnline } from '@/src/state/connection';
import { useClasses, useLocation, useModule } from '@/src/state/workspace';

const NONE: never[] = [];

/** The lessons and closures in the device's copies of these classes' registers, which know no earlier timetable. */
function useHeld(classIds: string[], today: LocalDate) {
  const { data: registers } = useRegisters(classIds, today);
  return useMemo(() => {
    const closures = registers?.[0]?.closures;
    return (
      closures && {
        closures,
        slots: registers.flatMap(({ classId, slots }) =>
          slots.map((slot) => ({ ...slot, classId, since: today, until: null })),
        ),
      }
    );
  }, [registers, today]);
}

/** The days of a period at the chosen location, for one class or all. Coming back to the screen fetches them again. Offline, what was not fetched comes from the registers, which hold no events. */
export function useCalendar({ from, to }: DateRange, classId: string | undefined): Loadable<CalendarDay[]> {
  const location = useLocation();
  const classes = useClasses();
  const focused = useIsFocused();
  const [hasSlots, hasEvents] = [useModule('timetable'), useModule('events')];
  const locationId = location.id;
  const closureQuery = useApi(closuresApi.list, { query: { locationId } }, { enabled: focused });
  const today = useToday(location.timeZone);
  // All periods to come share one answer.
  const past = from < today ? { from, to } : {};
  const slotQuery = useApi(timetableApi.list, { query: { locationId, ...past } }, { enabled: focused && hasSlots });
  const eventQuery = usePagedApi(
    eventsApi.list,
    { query: { locationId, from, to } },
    { enabled: focused && hasEvents },
  );

  const { hasNextPage, isFetching, error, fetchNextPage, data: loaded } = eventQuery;
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [hasNextPage, isFetching, error, fetchNextPage, loaded]);

  const queries = [closureQuery, ...(hasSlots ? [slotQuery] : []), ...(hasEvents ? [eventQuery] : [])];
  const failure = queries.find((query) => query.error)?.error;
  const offline = !useOnline() || isOffline(failure);
  const held = useHeld(offline && focused ? classes.map(({ id }) => id) : NONE, today);

  const closures = closureQuery.data?.items ?? held?.closures;
  const slots = hasSlots ? (slotQuery.data?.items ?? held?.slots) : NONE;
  const events = hasEvents ? ((hasNextPage ? undefined : loaded) ?? (held && NONE)) : NONE;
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

  return {
    data,
    error: failure ?? (held && 'offline'),
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
