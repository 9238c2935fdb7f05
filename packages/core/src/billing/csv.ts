import type { Language } from '../locales/languages';
import { translator } from '../locales/translator';
import { csvOf, type CsvCell } from '../shared/csv';
import type { Invoice } from './schema';

/** One row for each invoice. A void one stays, so that the numbers have no gap, and its total is zero so that the column sums. */
export function invoicesCsv(invoices: Invoice[], locations: { id: string; name: string }[], language: Language) {
  const t = translator('invoiceWords', language);
  const columns: [string, (invoice: Invoice) => CsvCell][] = [
    [t('number'), ({ number }) => number],
    [t('issueDate'), ({ issueDate }) => issueDate],
    [t('dueDate'), ({ dueDate }) => dueDate],
    [t('child'), ({ childName }) => childName ?? t('anonymized')],
    [t('payer'), ({ payerName }) => payerName],
    [t('location'), ({ locationId }) => locations.find(({ id }) => id === locationId)?.name ?? null],
    [t('description'), ({ lines }) => lines.map(({ description }) => description).join(' | ')],
    [t('total'), ({ status, total }) => (status === 'void' ? 0 : Number(total))],
    [t('currency'), ({ currency }) => currency],
    [t('status'), ({ status }) => t(status)],
    [t('paidOn'), ({ paidOn }) => paidOn],
    [t('paymentRef'), ({ paymentRef }) => paymentRef],
  ];
  const rows = invoices.map((invoice) => columns.map(([, cellOf]) => cellOf(invoice)));
  return csvOf([columns.map(([heading]) => heading), ...rows], language);
}
