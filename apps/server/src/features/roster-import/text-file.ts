import { importFaults } from '@rollbook/core/roster-import/faults';
import { LIMITS, type Question } from '@rollbook/core/roster-import/schema';
import { isHeader, type Sheet } from '@rollbook/core/roster-import/tables';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { CsvError, parse } from 'csv-parse/sync';

const MARKS = { efbbbf: 'utf-8', fffe: 'utf-16le', feff: 'utf-16be' };
const CODE_PAGES = ['windows-1250', 'windows-1253', 'windows-1252', 'iso-8859-2', 'iso-8859-7', 'macintosh'];
const SEPARATORS = ['\t', ';', ',', '|'];
const LONGEST_WORD = 20;
const WORD = new RegExp(`[a-z\\x80-\\xff]{1,${LONGEST_WORD}}`, 'gi');
const TRIAL_ROWS = 40;
/** Leaves room for blank rows and repeated headers. The exact limit is checked on the rows that remain. */
const MOST_RECORDS = 3 * LIMITS.rows;

/** Null if the bytes are not text in that encoding. */
export function decode(bytes: Buffer, chosen = 'utf-8'): string | null {
  const marked = Object.entries(MARKS).find(([mark]) => bytes.toString('hex', 0, 3).startsWith(mark))?.[1];
  try {
    // Node 20 reads windows-1252 as Latin-1 unless it is streaming.
    const decoder = new TextDecoder(marked ?? chosen, { fatal: true });
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    return null;
  }
}

/** Shows, in each code page, the words of the file on which the code pages disagree most. */
export function encodingQuestion(bytes: Buffer): Question {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - LONGEST_WORD);
  const words = unique(bytes.toString('latin1', start, start + 2 ** 16).match(WORD) ?? [])
    .filter((word) => /[\x80-\xff]/.test(word))
    .slice(0, 500)
    .map((word) => ({
      word,
      readings: unique(CODE_PAGES.map((page) => decode(Buffer.from(word, 'latin1'), page))).length,
    }))
    .sort((a, b) => b.readings - a.readings)
    .slice(0, 3)
    .map(({ word }) => word);
  const options = CODE_PAGES.flatMap((value) => {
    const text = decode(Buffer.from(words.join(', '), 'latin1'), value);
    return text === null || /\p{Cc}/u.test(text) ? [] : { value, reading: [text] };
  });
  return { field: 'encoding', options };
}

const records = (text: string, delimiter: string, to: number): string[][] =>
  parse(text, {
    delimiter,
    to,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });

/** A separator that reveals a header wins; else the one that cuts the most rows into the same number of cells. */
function merit(text: string, separator: string): number {
  try {
    const rows = records(text, separator, TRIAL_ROWS).filter((cells) => cells.length > 1);
    const header = rows.find((cells) => isHeader(cells.slice(0, LIMITS.columns)));
    const alike = [...groupBy(rows, (cells) => cells.length)].map(([width, same]) => same.length + width / 1000);
    return (header?.length ?? 0) * TRIAL_ROWS + Math.max(0, ...alike);
  } catch {
    return -1;
  }
}

export function readText(whole: string): Sheet {
  if (whole.includes('\0') || /^\s*(%PDF|<[?!a-z]|\{\\rtf)/i.test(whole)) throw importFaults.notAList();
  const declared = /^"?sep=(.)"?[^\r\n]*/i.exec(whole);
  // A spreadsheet may save a million empty rows after the last child.
  let end = whole.length;
  while (end > 0 && /[\s,;|]/.test(whole.charAt(end - 1))) end--;
  const text = whole.slice(declared?.[0].length, end);
  const merits = SEPARATORS.map((separator) => merit(text, separator));
  try {
    const rows = records(text, declared?.[1] ?? SEPARATORS[merits.indexOf(Math.max(...merits))] ?? ',', MOST_RECORDS);
    if (rows.length === MOST_RECORDS) throw importFaults.listTooLong();
    return { rows };
  } catch (error) {
    throw error instanceof CsvError ? importFaults.openQuote({ values: { row: Number(error.records) + 1 } }) : error;
  }
}
