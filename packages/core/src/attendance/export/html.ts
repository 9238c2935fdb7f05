import { translator } from '../../locales/translator';
import type { CsvCell } from '../../shared/csv';
import type { LocalDate } from '../../shared/dates';
import type { Formats } from '../../shared/format';
import { html } from '../../shared/html';
import { exportColumns } from './columns';
import type { ExportHeading, ExportWriter } from './days';

// prettier-ignore
const STYLE = html`<style>
  @page { size: A4; margin: 12mm }
  body { margin: 0; font: 8pt Roboto, Arial, sans-serif; color: #000 }
  table { width: 99.8%; margin-bottom: 5mm; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 0.6mm 1.2mm; border: 0.5pt solid #777; text-align: left }
  .about { padding: 0 0 1.5mm; border: 0; font-weight: normal }
  .about b { display: block; font-size: 11pt }
  .totals { break-inside: avoid }
</style>`;

/** A table for each child, then the totals. A table's head, which says what it is about, repeats on every page. */
export function htmlWriter(formats: Formats, { title, period, asOf }: ExportHeading): ExportWriter {
  const t = translator('monthSheet', formats.language);
  const numbers = new Intl.NumberFormat(formats.locale, { maximumFractionDigits: 2 });
  const dateTexts = new Map<LocalDate, string>();
  const columns = exportColumns(formats, (date) => {
    const text = dateTexts.get(date) ?? formats.date(date, 'numeric');
    dateTexts.set(date, text);
    return text;
  });
  const about = `${title} · ${formats.range(period, 'medium')}`;
  const cell = (value: CsvCell) => html`<td>${typeof value === 'number' ? numbers.format(value) : value}</td>`;

  // prettier-ignore
  const table = (kind: string, name: string, heads: string[], rows: CsvCell[][]) =>
    html`<table class="${kind}">
      <thead>
        <tr><th class="about" colspan="${heads.length}"><b>${name}</b>${about} · ${t('asOf', { date: formats.date(asOf) })}</th></tr>
        <tr>${heads.map((head) => html`<th>${head}</th>`)}</tr>
      </thead>
      <tbody>${rows.map((row) => html`<tr>${row.map(cell)}</tr>`)}</tbody>
    </table>`.toString();

  return {
    // prettier-ignore
    start: () => html`<!doctype html><html lang="${formats.language}"><meta charset="utf-8"><title>${about}</title>${STYLE}`.toString(),
    child(child) {
      const { who, rows } = columns.take(child);
      return table('days', who.join(' · '), columns.dayHeads, rows);
    },
    end: () =>
      table('totals', t('total'), columns.totalHeads, columns.totalRows()) + html`<p>${t('howCounted')}</p>`.toString(),
  };
}
