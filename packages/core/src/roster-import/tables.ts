import { searchable, tidy } from '../shared/text';
import { cleanCell, looksLikeDate } from './cells';
import { importFaults } from './faults';
import { isAdult, readLabel } from './labels';
import { LIMITS } from './schema';

/** A text file is one sheet without a name. */
export interface Sheet {
  name?: string;
  rows: string[][];
  isHidden?: boolean;
  /** Rows and columns are counted from 1. */
  hiddenRows?: ReadonlySet<number>;
  hiddenColumns?: number[];
}

export interface TableRow {
  row: number;
  sheet?: string;
  cells: string[];
  /** From a line such as `Class: Bees` above it. */
  section?: string;
  isHidden?: boolean;
}

/** All the rows that stand under the same header, wherever in the file. */
export interface Table {
  headers: string[];
  /** False if the headers are missing or in words that we do not know. */
  hasHeader: boolean;
  hiddenColumns: number[];
  rows: TableRow[];
}

const filled = (cells: string[]) => cells.filter(Boolean);
const holdsData = (cells: string[]) => cells.some((cell) => cell.includes('@')) || cells.some(looksLikeDate);
const TOTAL = /^(totals?|sum|count|celkem|pocet|osszesen|letszam|συνολο|συνολα)(?!\p{L})/u;
const isTotal = (cells: string[]) =>
  TOTAL.test(searchable(filled(cells)[0] ?? '')) && !holdsData(cells) && !/\d{5}/.test(cells.join());

/** A row of data may hold words of these kinds too, as in `Mother` or `Nursery`. */
const ALSO_IN_CELLS = ['person', 'className', 'site', 'bookedDays'];

export function isHeader(cells: string[]): boolean {
  if (holdsData(cells)) return false;
  const fields = filled(cells).flatMap((cell) => readLabel(cell)?.field ?? []);
  return fields.length >= 2 && fields.some((field) => !ALSO_IN_CELLS.includes(field));
}

/** The class in `Class: Bees`, whether that is one cell or two. */
function sectionOf(cells: string[]): string | undefined {
  const parts = filled(cells);
  const [label = '', name] = parts.length === 1 ? (parts[0] ?? '').split(':') : parts;
  return parts.length <= 2 && name && readLabel(label)?.field === 'className' ? tidy(name) : undefined;
}

const namesAdults = (cells: string[]) =>
  !holdsData(cells) &&
  cells
    .slice(1)
    .map(readLabel)
    .some((label) => isAdult(label) && label?.field === 'person');

/** Joins a header of two rows, where a merged `Mother` spans `Name`, `Phone` and `Email`. */
function joinHeaders(upper: string[], lower: string[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const [above = '', below = ''] = [upper[at], lower[at]];
    if (above) group = readLabel(above)?.field === 'person' ? above : '';
    return below ? `${group} ${below}`.trim() : above;
  });
}

/** Splits sheets into tables, leaving out titles, blank rows, repeated headers and totals. */
export function findTables(sheets: Sheet[]): Table[] {
  const tables = new Map<string, Table>();
  function tableFor(headers: string[], hasHeader: boolean, hiddenColumns: number[]) {
    const key = searchable([...headers, ...hiddenColumns].join('|'));
    const table = tables.get(key) ?? { headers: headers.map(tidy), hasHeader, hiddenColumns, rows: [] };
    tables.set(key, table);
    return table;
  }

  for (const { name: sheet, rows: raw, hiddenRows, hiddenColumns = [] } of sheets) {
    const rows = raw.map((cells) => cells.map(cleanCell));
    if (rows.some((cells) => cells.slice(LIMITS.columns).some(Boolean))) throw importFaults.listTooWide();
    const titles = new Set<string>();
    let above: TableRow[] = [];
    let table: Table | undefined;
    let section: string | undefined;

    for (let index = 0; index < rows.length; index++) {
      let cells = rows[index]?.slice(0, LIMITS.columns) ?? [];
      if (!cells.some(Boolean)) continue;
      const next = rows[index + 1] ?? [];
      if (namesAdults(cells) && isHeader(next) && next.join() !== cells.join()) {
        cells = joinHeaders(cells, next.slice(0, LIMITS.columns));
        index++;
      }
      const named = sectionOf(cells);
      if (isHeader(cells)) {
        table = tableFor(cells, true, hiddenColumns);
        // Sorting a sheet can move its header into the middle.
        for (const row of above) {
          if (filled(row.cells).length > 2 && row.cells.some(looksLikeDate)) table.rows.push(row);
          else titles.add(filled(row.cells).join());
        }
        above = [];
      } else if (named) section = named;
      else if (!isTotal(cells) && !titles.has(filled(cells).join())) {
        (table?.rows ?? above).push({ row: index + 1, sheet, cells, section, isHidden: hiddenRows?.has(index + 1) });
      }
    }

    if (above.length === 0) continue;
    const start = Math.max(
      0,
      above.findIndex(({ cells }) => filled(cells).length > 1 && holdsData(cells)),
    );
    const width = above.reduce((most, { cells }) => Math.max(most, cells.length), 0);
    const heading = above.slice(0, start).find(({ cells }) => filled(cells).length > width / 2);
    const headless = tableFor(
      Array.from({ length: width }, (_, at) => heading?.cells[at] ?? ''),
      false,
      hiddenColumns,
    );
    for (const [index, row] of above.entries()) {
      if (index >= start || (heading && row.row > heading.row)) headless.rows.push(row);
    }
  }
  return [...tables.values()].filter((table) => table.rows.length > 0);
}
