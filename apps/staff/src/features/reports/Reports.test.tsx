import { reportsApi } from '@rollbook/core/reports/api';
import * as Sentry from '@sentry/react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { startSentry } from '@/src/features/crashes/sentry';
import { setLanguage } from '@/src/locales/language';
import { setServerUrl } from '@/src/services/server-url';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import Bars from './Bars';
import { ReportsScreen } from './ReportsScreen';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'printed.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (...parts) {
    return { uri: parts.join('/'), move: () => undefined };
  },
}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  reactNativeErrorHandlersIntegration: () => 'phone errors',
  dedupeIntegration: () => 'dedupe',
}));

it('says when it is offline, and then shares the figures as a PDF', async () => {
  const api = startStandIn({ role: 'manager' });
  const total = { issued: '335.50', paid: '30.10', overdue: '0.00' };
  api.on(reportsApi.financial, ({ query: { from, to } }) => ({
    from,
    to,
    currency: 'EUR',
    items: [{ month: '2027-03', ...total }],
    total,
  }));
  await renderSignedIn(<ReportsScreen />, api);
  await screen.findByText('March 2027');

  api.switches.offline = true;
  fireEvent.changeText(screen.getByLabelText('From'), '1.1.2020');
  await screen.findByText("You're offline");
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  api.switches.offline = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findByText('March 2027');

  await act(() => setLanguage('el'));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Εξαγωγή PDF' })));
  expect(jest.mocked(printToFileAsync).mock.calls[0][0].html).toMatch(/Μάρτιος 2027.*335,50\s€.*30,10\s€/s);
  expect(jest.mocked(shareAsync).mock.calls[0][0]).toMatch(/^cache\/Αναφορές · Οικονομικά 2020-01-01 .*\.pdf$/);
});

it('draws a chart whose axis reaches past the tallest bar', () => {
  // The library starts a timer that it never clears.
  jest.useFakeTimers();
  const series = [{ name: 'Posts', color: 'navy', values: [3, 1100] }];
  render(<Bars chart={{ labels: ['Feb', 'Mar'], series }} width={300} height={220} />);
  for (const text of ['Feb', 'Mar', '300', '1,200']) expect(screen.getByText(text)).toBeTruthy();
  jest.useRealTimers();
});

it('starts Sentry with our server as its address and the allow-list as its filter', () => {
  setServerUrl('http://localhost:4400');
  startSentry();
  const [[options]]: any = jest.mocked(Sentry.init).mock.calls;
  expect(options).toMatchObject({
    dsn: 'http://rollbook@localhost:4400/api/crashes/1',
    environment: Platform.OS,
    defaultIntegrations: ['phone errors', 'dedupe'],
  });
  const event_id = 'a'.repeat(32);
  const exception = { values: [{ type: 'TypeError', value: 'Anna has a fever' }] };
  expect(options.beforeSend({ event_id, exception, user: { id: 'Anna' } })).toEqual({
    event_id,
    exception: { values: [{ type: 'TypeError' }] },
  });
});
