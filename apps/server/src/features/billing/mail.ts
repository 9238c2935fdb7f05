import { amountOf } from '@rollbook/core/billing/lines';
import type { LogEntry, OwnInvoice, Wording } from '@rollbook/core/billing/schema';
import { describeFigures, factsOf } from '@rollbook/core/billing/text';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { formatMoney } from '@rollbook/core/shared/money';
import { v7 as risingId } from 'uuid';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { forgetMessages } from '#platform/outbox/forget';
import { canMail, queueMail } from '#platform/outbox/mail';
import { MAIL_TOPIC, toOwnInvoice } from './queries';
import type { InvoiceRow } from './store';

type Kind = LogEntry['kind'];

/** Every mail holds the whole invoice, so a reminder makes up for a first mail that never arrived. */
function letterOf(kind: Kind, invoice: OwnInvoice, institution: string, language: Language) {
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
    [invoice.seller || institution],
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
}

/** Logs what happened to these invoices, and mails each to its payer if the payer has an address. */
export async function announce(db: WriteScope, app: App, rows: InvoiceRow[], { kind, now, userId, before }: Occasion) {
  const entries = rows.map((row) => ({ id: risingId(), row }));
  const shared = { kind, userId, at: now.toISOString(), before: before ? JSON.stringify(before) : null };
  await db.insert(
    'invoiceLog',
    entries.map(({ id, row }) => ({ ...shared, id, invoiceId: row.id })),
  );
  const parentIds = rows.flatMap((row) => row.parentId ?? []);
  if (!canMail(app) || parentIds.length === 0) return;

  const { name } = await db.institution();
  const parents = await db.from('parents').select(['id', 'email', 'language']).where('id', 'in', parentIds).execute();
  const payers = new Map(parents.map((parent) => [parent.id, parent]));
  const mails = entries.flatMap(({ id, row }) => {
    const payer = payers.get(row.parentId ?? '');
    if (!payer?.email) return [];
    return {
      topic: MAIL_TOPIC,
      subjectId: id,
      to: payer.email,
      ...letterOf(kind, toOwnInvoice(row), name, payer.language),
    };
  });
  await queueMail(db, app, mails);
}

/** Mail that still waits for the mail server must not go out once it is no longer true. */
export async function recallMail(db: WriteScope, invoiceId: string, kinds?: Kind[]) {
  const entries = db.from('invoiceLog').select('invoiceLog.id').where('invoiceId', '=', invoiceId);
  await forgetMessages(db, kinds ? entries.where('kind', 'in', kinds) : entries, { unsentOnly: true });
}
