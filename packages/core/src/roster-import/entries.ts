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

/** Reads the first filled cell among a row's columns of that role. */
function readerOf(role: Role, roles: Role[]): (cells: string[]) => string | undefined {
  const places = roles.flatMap((each, at) => (each === role ? at : []));
  const clean = FAMILY_NAME.test(role ?? '') ? String : withoutNull;
  const filled = (cells: string[]) => places.map((at) => clean(cells[at] ?? '')).filter(Boolean);
  // Allergies and medication may have a column each.
  if (role === 'careNote') return (cells) => filled(cells).join('\n');
  return (cells) => cells[places.find((at) => clean(cells[at] ?? '')) ?? -1];
}

export function entriesOf({ rows, roles, columns }: ReturnType<typeof mapColumns>): Entry[] {
  const readers = new Map(unique(roles).map((role) => [role, readerOf(role, roles)]));
  const contactHeaders = CONTACT_NUMBERS.map(
    (number) => columns.find(({ role }) => role?.startsWith(`parent${number}.`) && /name$/i.test(role))?.header ?? '',
  );
  return rows.map((row) => ({
    ...row,
    contactHeaders,
    cell: (role) => readers.get(role)?.(row.cells) ?? '',
    isShifted: row.cells.slice(roles.length).some(Boolean),
  }));
}
