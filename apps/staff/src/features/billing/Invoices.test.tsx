import { invoicesApi } from '@rollbook/core/billing/api';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import { InvoiceScreen } from './InvoiceScreen';

const id = '00000000-0000-4000-8000-000000000001';
const line = { description: 'Lunch', qty: '1.5', unitPrice: '10.03' };

it('says that there is no connection, then sends the draft and shows that its mail waits', async () => {
  const api = startStandIn({ role: 'manager' });
  let invoice: any = {
    id,
    number: null,
    status: 'draft',
    childId: id,
    childName: 'Anna Adler',
    lines: [line, line],
    total: '30.10',
    currency: 'EUR',
    dueDate: '2027-03-15',
    log: [],
  };
  api.on(invoicesApi.get, () => invoice);
  api.on(invoicesApi.send, () => {
    const log = [{ id, kind: 'sent', at: '2027-03-01T08:00:00Z', mail: 'queued' }];
    return (invoice = { ...invoice, status: 'sent', number: 'INV-0001', log });
  });
  await renderSignedIn(<InvoiceScreen id={id} />, api);
  expect(await screen.findAllByText('€15.05')).toHaveLength(2);

  api.switches.offline = true;
  fireEvent.press(screen.getByText('Send'));
  await screen.findByText('Retry');
  expect(screen.getAllByText("You're offline").length).toBeGreaterThan(0);

  api.switches.offline = false;
  await screen.findByRole('button', { name: 'Send', disabled: false });
  fireEvent.press(screen.getByText('Send'));
  await screen.findByText('INV-0001');
  expect(screen.getByText('Email waiting to go')).toBeTruthy();
  expect(screen.queryByText("You're offline")).toBeNull();
});
