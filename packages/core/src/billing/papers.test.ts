import { expect, it } from 'vitest';
import '../locales/load-all';
import { asDecimal } from '../shared/money';
import { invoicesCsv } from './csv';
import { invoiceHtml } from './invoice-html';
import { typedAmountOf } from './lines';

const line = { description: '=<b>Lunch</b>', qty: '1.5', unitPrice: '10.03' };
const invoice: any = {
  number: 'INV-0001',
  status: 'sent',
  childName: 'Žofie Malá',
  payerName: 'Eva Malá',
  locationId: 'here',
  lines: [line, line],
  total: '30.10',
  currency: 'EUR',
  issueDate: '2027-03-01',
  dueDate: '2027-03-15',
  seller: 'IBAN CZ00',
};

it('prints the same cents as the editor, with typed text as text', () => {
  const page = invoiceHtml(invoice, 'Little Oaks', 'en');
  expect(page.match(/€15\.05/g)).toHaveLength(2);
  for (const part of ['Invoice INV-0001</h1>', '€30.10', 'IBAN CZ00', '&lt;b&gt;Lunch']) expect(page).toContain(part);
  expect(invoiceHtml({ ...invoice, status: 'void' }, 'Little Oaks', 'en')).toContain('INV-0001 · Void');
});

it('writes a CSV whose totals sum, and in which no text is a formula', () => {
  const csv = invoicesCsv([invoice, { ...invoice, status: 'void' }], [{ id: 'here', name: 'Praha' }], 'cs');
  const [, sent, voided] = csv.split('\r\n').map((row) => row.split(';'));
  expect(sent.slice(0, 6)).toEqual(['INV-0001', '2027-03-01', '2027-03-15', 'Žofie Malá', 'Eva Malá', 'Praha']);
  expect([sent[6][0], sent[7].replaceAll('"', ''), voided[7]]).toEqual(["'", '30,1', '0']);
});

it('gives a typed figure that reads two ways no amount until it is made plain', () => {
  const amountOf = (unitPrice) => typedAmountOf({ qty: '2', unitPrice });
  expect(['1,500', '1.125', asDecimal('1.125'), '0.125', '1500'].map(amountOf)).toEqual([
    null,
    null,
    '2.25',
    '0.25',
    '3000.00',
  ]);
});
