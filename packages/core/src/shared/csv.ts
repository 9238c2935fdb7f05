import { stringify } from 'csv-stringify/browser/esm/sync';
import type { Language } from '../locales/languages';

export type CsvCell = string | number | null;

/**
 * A table as Excel expects it where that language is spoken: the byte order mark makes it read UTF-8, and a decimal
 * comma goes with semicolons. Text that would start a formula gets a leading apostrophe.
 */
export function csvOf(rows: CsvCell[][], language: Language): string {
  const decimalComma = language !== 'en';
  return stringify(rows, {
    bom: true,
    delimiter: decimalComma ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    // Also the separator that is not in use, so that a cell stays whole in a spreadsheet set to another language.
    quoted_match: /[,;\t\r\n]/,
    cast: { number: (value) => (decimalComma ? String(value).replace('.', ',') : String(value)) },
  });
}
