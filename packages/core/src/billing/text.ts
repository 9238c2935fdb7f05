import type { Language } from '../locales/languages';
import { translator } from '../locales/translator';
import type { LocalDate } from '../shared/dates';
import { formatsFor } from '../shared/format';
import { formatMoney, formatQuantity } from '../shared/money';
import type { Line } from './lines';
import type { InvoiceSheet, InvoiceStatus } from './schema';

export const STATUS_TONES = {
  draft: 'neutral',
  sent: 'waiting',
  overdue: 'bad',
  paid: 'good',
  void: 'neutral',
} as const satisfies Record<InvoiceStatus, string>;

/** "2 × €150.00" */
export const describeFigures = ({ qty, unitPrice }: Line, currency: string, language: Language) =>
  `${formatQuantity(qty, language)} × ${formatMoney(unitPrice, currency, language)}`;

/** Whom an invoice is for, and its dates. What it lacks is left out. */
export function factsOf(invoice: InvoiceSheet, language: Language): { label: string; value: string }[] {
  const t = translator('invoiceWords', language);
  const { date } = formatsFor(language);
  const { childName, payerName, planMonth, issueDate, dueDate, paidOn } = invoice;
  const facts = [
    [t('child'), childName ?? t('anonymized')],
    [t('payer'), payerName],
    [t('month'), planMonth && date(`${planMonth}-01` as LocalDate, 'month')],
    [t('issueDate'), issueDate && date(issueDate)],
    [t('dueDate'), date(dueDate)],
    [t('paidOn'), paidOn && date(paidOn)],
  ] as const;
  return facts.flatMap(([label, value]) => (value ? { label, value } : []));
}
