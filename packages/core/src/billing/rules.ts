import type { Enrolment } from '../children/schema';
import { addDays, isWithin, monthOf, type LocalDate } from '../shared/dates';
import { billingFaults } from './faults';
import type { InvoiceStatus } from './schema';

const STEPS = {
  edit: ['draft', 'sent', 'overdue'],
  send: ['draft'],
  remind: ['sent', 'overdue'],
  pay: ['sent', 'overdue'],
  void: ['draft', 'sent', 'overdue'],
} satisfies Record<string, InvoiceStatus[]>;
export type Step = keyof typeof STEPS;

/** Where a step has already led. Taking it again changes nothing, so a lost reply does no harm. */
const TAKEN: Partial<Record<Step, InvoiceStatus[]>> = { send: ['sent', 'overdue'], pay: ['paid'], void: ['void'] };

export const allows = (status: InvoiceStatus, step: Step) => (STEPS[step] as InvoiceStatus[]).includes(status);

/** False for a step that was already taken. Throws the 409 for one that the status rules out. */
export function mustTake(status: InvoiceStatus, step: Step): boolean {
  if (allows(status, step)) return true;
  if (TAKEN[step]?.includes(status)) return false;
  if (status === 'draft') throw billingFaults.invoiceIsDraft();
  throw status === 'paid' ? billingFaults.invoiceIsPaid() : billingFaults.invoiceIsVoid();
}

/** The status of an issued invoice that is neither paid nor void. */
export const openStatus = (dueDate: LocalDate, today: LocalDate) => (today > dueDate ? 'overdue' : 'sent');

export const invoiceNumber = (prefix: string, sequence: number) => `${prefix}${String(sequence).padStart(4, '0')}`;

/** Whether counting on from `sequence` with this prefix would ever give a number again. */
export function wouldRepeat(prefix: string, sequence: number, number: string): boolean {
  const later = Number(number.slice(prefix.length));
  return Number.isInteger(later) && later > sequence && invoiceNumber(prefix, later) === number;
}

const REMINDER_DAYS = [0, 3, 7];
const MANUAL_PAUSE_MS = 24 * 60 * 60 * 1000;

interface Reminded {
  dueDate: LocalDate;
  remindersSent: number;
  remindedOn: LocalDate | null;
}

/** The day of the next automatic reminder. One that goes out late stands for all that were missed before it. */
export function nextReminderOn({ dueDate, remindersSent, remindedOn }: Reminded): LocalDate | null {
  if (remindersSent >= REMINDER_DAYS.length) return null;
  return REMINDER_DAYS.map((days) => addDays(dueDate, days)).find((day) => !remindedOn || day > remindedOn) ?? null;
}

/** When Remind may be used again, or null if it may be now. */
export function remindAgainAt(lastManualAt: string | null, now: Date): Date | null {
  const again = lastManualAt ? new Date(Date.parse(lastManualAt) + MANUAL_PAUSE_MS) : now;
  return again > now ? again : null;
}

export const monthKey = (date: LocalDate) => date.slice(0, 7);

interface Schedule {
  dayOfMonth: number;
  billedMonth: string | null;
  firstMonth?: string | null;
}

/** A plan's first day on or after `from`, in a month later than any that it has billed. */
export function billingDayFrom({ dayOfMonth, billedMonth, firstMonth }: Schedule, from: LocalDate): LocalDate {
  for (let offset = 0; ; offset++) {
    const day = addDays(monthOf(from, offset).from, dayOfMonth - 1);
    if (day >= from && monthKey(day) > (billedMonth ?? '') && monthKey(day) >= (firstMonth ?? '')) return day;
  }
}

/** The next day of a plan that is saved today. If this month's invoice was still to come, an earlier day does not lose it. */
export function rescheduled(schedule: Schedule, pending: LocalDate | null, today: LocalDate): LocalDate {
  const next = billingDayFrom(schedule, today);
  const isOwed = pending && monthKey(pending) === monthKey(today) && monthKey(today) >= (schedule.firstMonth ?? '');
  return isOwed && monthKey(next) > monthKey(today) ? today : next;
}

type Stays = readonly Pick<Enrolment, 'from' | 'to'>[];

export function hasLeftBy(stays: Stays, date: LocalDate): boolean {
  const last = stays.at(-1);
  return !last || (last.to !== null && last.to < date);
}

export const isBillable = (stays: Stays, date: LocalDate) => stays.some((stay) => isWithin(date, stay));

/** The first of a plan's days, from `day` on, on which the child is enrolled. Null if the child has left by then. */
export function nextBillableDay(schedule: Schedule, stays: Stays, day: LocalDate | null): LocalDate | null {
  while (day && !isBillable(stays, day)) day = hasLeftBy(stays, day) ? null : billingDayFrom(schedule, addDays(day, 1));
  return day;
}
