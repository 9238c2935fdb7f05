import type { LocalDate } from '../shared/dates';
import { formatsFor } from '../shared/format';
import { formatMoney, formatQuantity } from '../shared/money';
import { defineStrings, type Language } from '../shared/strings';
import type { Line } from './lines';
import type { InvoiceStatus, OwnInvoice } from './schema';

/** The words of an invoice, the same on the manager's screen, in the mail and on the parent's page. */
export const invoiceWords = defineStrings('invoiceWords', {
  invoices: { en: 'Invoices', el: 'Τιμολόγια', cs: 'Faktury', hu: 'Számlák' },
  draft: { en: 'Draft', el: 'Πρόχειρο', cs: 'Koncept', hu: 'Piszkozat' },
  sent: { en: 'Sent', el: 'Απεσταλμένο', cs: 'Odesláno', hu: 'Elküldve' },
  overdue: { en: 'Overdue', el: 'Ληξιπρόθεσμο', cs: 'Po splatnosti', hu: 'Lejárt' },
  paid: { en: 'Paid', el: 'Εξοφλημένο', cs: 'Zaplaceno', hu: 'Kifizetve' },
  void: { en: 'Void', el: 'Ακυρωμένο', cs: 'Stornováno', hu: 'Érvénytelen' },
  child: { en: 'Child', el: 'Παιδί', cs: 'Dítě', hu: 'Gyermek' },
  payer: { en: 'Payer', el: 'Υπόχρεος', cs: 'Plátce', hu: 'Fizető' },
  month: { en: 'Month', el: 'Μήνας', cs: 'Měsíc', hu: 'Hónap' },
  issueDate: { en: 'Issue date', el: 'Ημερομηνία έκδοσης', cs: 'Datum vystavení', hu: 'Kiállítás dátuma' },
  dueDate: { en: 'Due date', el: 'Προθεσμία πληρωμής', cs: 'Datum splatnosti', hu: 'Fizetési határidő' },
  paidOn: { en: 'Date of payment', el: 'Ημερομηνία πληρωμής', cs: 'Datum platby', hu: 'Fizetés dátuma' },
  total: { en: 'Total', el: 'Σύνολο', cs: 'Celkem', hu: 'Összesen' },
  anonymized: { en: 'Anonymized', el: 'Ανωνυμοποιημένο', cs: 'Anonymizováno', hu: 'Anonimizálva' },
});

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
export function factsOf(invoice: OwnInvoice, language: Language): { label: string; value: string }[] {
  const t = invoiceWords.in(language);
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
