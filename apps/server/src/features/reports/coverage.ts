import { reportQuery, type ReportQuery } from '@rollbook/core/reports/api';
import { dateIn, monthOf, type DateRange } from '@rollbook/core/shared/dates';
import { parseInput } from '@rollbook/core/shared/fields';
import { listLocations, requireLocation } from '#features/institution/queries';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';

export interface Coverage extends DateRange {
  locationIds: string[];
}

/** The locations and days of a report. Across time zones, "today" is the latest one. */
export async function coverageOf(db: Scope, caller: Staff, query: ReportQuery, now: Date): Promise<Coverage> {
  const { locationId } = query;
  const locations = locationId ? [await requireLocation(db, caller, locationId)] : await listLocations(db, caller);
  const to = query.to ?? locations.map(({ timeZone }) => dateIn(timeZone, now)).reduce((a, b) => (a > b ? a : b));
  const from = query.from ?? monthOf(to).from;
  // A period with an open end could not be checked until now.
  parseInput(reportQuery, { from, to });
  return { from, to, locationIds: locations.map(({ id }) => id) };
}
