import { hash } from 'node:crypto';
import { pageSchema } from '@rollbook/core/billing/api';
import { INVOICE_CSS, invoiceHtml } from '@rollbook/core/billing/invoice-html';
import { amountOf } from '@rollbook/core/billing/lines';
import { allows } from '@rollbook/core/billing/rules';
import type { OwnInvoice } from '@rollbook/core/billing/schema';
import { describeFigures, factsOf, STATUS_TONES } from '@rollbook/core/billing/text';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { formatsFor } from '@rollbook/core/shared/format';
import { html, type Content } from '@rollbook/core/shared/html';
import { formatMoney } from '@rollbook/core/shared/money';
import { listOwnInvoices, loadOwnInvoice } from '#features/billing/queries';
import { bringInvoicesUpToDate } from '#features/billing/upkeep';
import { found } from '#platform/http/route';
import { notice, pill, written } from '../parts';
import { isOn, type Section, type Visit } from '../section';

const MOST_IN_FULL = 4;

export const PRINTED_INVOICE = { name: 'invoice', styleHash: `'sha256-${hash('sha256', INVOICE_CSS, 'base64')}'` };

/** The invoice as a document of its own, for the browser to print or save. */
export async function printedInvoice(visit: Visit, id: string) {
  const { db, parent } = visit;
  const invoice = found(isOn(visit, invoices) ? await loadOwnInvoice(db, parent.parentId, id) : undefined);
  return invoiceHtml(invoice, (await db.institution()).name, parent.language);
}

const pair = (left: Content, right: Content) => html`<div class="spread">${left}${right}</div>`;

function standingOf({ status, transferred }: OwnInvoice, language: Language) {
  const words = translator('invoiceWords', language);
  const label = status === 'sent' ? translator('invoicesSection', language)('toPay') : words(status);
  return pill(STATUS_TONES[status], transferred ? words('transferred') : label);
}

function invoiceCard({ parent: { language }, home }: Visit, invoice: OwnInvoice) {
  const t = translator('invoicesSection', language);
  const words = translator('invoiceWords', language);
  const { status, currency, lastReminderAt } = invoice;
  const money = (amount: string) => formatMoney(amount, currency, language);
  const reminded = lastReminderAt && allows(status, 'remind');
  const facts = factsOf(invoice, language).map(({ label, value }) =>
    pair(html`<p>${label}</p>`, html`<b>${value}</b>`),
  );
  const lines = invoice.lines.map(
    (line) =>
      html`<div class="item">
        ${written(line.description)}
        ${pair(html`<p>${describeFigures(line, currency, language)}</p>`, html`<b>${money(amountOf(line))}</b>`)}
      </div>`,
  );
  return html`<article class="card">
    ${pair(html`<h2>${invoice.number}</h2>`, standingOf(invoice, language))}
    ${reminded && notice(STATUS_TONES[status], t('reminder', { date: formatsFor(language).date(invoice.dueDate) }))}
    <div>${facts}</div>
    ${lines} ${pair(html`<h3>${words('total')}</h3>`, html`<h3>${money(invoice.total)}</h3>`)}
    ${written(invoice.seller)}
    <a class="button secondary" href="${home}/${PRINTED_INVOICE.name}/${invoice.id}">${t('print')}</a>
  </article>`;
}

/** One line for an invoice, so that years of them fit on a page. */
function invoiceRow({ parent: { language } }: Visit, invoice: OwnInvoice) {
  return html`<a class="card row" href="?invoice=${invoice.id}">
    ${invoice.number} <span>${formatMoney(invoice.total, invoice.currency, language)}</span>
    ${standingOf(invoice, language)}
  </a>`;
}

const isUnpaid = ({ status }: OwnInvoice) => status === 'sent' || status === 'overdue';

export const invoices: Section = {
  name: 'invoices',
  module: 'billing',
  title: (language) => translator('invoiceWords', language)('invoices'),
  count: async ({ db, parent }) =>
    (await listOwnInvoices(db, parent.parentId, undefined)).items.filter(isUnpaid).length,

  async render(visit) {
    const { app, db, home, query } = visit;
    const { parentId, language } = visit.parent;
    const t = translator('invoicesSection', language);
    await bringInvoicesUpToDate(app, db.institutionId);
    const askedId = query.get('invoice');
    const asked = askedId && (await loadOwnInvoice(db, parentId, askedId));
    if (asked)
      return [invoiceCard(visit, asked), html`<a class="button secondary" href="${home}/invoices">${t('all')}</a>`];

    const cursor = pageSchema.safeParse(Object.fromEntries(query)).data?.cursor;
    const { items, next } = await listOwnInvoices(db, parentId, cursor);
    if (items.length === 0) return notice('neutral', t('none'));
    const inFull = items.filter((invoice, at) => at === 0 || isUnpaid(invoice)).slice(0, MOST_IN_FULL);
    return [
      items.map((invoice) => (inFull.includes(invoice) ? invoiceCard : invoiceRow)(visit, invoice)),
      next && html`<a class="button secondary" href="?cursor=${next}">${t('older')}</a>`,
    ];
  },
};
