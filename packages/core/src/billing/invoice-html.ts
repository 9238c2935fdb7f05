import type { Language } from '../locales/languages';
import { translator } from '../locales/translator';
import { html } from '../shared/html';
import { formatMoney, formatQuantity } from '../shared/money';
import { amountOf } from './lines';
import type { InvoiceSheet } from './schema';
import { factsOf } from './text';

// prettier-ignore
const STYLE = html`
  @page { size: A4 portrait; margin: 18mm }
  @media screen { body { max-width: 174mm; margin: 0 auto; padding: 16px } }
  body { font: 11pt/1.4 Roboto, Arial, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere }
  h1 { margin: 0 0 6mm; font-size: 20pt }
  h2 { margin: 0; font-size: 12pt }
  p { margin: 0; white-space: pre-line }
  header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: flex-start; gap: 8mm }
  table { border-collapse: collapse }
  th, td { padding: 0 0 1mm; text-align: left; vertical-align: top }
  header th { padding-right: 5mm; font-weight: normal }
  .lines { width: 100%; margin-top: 10mm }
  .lines tr { break-inside: avoid }
  .lines th, .lines td { padding: 2mm 0; border-bottom: 0.5pt solid #999 }
  .lines tr > * + * { padding-left: 3mm; text-align: right; overflow-wrap: normal }
`;

/** The text of the page's one style element, for a content security policy to name by its hash. */
export const INVOICE_CSS = STYLE.toString();

/** An invoice as a page for A4. A draft, a paid and a void invoice say so beside the number. */
export function invoiceHtml(
  invoice: InvoiceSheet & { transferred?: boolean },
  institution: string,
  language: Language,
) {
  const t = translator('invoiceWords', language);
  const { number, status, currency } = invoice;
  const money = (amount: string) => formatMoney(amount, currency, language);
  const title = [t('invoice'), number].filter(Boolean).join(' ');
  const stamp = status !== 'sent' && status !== 'overdue' && t(invoice.transferred ? 'transferred' : status);
  const facts = factsOf(invoice, language).map(
    ({ label, value }) =>
      html`<tr>
        <th scope="row">${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  const headings = (['description', 'qty', 'unitPrice', 'amount'] as const).map((key) => html`<th>${t(key)}</th>`);
  const lines = invoice.lines.map((line) => {
    const cells = [line.description, formatQuantity(line.qty, language), money(line.unitPrice), money(amountOf(line))];
    return html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  });
  // prettier-ignore
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>${STYLE}</style>
      </head>
      <body>
        <h1>${title}${stamp && ` · ${stamp}`}</h1>
        <header>
          <div><h2>${institution}</h2><p>${invoice.seller}</p></div>
          <table>${facts}</table>
        </header>
        <table class="lines">
          <thead><tr>${headings}</tr></thead>
          <tbody>${lines}<tr><th colspan="3">${t('total')}</th><th>${money(invoice.total)}</th></tr></tbody>
        </table>
      </body>
    </html>`.toString();
}
