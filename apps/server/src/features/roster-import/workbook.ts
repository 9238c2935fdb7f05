import { importFaults } from '@rollbook/core/roster-import/faults';
import { LIMITS } from '@rollbook/core/roster-import/schema';
import type { Sheet } from '@rollbook/core/roster-import/tables';
import { utcDateOf } from '@rollbook/core/shared/dates';
import { Fault } from '@rollbook/core/shared/faults';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { fillMergedCells, sheetSources } from './merged-cells';

const FILLED_ROW = /<\/(v|is)><\/c><\/row>/g;

/** Unpacks into buffers of the declared sizes, so that an archive which lies about them gains nothing. */
function unpack(bytes: Buffer) {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      if ((total += originalSize) > LIMITS.unpackedBytes) throw importFaults.listUnpacksTooLarge();
      return true;
    },
  });
  // Counting is far quicker than parsing, so a list well past the limit is refused at once.
  const rows = Object.values(parts).map((part) => Buffer.from(part).toString('latin1').match(FILLED_ROW)?.length ?? 0);
  if (rows.some((count) => count > 1.5 * LIMITS.rows)) throw importFaults.listTooLong();
  return parts;
}

export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
    const sources = sheetSources(parts);
    return sheets.map(({ sheet, data }, index) => {
      const rows = data.map((cells) =>
        cells.map((cell) => (cell instanceof Date ? utcDateOf(cell) : String(cell ?? ''))),
      );
      fillMergedCells(rows, sources[index] ?? '');
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof Fault ? error : importFaults.notAList();
  }
}
