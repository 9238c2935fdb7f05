import { amountOf } from '@rollbook/core/billing/lines';
import type { InvoiceSheet, LogEntry, Wording } from '@rollbook/core/billing/schema';
import { describeFigures, factsOf } from '@rollbook/core/billing/text';
import { places } from '@rollbook/core/contacts/places';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { formatMoney } from '@rollbook/core/shared/money';
import { v7 as risingId } from 'uuid';
import { mailParents, type ParentMail } from '#features/contacts/mail';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { forgetMessages } from '#platform/outbox/forget';
import { withPresentPayer } from './families';
import { MAIL_TOPIC, toSheet } from './queries';
import type { InvoiceRow } from './store';

type Kind = LogEntry['kind'];

/** Every mail holds the whole invoice, so a reminder makes up for a first mail that never arrived. */
function letterOf(kind: Kind, invoice: InvoiceSheet, institution: string, language: Language) {
  const t = translator('invoiceMail', language);
  const { currency } = invoice;
  const money = (amount: string) => formatMoney(amount, currency, language);
  const about = kind === 'automatic' || kind === 'manual' ? 'reminder' : kind;
  const title = t(about, { number: invoice.number ?? '' });
  const paragraphs = [
    [title],
    [about === 'reminder' && t('unpaid')],
    factsOf(invoice, language).map(({ label, value }) => `${label}: ${value}`),
    invoice.lines.map(
      (line) => `${line.description}: ${describeFigures(line, currency, language)} = ${money(amountOf(line))}`,
    ),
    [`${translator('invoiceWords', language)('total')}: ${money(invoice.total)}`],
    [invoice.seller],
  ];
  const text = paragraphs.map((lines) => lines.filter(Boolean).join('\n')).filter(Boolean);
  return { subject: `${title} – ${institution}`, text: text.join('\n\n') };
}

interface Occasion {
  kind: Kind;
  now: Date;
  /** Null for what the job does. */
  userId: string | null;
  before?: Wording;
  formerPayerId?: string | null;
}

/** Logs what happened to these invoices, and mails each to its payer if the payer has an address. */
export async function announce(db: WriteScope, app: App, rows: InvoiceRow[], occasion: Occasion) {
  const { kind, now, userId, before, formerPayerId = null } = occasion;
  const logged = rows.map((row) => ({ ...row, entryId: risingId() }));
  const shared = { kind, userId, formerPayerId, at: now.toISOString(), before: before ? JSON.stringify(before) : null };
  await db.insert(
    'invoiceLog',
    logged.map(({ id, entryId }) => ({ ...shared, id: entryId, invoiceId: id })),
  );
  const mails = (await withPresentPayer(db, logged)).map((row): ParentMail => ({
    parentId: row.parentId,
    topic: MAIL_TOPIC,
    subjectId: row.entryId,
    place: places.invoice(row.id),
    write: (language, { institution }) => letterOf(kind, toSheet(row), institution, language),
  }));
  await mailParents(db, app, mails);
}

/** Tells a payer who is still one of the child's contacts that somebody else now pays this invoice. */
export async function tellFormerPayer(db: WriteScope, app: App, before: InvoiceRow) {
  const mails = (await withPresentPayer(db, [before])).map(({ id, parentId, number }): ParentMail => ({
    parentId,
    topic: 'invoiceTransfer',
    place: places.invoice(id),
    write(language, { institution }) {
      const text = translator('invoiceMail', language)('transferred', { number: number ?? '' });
      return { subject: `${text} – ${institution}`, text };
    },
  }));
  await mailParents(db, app, mails);
}

/** Mail that still waits for the mail server must not go out once it is no longer true. */
export async function recallMail(db: WriteScope, invoiceId: string, kinds?: Kind[]) {
  const entries = db.from('invoiceLog').select('invoiceLog.id').where('invoiceId', '=', invoiceId);
  await forgetMessages(db, kinds ? entries.where('kind', 'in', kinds) : entries, { unsentOnly: true });
}
