import { isHeader } from '@rollbook/core/roster-import/tables';

const MERGED = /<(?:\w+:)?mergeCell ref="([A-Z]{1,3})(\d+):[A-Z]{1,3}(\d+)"/g;

const columnOf = (letters: string) => [...letters].reduce((sum, each) => sum * 26 + each.charCodeAt(0) - 64, 0) - 1;

const attribute = (tag: string, name: string) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

/** The XML of each sheet, in the workbook's order. The workbook reader gives values only, and no merged ranges. */
export function sheetSources(parts: Record<string, Uint8Array>): string[] {
  const text = (path: string) => new TextDecoder().decode(parts[path]);
  const relations = text('xl/_rels/workbook.xml.rels').match(/<Relationship\s[^<>]*>/g) ?? [];
  const paths = new Map(relations.map((tag) => [attribute(tag, 'Id'), attribute(tag, 'Target') ?? '']));
  return (text('xl/workbook.xml').match(/<(?:\w+:)?sheet\s[^<>]*>/g) ?? []).map((tag) => {
    const path = paths.get(attribute(tag, '\\w+:id')) ?? '';
    return text(path.startsWith('/') ? path.slice(1) : `xl/${path}`);
  });
}

/** A cell merged downwards, such as a class or the parent of siblings, holds for each filled row that it spans. */
export function fillMergedCells(rows: string[][], source: string) {
  for (const [, letters = '', first, last] of source.matchAll(MERGED)) {
    const column = columnOf(letters);
    const [top, ...below] = rows.slice(Number(first) - 1, Number(last));
    const value = top?.[column];
    if (!value || below.length === 0 || isHeader(top) || isHeader(below[0] ?? [])) continue;
    for (const cells of below) if (cells.some(Boolean)) cells[column] ||= value;
  }
}
