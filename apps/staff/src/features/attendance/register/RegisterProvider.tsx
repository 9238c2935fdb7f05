import * as z from 'zod';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { localDate } from '@rollbook/core/shared/fields';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormats } from '@/src/locales/language';
import { useAddressState } from '@/src/services/address-state';
import { useToday } from '@/src/state/clock';
import { useModule, useWorkspace, type LocatedClass } from '@/src/state/workspace';
import { useWatch } from '../sync/hooks';
import { restoreDrafts } from './drafts';
import { createChoices, createRegisterStore, FILTERS, RegisterContext } from './store';
/** Keeps the day, the lesson, the filter and the search in the address, so that a reload and Back return to them. */
function useChoicesInAddress(today: LocalDate) {
  const [date, setDate] = useAddressState('date', localDate);
  const [slotId, setSlotId] = useAddressState('slotId', z.string());
  const [filter, setFilter] = useAddressState('show', z.enum(FILTERS), 'all');
  const [search, setSearch] = useAddressState('search', z.string());
  const [choices] = useState(() =>
    createChoices({
      chosenDate: date && date !== today ? date : null,
      chosenSlotId: slotId ?? null,
      filter,
      search: search ?? null,
    }),
  );
  useEffect(
    () =>
      choices.subscribe((now, before) => {
        if (now.chosenDate !== before.chosenDate) setDate(now.chosenDate ?? undefined);
        if (now.chosenSlotId !== before.chosenSlotId) setSlotId(now.chosenSlotId ?? undefined);
        if (now.filter !== before.filter) setFilter(now.filter);
        if (now.search !== before.search) setSearch(now.search || undefined);
      }),
    [choices, setDate, setSlotId, setFilter, setSearch],
  );
  return choices;
}

/** Gives the register's parts their store, and keeps the day on screen fetched. */
export function RegisterProvider({ group, children }: { group: LocatedClass; children: ReactNode }) {
  const {
    id: classId,
    location: { timeZone },
  } = group;
  const userId = useWorkspace().user.id;
  const formats = useFormats();
  const timetable = useModule('timetable');
  const today = useToday(timeZone);
  const choices = useChoicesInAddress(today);
  const [views] = useState(() => new Map<string, View>());
  const store = useMemo(
    () => createRegisterStore(choices, views, { classId, timeZone, today, formats, timetable }),
    [choices, views, classId, timeZone, today, formats, timetable],
  );
  const shown = useStore(choices, (state) => state.chosenDate) ?? today;
  useWatch(
    useMemo(() => [classId], [classId]),
    { from: shown, to: shown },
  );
  useEffect(() => void restoreDrafts(userId), [userId]);

  return <RegisterContext value={store}>{children}</RegisterContext>;
}
