import { isHeader } from '@rollbook/core/roster-import/tables';

/* The workbook reader gives values only. What is merged or hidden is read from the sheets' XML here. */

const MERGED = /<(?:\w+:)?mergeCell ref="([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)"/g;
const HIDDEN_ROW = /<(?:\w+:)?row\s[^<>]*?\bhidden="(?:1|true)"[^<>]*>/g;
const HIDDEN_COLUMNS = /<(?:\w+:)?col\s[^<>]*?\bhidden="(?:1|true)"[^<>]*>/g;

const columnOf = (letters: string) => [...letters].reduce((sum, each) => sum * 26 + each.charCodeAt(0) - 64, 0) - 1;

const attribute = (tag: string, name: string) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

/** The XML of each sheet, in the workbook's order. */
export function sheetSources(parts: Record<string, Uint8Array>): { xml: string; isHidden: boolean }[] {
  const text = (path: string) => new TextDecoder().decode(parts[path]);
  const relations = text('xl/_rels/workbook.xml.rels').match(/<Relationship\s[^<>]*>/g) ?? [];
  const paths = new Map(relations.map((tag) => [attribute(tag, 'Id'), attribute(tag, 'Target') ?? '']));
  return (text('xl/workbook.xml').match(/<(?:\w+:)?sheet\s[^<>]*>/g) ?? []).map((tag) => {
    const path = paths.get(attribute(tag, '\\w+:id')) ?? '';
    const isHidden = (attribute(tag, 'state') ?? 'visible') !== 'visible';
    return { xml: text(path.startsWith('/') ? path.slice(1) : `xl/${path}`), isHidden };
  });
}

/** A cell merged downwards, such as a class or the parent of siblings, holds for each filled row that it spans. */
export function fillMergedCells(rows: string[][], xml: string) {
  for (const [, letters = '', first, last] of xml.matchAll(MERGED)) {
    const column = columnOf(letters);
    const [top, ...below] = rows.slice(Number(first) - 1, Number(last));
    const value = top?.[column];
    if (!value || below.length === 0 || isHeader(top) || isHeader(below[0] ?? [])) continue;
    for (const cells of below) if (cells.some(Boolean)) cells[column] ||= value;
  }
}

/** Counted from 1. A filter hides rows in the same way. */
export const hiddenRowsOf = (xml: string) => new Set(xml.match(HIDDEN_ROW)?.map((tag) => Number(attribute(tag, 'r'))));

/** Counted from 1. A range may reach to the sheet's last possible column, so it is cut at `width`. */
export function hiddenColumnsOf(xml: string, width: number) {
  const ranges = (xml.match(HIDDEN_COLUMNS) ?? []).map((tag) =>
    ['min', 'max'].map((end) => Number(attribute(tag, end))),
  );
  const positions = Array.from({ length: width }, (_, at) => at + 1);
  return positions.filter((position) => ranges.some(([min = 0, max = 0]) => min <= position && position <= max));
}
