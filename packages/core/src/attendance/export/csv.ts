import { csvLines, csvOf } from '../../shared/csv';
import type { Formats } from '../../shared/format';
import { exportColumns } from './columns';
import type { ExportWriter } from './days';

/** A row for each child and day, then an empty line and a table of totals. */
export function csvWriter(formats: Formats): ExportWriter {
  const { language } = formats;
  const columns = exportColumns(formats, (date) => date);
  return {
    start: () => csvOf([[...columns.childHeads, ...columns.dayHeads]], language),
    child(child) {
      const { who, rows } = columns.take(child);
      return csvLines(
        rows.map((row) => [...who, ...row]),
        language,
      );
    },
    end: () => csvLines([[], columns.totalHeads, ...columns.totalRows()], language),
  };
}
