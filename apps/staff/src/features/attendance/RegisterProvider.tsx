import { dayList, tallyOf } from '@rollbook/core/attendance/day-list';
import { isOpen } from '@rollbook/core/attendance/records';
import type { Pupil, Register } from '@rollbook/core/attendance/schema';
import { namesakesIn, sortedByName } from '@rollbook/core/children/names';
import { unique } from '@rollbook/core/shared/collections';
import { isWithin, weekdayOf, type LocalDate } from '@rollbook/core/shared/dates';
import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { pendingKey, useNotSavedKeys, useRegister } from '@/src/features/sync/hooks';
import { useFormats } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useModule, useWorkspace, type PlacedClass } from '@/src/state/workspace';
import { restoreDrafts } from './drafts';
import { createRegisterStore, RegisterContext, type Row } from './store';

const NOBODY: Pupil[] = [];

/**
 * The day's lessons, and those taken off the timetable that have marks on it or are on screen. Falling back to the
 * whole day from one of those would turn her next tap into a day mark. With the Timetable module off, only a lesson
 * that is already on screen stays.
 */
function lessonsOn(register: Register | undefined, date: LocalDate, chosenSlotId: string | null, timetable: boolean) {
  if (!register) return { slots: [], formerSlotIds: [] };
  const isOffered = (id: string) => timetable || id === chosenSlotId;
  const slots = register.slots
    .filter((slot) => slot.weekday === weekdayOf(date) && isOffered(slot.id))
    .sort((a, b) => a.startTime.localeCompare(b.startTime));
  const marked = register.marks.flatMap((mark) => (mark.date === date && mark.status && mark.slotId) || []);
  const former = unique([...marked.filter(isOffered), ...(chosenSlotId ? [chosenSlotId] : [])]).sort();
  return { slots, formerSlotIds: former.filter((id) => !register.slots.some((slot) => slot.id === id)) };
}

interface Props {
  group: PlacedClass;
  date?: LocalDate;
  slotId?: string;
  children: ReactNode;
}

/** Feeds the synced register into the screen's store. Its children do not render when it does. */
export function RegisterProvider({ group, children: screen, ...start }: Props) {
  const userId = useWorkspace().user.id;
  const formats = useFormats();
  const timetable = useModule('timetable');
  const today = useToday(group.location.timeZone);
  const [store] = useState(() =>
    createRegisterStore(group.id, {
      today,
      chosenDate: start.date && start.date !== today ? start.date : null,
      chosenSlotId: start.slotId ?? null,
    }),
  );
  const date = useStore(store, (state) => state.chosenDate) ?? today;
  const chosenSlotId = useStore(store, (state) => state.chosenSlotId);
  const query = useRegister(group.id, { from: date, to: date });
  const notSaved = useNotSavedKeys();
  const register = query.data;
  const pupils = register?.children ?? NOBODY;
  const sorted = useMemo(() => sortedByName(pupils, formats), [pupils, formats]);
  const namesakes = useMemo(() => namesakesIn(pupils), [pupils]);

  useEffect(() => void restoreDrafts(userId), [userId]);

  useLayoutEffect(() => {
    const { slots, formerSlotIds } = lessonsOn(register, date, chosenSlotId, timetable);
    const offered = [...slots.map((slot) => slot.id), ...formerSlotIds];
    const slotId = offered.find((id) => id === chosenSlotId) ?? null;
    const list = register ? dayList({ ...register, children: sorted }, date, slotId) : [];
    const before = store.getState().rows;
    const rows: Record<string, Row> = {};
    for (const row of list) {
      const key = pendingKey(row.child.id, date, slotId);
      const saving = register?.pending.has(key) ? 'pending' : notSaved.has(key) ? 'notSaved' : null;
      const { child, mark, request } = row;
      const namesake = namesakes.has(child.id);
      const old = before[child.id];
      const same = old?.key === key && old.child === child && old.mark === mark && old.request === request;
      rows[child.id] =
        same && old.saving === saving && old.namesake === namesake ? old : { ...row, key, saving, namesake };
    }
    const requests = register?.requests ?? [];
    const closure = register?.closures.find((each) => isWithin(date, each));
    store.show(
      {
        date,
        today,
        slotId,
        slots,
        formerSlotIds,
        rows,
        loaded: register !== undefined,
        closed: register && !isOpen(register, date) ? { name: closure?.name } : null,
        children: list.map((row) => row.child),
        tally: tallyOf(list),
        requests: { all: requests, pending: requests.map(({ id }) => id).filter((id) => register?.pending.has(id)) },
      },
      query,
    );
  }, [store, query, register, sorted, namesakes, notSaved, date, today, chosenSlotId, timetable]);

  return <RegisterContext value={store}>{screen}</RegisterContext>;
}
