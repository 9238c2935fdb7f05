import { stringify } from 'csv-stringify/browser/esm/sync';
import type { Language } from '../locales/languages';

export type CsvCell = string | number | null;

/** It makes Excel read a file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/**
 * Rows as Excel expects them where that language is spoken: a decimal comma goes with semicolons. Text that would
 * start a formula gets a leading apostrophe.
 */
export function csvLines(rows: CsvCell[][], language: Language): string {
  const decimalComma = language !== 'en';
  return stringify(rows, {
    delimiter: decimalComma ? ';' : ',',
    record_delimiter: 'windows',
    escape_formulas: true,
    // Also the separator that is not in use, so that a cell stays whole in a spreadsheet set to another language.
    quoted_match: /[,;\t\r\n]/,
    cast: { number: (value) => (decimalComma ? String(value).replace('.', ',') : String(value)) },
  });
}

/** A whole file, or the first rows of one. */
export const csvOf = (rows: CsvCell[][], language: Language): string => BYTE_ORDER_MARK + csvLines(rows, language);
