import { reportsApi, type ReportQuery } from '@rollbook/core/reports/api';
import {
  attendanceSection,
  invoicesSection,
  postsSection,
  rsvpSection,
  type Section,
} from '@rollbook/core/reports/sections';
import type { Loadable } from '@/components/ui/Loaded';
import { useFormats } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { useWorkspace } from '@/src/state/workspace';

export type ReportKind = 'financial' | 'activity';

/** A report's sections, once all have arrived. Those of modules that are off are left out. */
export function useReport(kind: ReportKind, query: ReportQuery, enabled: boolean): Loadable<Section[]> {
  const formats = useFormats();
  const { institution, locations } = useWorkspace();
  const on = new Set(institution.enabledModules);
  const wants = {
    invoices: kind === 'financial',
    attendance: kind === 'activity' && on.has('attendance'),
    activity: kind === 'activity' && (on.has('events') || on.has('newsfeed')),
  };
  const invoices = useApi(reportsApi.financial, { query }, { enabled: enabled && wants.invoices });
  const attendance = useApi(reportsApi.attendance, { query }, { enabled: enabled && wants.attendance });
  const activity = useApi(reportsApi.activity, { query }, { enabled: enabled && wants.activity });

  const parts = [wants.invoices && invoices, wants.attendance && attendance, wants.activity && activity].filter(
    (part) => part !== false,
  );
  const sections = [
    wants.invoices && invoices.data && invoicesSection(invoices.data, formats),
    wants.attendance &&
      attendance.data &&
      attendanceSection(attendance.data, formats, query.locationId ? [] : locations),
    wants.activity && activity.data && on.has('events') && rsvpSection(activity.data, formats),
    wants.activity && activity.data && on.has('newsfeed') && postsSection(activity.data, formats),
  ].filter((section) => typeof section === 'object');

  return {
    data: parts.every((part) => part.data) ? sections : undefined,
    error: parts.find((part) => part.error)?.error,
    isFetching: parts.some((part) => part.isFetching),
    refetch: () => Promise.all(parts.map((part) => part.refetch())),
  };
}
