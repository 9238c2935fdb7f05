import type { LocalDate } from '@rollbook/core/shared/dates';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormats } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useModule, useWorkspace, type LocatedClass } from '@/src/state/workspace';
import { useWatch } from '../sync/hooks';
import { restoreDrafts } from './drafts';
import { createChoices, createRegisterStore, RegisterContext } from './store';
interface Props {
  group: LocatedClass;
  date?: LocalDate;
  slotId?: string;
  children: ReactNode;
}

/** Gives the register's parts their store, and keeps the day on screen fetched. */
export function RegisterProvider({ group: { id: classId, location }, date, slotId, children }: Props) {
  const userId = useWorkspace().user.id;
  const formats = useFormats();
  const timetable = useModule('timetable');
  const today = useToday(location.timeZone);
  const [choices] = useState(() =>
    createChoices({ chosenDate: date && date !== today ? date : null, chosenSlotId: slotId ?? null }),
  );
  const [views] = useState(() => new Map<string, View>());
  const store = useMemo(
    () => createRegisterStore(choices, views, { classId, today, formats, timetable }),
    [choices, views, classId, today, formats, timetable],
  );
  const shown = useStore(choices, (state) => state.chosenDate) ?? today;
  useWatch(
    useMemo(() => [classId], [classId]),
    { from: shown, to: shown },
  );
  useEffect(() => void restoreDrafts(userId), [userId]);

  return <RegisterContext value={store}>{children}</RegisterContext>;
}
