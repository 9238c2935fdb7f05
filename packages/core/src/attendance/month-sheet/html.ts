import { fullName, namesakesIn } from '../../children/names';
import { translator } from '../../locales/translator';
import type { LocalDate } from '../../shared/dates';
import type { Formats } from '../../shared/format';
import { html } from '../../shared/html';
import { DAY_KINDS, presentOn, type MonthSheet, type SheetDay, type Totals } from './sheet';
import { BLANK_CODES, blankCode, kindCode, kindName } from './text';

/** Black on white, and readable from a printer with no colour. */
// prettier-ignore
const STYLE = html`<style>
  @page { size: A4 landscape; margin: 10mm }
  body { margin: 0; font: 8pt Roboto, Arial, sans-serif; color: #000; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  h1 { margin: 0; font-size: 14pt }
  p { margin: 1.5mm 0 }
  table { width: 99.8%; margin: 2mm 0; border-collapse: collapse; table-layout: fixed }
  tr { break-inside: avoid }
  th, td { padding: 0.7mm 0; border: 0.5pt solid #777; text-align: center }
  small { display: block; font-size: 6pt; font-weight: normal }
  .name { width: 42mm; padding-inline: 1mm; text-align: left; font-weight: normal; overflow-wrap: anywhere }
  .sum { width: 7.5mm; font-weight: bold }
  .rate { width: 14mm; font-weight: bold }
  .closed { background: #ddd }
  .future { color: #555; font-style: italic }
</style>`;

interface SheetHeading {
  title: string;
  place: string;
  asOf: LocalDate;
}

/** The sheet as a page for A4 landscape. A long class runs on, with the days repeated on each page. */
export function sheetHtml(sheet: MonthSheet, { title, place, asOf }: SheetHeading, formats: Formats): string {
  const { language } = formats;
  const t = translator('monthSheet', language);
  const words = translator('attendanceWords', language);
  const namesakes = namesakesIn(sheet.children);
  const look = (day: SheetDay) => (day.closed ? 'closed' : day.future ? 'future' : '');
  const numberOf = (day: SheetDay) => Number(day.date.slice(8));

  const figures = (totals: Totals) => [
    DAY_KINDS.map((kind) => html`<td class="sum">${totals[kind] || ''}</td>`),
    html`<td class="rate">${formats.rate(totals.rate)}</td>`,
  ];
  const rows = sheet.children.map((child) => {
    const born = namesakes.has(child.id) && html`<small>${formats.date(child.birthDate)}</small>`;
    const cells = sheet.days.map((day) => {
      const kind = day.kinds.get(child.id);
      const code = kind ? kindCode(kind, language) : blankCode(day, child.id);
      return html`<td class="${look(day)}">${code}</td>`;
    });
    return html`<tr>
      <th class="name">${fullName(child)}${born}</th>
      ${cells}${figures(child.totals)}
    </tr>`;
  });
  const heads = sheet.days.map(
    (day) =>
      html`<th class="${look(day)}">${numberOf(day)}<small>${formats.date(day.date, 'weekdayShort')}</small></th>`,
  );
  const notes = [
    ...sheet.closures.map(({ name, ...range }) => `${words('closed')}: ${name}, ${formats.range(range, 'dayMonth')}`),
    sheet.days.some((day) => day.forgotten) &&
      `${t('forgotten')}: ${sheet.days
        .filter((day) => day.forgotten)
        .map((day) => formats.date(day.date, 'dayMonth'))
        .join(', ')}`,
    [
      ...DAY_KINDS.map((kind) => `${kindCode(kind, language)} ${kindName(kind, language)}`),
      `${BLANK_CODES.notEnrolled} ${t('notEnrolled')}`,
      `${BLANK_CODES.notBooked} ${t('notBooked')}`,
    ].join(', '),
    t('howCounted'),
  ];

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <h1>${title}</h1>
        <p>${place} · ${t('asOf', { date: formats.date(asOf) })}</p>
        <table>
          <thead>
            <tr>
              <th class="name">${t('child')}<small>${title}</small></th>
              ${heads} ${DAY_KINDS.map((kind) => html`<th class="sum">${kindCode(kind, language)}</th>`)}
              <th class="rate">${words('rate')}</th>
            </tr>
          </thead>
          <tbody>
            ${rows}
            <tr>
              <th class="name"><b>${t('total')}</b></th>
              ${sheet.days.map((day) => html`<th class="${look(day)}">${presentOn(day)}</th>`)} ${figures(sheet.totals)}
            </tr>
          </tbody>
        </table>
        ${notes.map((note) => note && html`<p>${note}</p>`)}
      </body>
    </html>`.toString();
}
