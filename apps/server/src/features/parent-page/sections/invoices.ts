import { pageSchema } from '@rollbook/core/billing/api';
import { amountOf } from '@rollbook/core/billing/lines';
import { allows } from '@rollbook/core/billing/rules';
import type { OwnInvoice } from '@rollbook/core/billing/schema';
import { describeFigures, factsOf, STATUS_TONES } from '@rollbook/core/billing/text';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { formatsFor } from '@rollbook/core/shared/format';
import { html, type Content } from '@rollbook/core/shared/html';
import { formatMoney } from '@rollbook/core/shared/money';
import { listOwnInvoices } from '#features/billing/queries';
import { bringInvoicesUpToDate } from '#features/billing/upkeep';
import { notice, pill, written } from '../parts';
import type { Section } from '../section';

const pair = (left: Content, right: Content) => html`<div class="spread">${left}${right}</div>`;

function invoiceCard(invoice: OwnInvoice, language: Language) {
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
    ${pair(html`<h2>${invoice.number}</h2>`, pill(STATUS_TONES[status], status === 'sent' ? t('toPay') : words(status)))}
    ${reminded && notice(STATUS_TONES[status], t('reminder', { date: formatsFor(language).date(invoice.dueDate) }))}
    <div>${facts}</div>
    ${lines} ${pair(html`<h3>${words('total')}</h3>`, html`<h3>${money(invoice.total)}</h3>`)}
    ${written(invoice.seller)}
  </article>`;
}

export const invoices: Section = {
  name: 'invoices',
  module: 'billing',
  title: (language) => translator('invoiceWords', language)('invoices'),

  async render({ app, db, parent: { parentId, language }, query }) {
    const t = translator('invoicesSection', language);
    await bringInvoicesUpToDate(app, db.institutionId);
    const cursor = pageSchema.safeParse(Object.fromEntries(query)).data?.cursor;
    const { items, next } = await listOwnInvoices(db, parentId, cursor);
    if (items.length === 0) return notice('neutral', t('none'));
    return [
      items.map((invoice) => invoiceCard(invoice, language)),
      next && html`<a class="button secondary" href="?cursor=${next}">${t('older')}</a>`,
    ];
  },
};
