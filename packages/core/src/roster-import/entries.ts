import { unique } from '../shared/collections';
import { tidy } from '../shared/text';
import { withoutNull } from './cells';
import { suggestRoles } from './columns';
import { CONTACT_NUMBERS, type Column, type ImportFields, type Role } from './schema';
import type { Table, TableRow } from './tables';

/** A row whose cells are found by their columns' roles. */
export interface Entry extends TableRow {
  cell: (role: Role) => string;
  /** The header of each contact's name column, such as `Mother`. It is empty for a contact without one. */
  contactHeaders: string[];
  isShifted: boolean;
}

const SAMPLES = 20;
const FAMILY_NAME = /lastName$/;

export const shorten = (text: string) => tidy(text.slice(0, 80));

export function mapColumns(table: Table, index: number, mapping: ImportFields['mapping'] = {}) {
  const samples = table.headers.map((): string[] => []);
  for (const { cells, isHidden } of table.rows) {
    if (isHidden) continue;
    cells.forEach((cell, at) => cell && (samples[at]?.length ?? SAMPLES) < SAMPLES && samples[at]?.push(shorten(cell)));
  }
  // A hidden column is offered no role, and so takes none from a visible one. The manager can still give it one.
  const isShown = (at: number) => !table.hiddenColumns.includes(at + 1);
  const suggestions = suggestRoles(
    table.headers.map((header, at) => (isShown(at) ? header : '')),
    samples.map((cells, at) => (isShown(at) ? cells : [])),
    table.hasHeader,
  );
  const columns = suggestions.map((suggested, at): Column => {
    const id = `${index}.${at}`;
    const chosen = mapping[id];
    return {
      id,
      sheet: table.rows[0]?.sheet,
      position: at + 1,
      header: shorten(table.headers[at] ?? ''),
      example: samples[at]?.[0] ?? '',
      role: chosen === undefined ? suggested : chosen,
    };
  });
  return { ...table, columns, roles: columns.map(({ role }) => role) };
}

export function entriesOf({ rows, roles, columns }: ReturnType<typeof mapColumns>): Entry[] {
  const places = new Map(unique(roles).map((role) => [role, roles.flatMap((each, at) => (each === role ? at : []))]));
  const contactHeaders = CONTACT_NUMBERS.map(
    (number) => columns.find(({ role }) => role?.startsWith(`parent${number}.`) && /name$/i.test(role))?.header ?? '',
  );
  return rows.map((row) => ({
    ...row,
    contactHeaders,
    cell(role) {
      const cells = places.get(role)?.map((at) => row.cells[at] ?? '');
      if (!cells) return '';
      const filled = (FAMILY_NAME.test(role ?? '') ? cells : cells.map(withoutNull)).filter(Boolean);
      // Allergies and medication may have a column each.
      return role === 'careNote' ? filled.join('\n') : (filled[0] ?? '');
    },
    isShifted: row.cells.slice(roles.length).some(Boolean),
  }));
}
