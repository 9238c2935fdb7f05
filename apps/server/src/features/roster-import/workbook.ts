import { importFaults } from '@rollbook/core/roster-import/faults';
import { LIMITS } from '@rollbook/core/roster-import/schema';
import type { Sheet } from '@rollbook/core/roster-import/tables';
import { utcDateOf } from '@rollbook/core/shared/dates';
import { Fault } from '@rollbook/core/shared/faults';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { fillMergedCells, hiddenColumnsOf, hiddenRowsOf, sheetSources } from './sheet-layout';

const SETTINGS = 'xl/workbook.xml';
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

/** The reader knows the 1904 date system only as Excel writes it. LibreOffice writes `true`, which the standard allows too. */
function spellDateSystem(parts: Record<string, Uint8Array>) {
  const settings = strFromU8(parts[SETTINGS] ?? new Uint8Array());
  parts[SETTINGS] = strToU8(settings.replace(/\bdate1904\s*=\s*["']true["']/, 'date1904="1"'));
}

export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    spellDateSystem(parts);
    const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
    const sources = sheetSources(parts);
    return sheets.map(({ sheet, data }, index) => {
      const rows = data.map((cells) =>
        cells.map((cell) => (cell instanceof Date ? utcDateOf(cell) : String(cell ?? ''))),
      );
      const { xml = '', isHidden = false } = sources[index] ?? {};
      fillMergedCells(rows, xml);
      const hiddenColumns = hiddenColumnsOf(xml, Math.min(rows[0]?.length ?? 0, LIMITS.columns));
      return { name: sheet, rows, isHidden, hiddenRows: hiddenRowsOf(xml), hiddenColumns };
    });
  } catch (error) {
    throw error instanceof Fault ? error : importFaults.notAList();
  }
}
