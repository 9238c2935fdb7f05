import '@/testing/hermes';
import { childrenApi } from '@rollbook/core/children/api';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { RollCallScreen } from '../roll-call/RollCallScreen';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { TodayScreen } from './TodayScreen';
import { saveTextFile } from '@/src/services/save-file';
import { serverNow, setClockOffset } from '@/src/state/clock';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import { ChildScreen } from '@/src/features/child-page/ChildScreen';
import { MonthScreen } from '../month-sheet/MonthScreen';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'cache/random.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn((...parts) => ({ uri: parts.join('/'), create: jest.fn(), write: jest.fn(), move: jest.fn() })),
}));

const press = async (text) => {
  const element = (await screen.findAllByText(text))[0];
  await act(async () => fireEvent.press(element));
};

it('dials a contact from Today', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const api = startStandIn();
  const [anna] = api.tables.children;
  anna.contacts.push({ id: anna.id, name: 'Pat Adler', email: null, phone: '+420601555000' });
  await renderSignedIn(<TodayScreen />, api);
  await press('Pat Adler');
  expect(dial).toHaveBeenCalledWith('tel:+420601555000');
});

it('lists unfinished registers from before the days that the device keeps', async () => {
  const api = startStandIn();
  // So large a class leaves room for today alone.
  api.tables.classes[0].childCount = 5000;
  await renderSignedIn(<TodayScreen />, api);
  expect(await screen.findByText('Wednesday 3 March')).toBeTruthy();
  expect(screen.getByText('Show more (6)')).toBeTruthy();
});

const skipMinutes = (minutes) => act(() => setClockOffset(serverNow().getTime() - Date.now() + minutes * 60_000));

it('puts aside the count of a roll call that was left open, and offers it for an hour', async () => {
  await renderSignedIn(<RollCallScreen />);
  await press('Anna Adler');
  expect(screen.getByText('1 of 1 counted')).toBeTruthy();
  expect(screen.queryByText('Everyone is counted')).toBeNull();
  skipMinutes(55);
  expect(screen.getByText('3 to check')).toBeTruthy();
  await press(/^Continue the \d\d:\d\d count$/);
  expect(screen.getByText('1 of 1 counted')).toBeTruthy();
  skipMinutes(60);
  expect(screen.getByText('3 to check')).toBeTruthy();
  expect(screen.queryByText(/^Continue/)).toBeNull();
});

it('shares the month sheet as a landscape PDF, and files under names that stay in their folder', async () => {
  const api = startStandIn();
  const [bees] = api.tables.classes;
  bees.name = '1/A';
  await renderSignedIn(
    <WithClass classId={bees.id}>{(group) => <MonthScreen group={group} date={undefined} />}</WithClass>,
    api,
  );
  await press('Print or PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('cache/1-A 2027-03.pdf', expect.anything()));
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('Anna Adler'), width: 842, height: 595 }),
  );
  await saveTextFile({ name: '../1/A.csv', mimeType: 'text/csv', text: '' });
  expect(shareAsync).toHaveBeenLastCalledWith('cache/-1-A.csv', expect.objectContaining({ mimeType: 'text/csv' }));
});

it("shows a child's contacts, care note and booked days with the attendance module off", async () => {
  const api = startStandIn();
  api.tables.institution.enabledModules = [];
  const { id, firstName, lastName, birthDate } = api.tables.children[0];
  const parents: any = [{ id, name: 'Pat Adler', email: 'pat@example.com', phone: null }];
  const classId = api.tables.classes[0].id;
  api.on(childrenApi.get, () => ({
    id,
    classId,
    firstName,
    lastName,
    birthDate,
    parents,
    parentIds: [id],
    enrolments: [],
    bookings: [{ from: '2026-09-01', weekdays: [2, 4] }],
    bookedDays: [2, 4],
    careNote: 'Nuts',
  }));
  await renderSignedIn(<ChildScreen childId={id} />, api);
  expect(await screen.findByText('pat@example.com')).toBeTruthy();
  expect(screen.getByText('Anna Adler')).toBeTruthy();
  expect(screen.getByText('Nuts')).toBeTruthy();
  expect(screen.getByText('Tue, Thu')).toBeTruthy();
  expect(screen.queryByText('History of changes')).toBeNull();
});
