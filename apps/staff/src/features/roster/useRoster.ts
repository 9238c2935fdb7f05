import { isEnrolled } from '@rollbook/core/attendance/records';
import type { RegisterChild } from '@rollbook/core/attendance/schema';
import { childrenApi } from '@rollbook/core/children/api';
import { namesakesIn, sortedByName } from '@rollbook/core/children/names';
import type { Leaver } from '@rollbook/core/children/schema';
import { isWithin, type LocalDate } from '@rollbook/core/shared/dates';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useRegister } from '@/src/features/attendance/sync/hooks';
import { useFormats, useT } from '@/src/locales/language';
import { useEvent } from '@/src/services/events';
import { useApi } from '@/src/services/queries';

export interface RosterRow {
  child: RegisterChild | Leaver;
  detail: string;
}

/** A class's children in three sorted groups. The first two come from the register, and so are there offline. */
export function useRoster(classId: string, today: LocalDate) {
  const t = useT('children');
  const formats = useFormats();
  const register = useRegister(classId, { from: today, to: today });
  const leavers = useApi(childrenApi.leavers, { params: { id: classId } });
  useEvent('workspace.changed', () => void leavers.refetch());

  // Coming back from a form shows the change even while the socket is down.
  const latest = useRef(register);
  useEffect(() => void (latest.current = register));
  useFocusEffect(useCallback(() => void latest.current.refetch(), []));

  const roster = register.data?.children;
  const gone = leavers.data?.items;
  const groups = useMemo(() => {
    const sorted = sortedByName(roster ?? [], formats);
    const nextStart = (child: RegisterChild) =>
      child.spans
        .map((span) => span.from)
        .filter((from) => from > today)
        .sort()[0];
    const current = sorted.filter((child) => isEnrolled(child, today));
    const later = sorted.filter((child) => !isEnrolled(child, today) && nextStart(child));
    const listed = new Set([...current, ...later].map((child) => child.id));
    const left = sortedByName(gone ?? [], formats).filter((child) => !listed.has(child.id));
    const namesakes = namesakesIn([...current, ...later, ...left]);

    const dated = (key: 'born' | 'movesAfter' | 'firstDay' | 'lastDay', date?: LocalDate | null) =>
      date && t(key, { date: formats.date(date) });
    const row = (child: RosterRow['child'], note?: string | null): RosterRow => ({
      child,
      detail: [namesakes.has(child.id) && dated('born', child.birthDate), note].filter(Boolean).join(' · '),
    });
    function ending({ spans, lastDay }: RegisterChild) {
      const end = spans.find((period) => isWithin(today, period))?.to;
      return end && end !== lastDay ? dated('movesAfter', end) : dated('lastDay', end);
    }
    return {
      current: current.map((child) => row(child, ending(child))),
      later: later.map((child) => row(child, dated('firstDay', nextStart(child)))),
      left: left.map((child) => row(child, dated('lastDay', child.lastDay) ?? t('neverStarted'))),
    };
  }, [roster, gone, today, formats, t]);

  return { ...groups, register, leavers };
}
