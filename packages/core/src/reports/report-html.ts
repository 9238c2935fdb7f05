import type { Formats } from '../shared/format';
import { html } from '../shared/html';
import { formatQuantity } from '../shared/money';
import { axisLabels, axisTop, GRID_LINES } from './axes';
import type { Chart, Section } from './sections';

// prettier-ignore
const STYLE = html`<style>
  @page { size: A4 portrait; margin: 14mm }
  body { margin: 0; font: 10pt Roboto, Arial, sans-serif; color: #000; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  h1 { margin: 0; font-size: 17pt }
  h2 { margin: 8mm 0 3mm; font-size: 13pt; break-after: avoid }
  p { margin: 2mm 0 }
  svg { width: 100%; font-size: 11px }
  table { width: 100%; margin: 3mm 0; border-collapse: collapse }
  tr, figure, .tiles { break-inside: avoid }
  th, td { padding: 1.2mm 1mm; border-bottom: 0.5pt solid #999; text-align: right; white-space: nowrap }
  th:first-child, td:first-child { text-align: left; white-space: normal; overflow-wrap: anywhere }
  figure { margin: 4mm 0 }
  figcaption { text-align: center }
  i { display: inline-block; width: 3mm; height: 3mm; margin: 0 1.5mm 0 4mm }
  .tiles { display: flex; gap: 3mm }
  .tiles p { flex: 1; margin: 0; padding: 3mm; border: 0.5pt solid #999; border-radius: 3mm; text-align: center }
  .tiles b { display: block; font-size: 13pt }
</style>`;

const PLOT = { width: 600, height: 160, characterWidth: 6.5 };

function figure(chart: Chart, { language }: Formats) {
  const { width, height } = PLOT;
  const top = axisTop(chart);
  const group = width / chart.labels.length;
  const bar = group / (chart.series.length + 1);
  const lines = Array.from({ length: GRID_LINES + 1 }, (_, line) => {
    const y = height * (1 - line / GRID_LINES);
    const value = formatQuantity(String((top * line) / GRID_LINES), language);
    return html`<path d="M0 ${y}H${width}" stroke="#ccc" /><text x="-6" y="${y + 4}" text-anchor="end">${value}</text>`;
  });
  const bars = chart.series.map(({ color, values }, position) =>
    values.map((value, index) => {
      const x = index * group + (position + 0.5) * bar;
      return html`<path d="M${x} ${height}v${(-height * value) / top}h${bar}V${height}z" fill="${color}" />`;
    }),
  );
  const labels = axisLabels(chart, width, PLOT.characterWidth).map(
    ({ label, at }) => html`<text x="${at * width}" y="${height + 16}" text-anchor="middle">${label}</text>`,
  );
  return html`<figure>
    <svg viewBox="-80 -10 ${width + 110} ${height + 32}">${lines}${bars}${labels}</svg>
    <figcaption>${chart.series.map(({ name, color }) => html`<i style="background: ${color}"></i>${name}`)}</figcaption>
  </figure>`;
}

const headRow = (cells: string[]) =>
  html`<tr>
    ${cells.map((cell) => html`<th>${cell}</th>`)}
  </tr>`;
const row = (cells: string[]) =>
  html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;

function part({ title, tiles, chart, table, note }: Section, formats: Formats) {
  return [
    html`<h2>${title}</h2>`,
    tiles && html`<div class="tiles">${tiles.map(({ label, value }) => html`<p><b>${value}</b>${label}</p>`)}</div>`,
    chart && figure(chart, formats),
    table &&
      html`<table>
        <thead>
          ${headRow(table.head)}
        </thead>
        <tbody>
          ${table.rows.map(row)}${headRow(table.total)}
        </tbody>
      </table>`,
    note && html`<p>${note}</p>`,
  ];
}

/** A report as a page for A4. A long table runs on, with its head repeated. */
export function reportHtml(
  heading: { title: string; subtitle: string },
  sections: Section[],
  formats: Formats,
): string {
  return html`<!doctype html>
    <html lang="${formats.language}">
      <head>
        <meta charset="utf-8" />
        <title>${heading.title}</title>
        ${STYLE}
      </head>
      <body>
        <h1>${heading.title}</h1>
        <p>${heading.subtitle}</p>
        ${sections.map((section) => part(section, formats))}
      </body>
    </html>`.toString();
}
