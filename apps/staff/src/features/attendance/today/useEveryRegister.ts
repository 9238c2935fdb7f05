import { dateIn, earliest, latest, type LocalDate } from '@rollbook/core/shared/dates';
import { useMemo } from 'react';
import { useClock } from '@/src/state/clock';
import { useWorkspace } from '@/src/state/workspace';
import { useViews } from '../sync/hooks';

/** The registers of the member's classes at every location, for days that include each location's today. */
export function useEveryRegister() {
  const { classes, locations } = useWorkspace();
  const classIds = useMemo(() => classes.filter((each) => !each.archived).map((each) => each.id), [classes]);
  // The clock's value must be plain, so the dates travel as one text.
  const todays = useClock((now) => locations.map(({ timeZone }) => dateIn(timeZone, now)).join()).split(
    ',',
  ) as LocalDate[];
  return useViews(classIds, { from: earliest(todays), to: latest(todays) }).data;
}
