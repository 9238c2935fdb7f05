import { historyApi } from '@rollbook/core/attendance/history/api';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { childrenApi } from '@rollbook/core/children/api';
import type { Bookings } from '@rollbook/core/children/bookings';
import type { Named } from '@rollbook/core/children/names';
import type { Contact, Enrolment } from '@rollbook/core/children/schema';
import { isWithin, type LocalDate } from '@rollbook/core/shared/dates';
import type { RegisterView } from '@/src/features/attendance/sync/hooks';
import { useEveryRegister } from '@/src/features/attendance/today/useEveryRegister';
import { isOffline } from '@/src/services/api-error';
import { useEvent } from '@/src/services/events';
import { refetch, useApi } from '@/src/services/queries';
import { todayIn, useToday } from '@/src/state/clock';
import { useClass, useLocation, useWorkspace } from '@/src/state/workspace';

export interface Profile extends Named {
  birthDate: LocalDate;
  parents: Contact[];
  enrolments: Enrolment[];
  bookings: Bookings;
  careNote: string | null;
}

/** What the device's registers hold of a child, so that the contacts and the care note can be reached offline. */
function cachedProfile(registers: RegisterView[], childId: string): Profile | undefined {
  const found = registers.flatMap(({ classId, children }) =>
    children.filter((child) => child.id === childId && !child.guestFrom).map((child) => ({ ...child, classId })),
  );
  const enrolments = found.flatMap(({ classId, spans }) => spans.map((span) => ({ classId, ...span })));
  enrolments.sort((a, b) => a.from.localeCompare(b.from));
  // A class that the child has left no longer holds the contacts.
  const fullest = found.find((child) => child.contacts.length > 0) ?? found[0];
  return fullest && { ...fullest, parents: fullest.contacts, enrolments };
}

/** A child's profile, with the class, time zone and today of the child's own location, whichever location is chosen. */
export function useChild(childId: string) {
  const chosen = useLocation();
  const { classes, locations } = useWorkspace();
  const registers = useEveryRegister() ?? [];
  const query = useApi(childrenApi.get, { params: { id: childId } });
  const refused = Boolean(query.error) && !isOffline(query.error);
  const child: Profile | undefined = refused ? undefined : (query.data ?? cachedProfile(registers, childId));

  function holdsToday(enrolment: Enrolment) {
    const { locationId } = classes.find(({ id }) => id === enrolment.classId) ?? {};
    return isWithin(todayIn((locations.find(({ id }) => id === locationId) ?? chosen).timeZone), enrolment);
  }
  const classId = (child?.enrolments.find(holdsToday) ?? child?.enrolments.at(-1))?.classId;
  const { timeZone } = useClass(classId)?.location ?? chosen;

  useEvent('attendance.changed', (event) => {
    if (!child?.enrolments.some((each) => each.classId === event.classId)) return;
    for (const endpoint of [historyApi.childDays, historyApi.childHistory, requestsApi.list]) void refetch(endpoint);
  });

  return { child, query, registers, classId, timeZone, today: useToday(timeZone) };
}
