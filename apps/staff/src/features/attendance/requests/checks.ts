import { findOverlap } from '@rollbook/core/attendance/requests/decisions';
import { coveredDays, earliestStart, withLastDay } from '@rollbook/core/attendance/requests/rules';
import { MAX_DAYS_BACK, requestFaults, type NewRequest } from '@rollbook/core/attendance/requests/schema';
import type { AbsenceRequest, Register } from '@rollbook/core/attendance/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';

// A queued edit is answered much later, so a form first tries the server's rules on the device's copies.

const calendarsOf = (registers: readonly Register[], childId: string) =>
  registers.flatMap((register) => {
    const child = register.children.find(({ id }) => id === childId);
    return child?.spans.map((span) => ({ ...register, ...span, bookings: child.bookings })) ?? [];
  });

const requestsOf = (registers: readonly Register[]) => registers.flatMap((register) => register.requests);

/** Throws the fault that refuses a new request's days, or gives the request that it would overlap. */
export function checkNewRequest(asked: NewRequest, registers: readonly Register[], today: LocalDate) {
  if (asked.from < earliestStart(today))
    throw requestFaults.tooFarBack({ field: 'from', values: { most: MAX_DAYS_BACK } });
  const days = coveredDays(asked, calendarsOf(registers, asked.childId));
  if (days.length === 0) throw requestFaults.noEnrolledDay({ field: 'from' });
  return findOverlap({ id: '', childId: asked.childId, days }, requestsOf(registers));
}

/** Throws the fault that refuses a new last day. */
export function checkLastDay(request: AbsenceRequest, to: LocalDate, registers: readonly Register[]) {
  const change = { to, approveNow: false, newId: '', at: request.createdAt };
  withLastDay(request, requestsOf(registers), calendarsOf(registers, request.childId), change);
}
