import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import { AttendanceTab } from '../AttendanceTab';

const cardOf = (name) => `Absence request: ${name}`;
const cards = () => screen.queryAllByLabelText(/^Absence request: /).map((each) => each.props['aria-label']);
const press = (text) => act(async () => fireEvent.press(screen.getByText(text)));

it('opens the soonest request, and keeps a decision made offline in view while the next one moves up', async () => {
  const api = startStandIn();
  const [anna, bence, chloe] = api.tables.children;
  api.requestAbsence(anna.id, ['2027-03-10']);
  api.requestAbsence(bence.id, ['2027-03-05']);
  api.requestAbsence(chloe.id, ['2027-03-08']);
  await renderSignedIn(<AttendanceTab />, api);
  await screen.findByText('2 more');
  expect(cards()).toEqual([cardOf('Bence Baker')]);

  api.switches.offline = true;
  await press('Approve');
  await screen.findByText('1 more', {}, { timeout: 10_000 });
  const decided = within(screen.getByLabelText(cardOf('Bence Baker')));
  expect(decided.getByText('Approved')).toBeTruthy();
  expect(decided.getByText('Pending')).toBeTruthy();

  expect(cards()).toEqual(['Chloe Carter', 'Bence Baker'].map(cardOf));

  api.switches.offline = false;
  await act(async () => api.emit({ type: 'resumed' }));
  await waitFor(() => expect(cards()).toEqual([cardOf('Chloe Carter')]));
  expect(api.tables.requests.map((request) => request.approval)).toEqual(['requested', 'approved', 'requested']);
});
