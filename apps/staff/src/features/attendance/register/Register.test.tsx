import '@/testing/hermes';
import * as Haptics from 'expo-haptics';
import * as rowStatus from './RowStatus';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { syncApi } from '@rollbook/core/attendance/sync/api';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setLanguage } from '@/src/locales/language';
import { setClockOffset } from '@/src/state/clock';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import { AttendanceTab } from '../AttendanceTab';
import { useEngine } from '../sync/store';
import { restoreDrafts } from './drafts';

jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  NotificationFeedbackType: { Error: 'error' },
}));

const [YESTERDAY, TODAY, TOMORROW] = ['2027-03-03', '2027-03-04', '2027-03-05'];
const [ANNA, BENCE, CHLOE] = ['Anna Adler', 'Bence Baker', 'Chloe Carter'];

const row = (name) => within(screen.getByLabelText(name));
const names = () => screen.queryAllByTestId('child-row').map((each) => each.props['aria-label']);
const press = (element) => act(async () => fireEvent.press(element));
const tap = (name, label) => press(row(name).getByText(label));
const type = (name, note) => act(async () => fireEvent.changeText(row(name).getByLabelText('Note'), note));
const swipe = (translationX) =>
  act(async () => fireGestureHandler(getByGestureTestId('swipe'), [{ translationX: 0 }, { translationX }]));

async function chooseLesson(label) {
  await press(screen.getByLabelText(/^Lesson:/));
  await press(screen.getAllByText(label).at(-1));
}

async function open(api = startStandIn()) {
  await renderSignedIn(<AttendanceTab />, api);
  await screen.findAllByTestId('child-row');
  return api;
}

/** The stand-in's marks, each as "name date status reason note". */
const expectStored = (api, ...expected) =>
  waitFor(() => {
    const nameOf = (childId) => api.tables.children.find((child) => child.id === childId).firstName;
    const lines = api.tables.marks
      .filter((mark) => mark.status)
      .map((mark) => [nameOf(mark.childId), mark.date, mark.status, mark.reason, mark.note].filter(Boolean).join(' '));
    expect(lines.sort()).toEqual(expected);
    expect(screen.queryAllByText('Pending')).toEqual([]);
  });

afterEach(() => jest.restoreAllMocks());

it('refuses Absent with no reason, offline too, and sends the marks once the server is back', async () => {
  const api = await open();
  api.switches.offline = true;
  await tap(ANNA, 'Present');
  await tap(BENCE, 'Absent');
  await tap(BENCE, 'Save');
  expect(row(BENCE).getByText('Choose a reason')).toBeTruthy();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
  await tap(BENCE, 'Sick');
  expect(row(BENCE).queryByText('Choose a reason')).toBeNull();
  expect(await row(BENCE).findByText('Pending')).toBeTruthy();
  expect(screen.getByLabelText('Totals')).toHaveTextContent('1 here now0 went home1 absent1 not marked');
  expect(api.tables.marks).toEqual([]);

  api.switches.offline = false;
  await act(async () => api.emit({ type: 'resumed' }));
  await expectStored(api, `Anna ${TODAY} present`, `Bence ${TODAY} absent sick`);
  await tap(BENCE, 'Clear');
  await expectStored(api, `Anna ${TODAY} present`);
});

it('fills only children with no mark, request or unfinished Absent, and undoes only that', async () => {
  const api = startStandIn({ names: [ANNA, BENCE, CHLOE, 'Dan Dunn', 'Eva Evans'] });
  api.requestAbsence(api.tables.children[2].id, [TODAY]);
  await open(api);
  await tap(ANNA, 'Present');
  await tap(BENCE, 'Absent');
  await press(screen.getByText('Mark the rest present (2)'));
  await expectStored(api, `Anna ${TODAY} present`, `Dan ${TODAY} present`, `Eva ${TODAY} present`);
  expect(row(BENCE).getByText('Needs a reason')).toBeTruthy();
  expect(screen.getByText('1 absence needs a reason')).toBeTruthy();

  await waitFor(() => expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled());
  await press(screen.getByLabelText('Undo'));
  await expectStored(api, `Anna ${TODAY} present`);
});

it('keeps a typed note over a change of day and a restart, and stores it when the field is left', async () => {
  const api = await open();
  await tap(ANNA, 'Absent');
  await type(ANNA, 'Fever');
  await swipe(200);
  expect(await screen.findByText('This is a past day')).toBeTruthy();
  await act(() => restoreDrafts('somebody else'));
  expect(screen.queryByText(/is unfinished/)).toBeNull();
  await act(() => restoreDrafts(api.tables.user.id));
  await press(screen.getByText('Open'));
  expect(row(ANNA).getByDisplayValue('Fever')).toBeTruthy();

  await tap(ANNA, 'Sick');
  await expectStored(api, `Anna ${TODAY} absent sick Fever`);
  await type(ANNA, 'Fever, 39');
  await act(async () => fireEvent(row(ANNA).getByLabelText('Note'), 'blur'));
  await expectStored(api, `Anna ${TODAY} absent sick Fever, 39`);
});

it('says "Not saved" and keeps the note when the device cannot store a mark', async () => {
  const api = await open();
  await tap(ANNA, 'Absent');
  await type(ANNA, 'Dentist');
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('full'));
  await tap(ANNA, 'Other');
  expect(await screen.findAllByText(/Not saved/)).not.toEqual([]);
  setItem.mockImplementation(working);
  expect(row(ANNA).getByDisplayValue('Dentist')).toBeTruthy();
  await tap(ANNA, 'Other');
  await expectStored(api, `Anna ${TODAY} absent other Dentist`);
});

it('rolls over at midnight, and leaves an Absent on the day of its tap', async () => {
  const api = await open();
  await tap(ANNA, 'Absent');
  api.tables.now = () => new Date('2027-03-04T23:00:30Z');
  await act(async () => setClockOffset(api.tables.now().getTime() - Date.now()));
  expect(screen.getByLabelText('Choose a day: Today, 5 March')).toBeTruthy();
  await screen.findByLabelText(BENCE);
  await tap(BENCE, 'Present');
  await press(screen.getByText('Open'));
  await tap(ANNA, 'Sick');
  await expectStored(api, `Anna ${TODAY} absent sick`, `Bence ${TOMORROW} present`);
});

it('marks a closed past day, and shows only requests on a future one', async () => {
  const api = startStandIn();
  api.tables.closures.push({ id: api.tables.memberId, from: YESTERDAY, to: YESTERDAY, name: 'Training' });
  api.requestAbsence(api.tables.children[1].id, [TOMORROW], { reason: 'holiday', approval: 'approved' });
  await open(api);
  await swipe(40);
  await press(screen.getByLabelText('Previous day'));
  expect(await screen.findByText('This is a past day · Closed: Training')).toBeTruthy();
  await tap(ANNA, 'Present');
  await expectStored(api, `Anna ${YESTERDAY} present`);

  await press(screen.getByText('Back to today'));
  await swipe(-200);
  expect(await screen.findByText('Holiday · Approved')).toBeTruthy();
  expect(screen.queryByText(/^(Present|Absent|Mark the rest)/)).toBeNull();
});

it('expects nobody on a closed day to come', async () => {
  const api = startStandIn();
  api.tables.closures.push({ id: api.tables.memberId, from: TOMORROW, to: TOMORROW, name: 'Training' });
  await open(api);
  await press(screen.getByLabelText('Next day'));
  expect(await row(ANNA).findByText('Closed')).toBeTruthy();
  expect(screen.getByText('0 expected')).toBeTruthy();
});

it('offers lessons on their weekday only, and keeps their marks apart from the day’s', async () => {
  const api = startStandIn();
  const teacher = { teacherId: null, teacherName: null, remoteUrl: null };
  const music = {
    id: api.tables.memberId,
    weekday: 4,
    startTime: '09:00',
    endTime: '10:00',
    subject: 'Music',
    ...teacher,
  };
  api.tables.slots.push(music);
  await open(api);
  await chooseLesson('09:00 Music');
  await tap(ANNA, 'Present');
  await waitFor(() => expect(api.tables.marks).toMatchObject([{ slotId: music.id }]));
  await chooseLesson('Whole day');
  expect(row(ANNA).getByText('Not marked')).toBeTruthy();
  await press(screen.getByLabelText('Previous day'));
  expect(screen.queryByText('Whole day')).toBeNull();
});

it('stays on a lesson that is taken off the timetable, and keeps its marks within reach', async () => {
  const api = startStandIn();
  const id = api.tables.memberId;
  const teacher = { teacherId: null, teacherName: null, remoteUrl: null };
  api.tables.slots.push({ id, weekday: 4, startTime: '09:00', endTime: '10:00', subject: 'Music', ...teacher });
  await open(api);
  await chooseLesson('09:00 Music');
  api.tables.slots.length = 0;
  await act(async () => useEngine.getState().engine.refetch([api.tables.classes[0].id]));
  await screen.findAllByText('Earlier lesson');
  await tap(ANNA, 'Present');
  await waitFor(() => expect(api.tables.marks).toMatchObject([{ slotId: id }]));
  await chooseLesson('Whole day');
  expect(row(ANNA).getByText('Not marked')).toBeTruthy();
  await chooseLesson('Earlier lesson');
  expect(await row(ANNA).findByText('Saved')).toBeTruthy();
});

it('offers no lessons while the Timetable module is off', async () => {
  const api = startStandIn();
  const music = { id: api.tables.memberId, weekday: 4, startTime: '09:00', endTime: '10:00', subject: 'Music' };
  api.tables.slots.push({ ...music, teacherId: null, teacherName: null, remoteUrl: null });
  api.tables.institution.enabledModules = ['attendance'];
  await open(api);
  expect(screen.queryByText('09:00 Music')).toBeNull();
  expect(screen.queryByText('Whole day')).toBeNull();
});

it('offers a teacher no way to add a child to an empty register', async () => {
  await renderSignedIn(<AttendanceTab />, startStandIn({ names: [] }));
  await screen.findByText('No children in this class on this day');
  expect(screen.queryByText('Add child')).toBeNull();
});

it('holds rows still under a filter, searches without accents and tells namesakes apart', async () => {
  const api = await open(startStandIn({ names: ['Jan Novák', 'Jan Novák', ANNA, 'Žofie Černá'] }));
  expect(names().slice(2).sort()).toEqual(['Jan Novák, Born 10 May 2022', 'Jan Novák, Born 11 May 2022']);
  await tap(ANNA, 'Present');
  await press(screen.getByText(/not marked$/));
  const listed = names();
  expect(listed).toHaveLength(3);
  await tap('Žofie Černá', 'Present');
  expect(names()).toEqual(listed);
  await press(screen.getByLabelText('Find a child'));
  fireEvent.changeText(screen.getByPlaceholderText('Find a child'), 'cerna zof');
  expect(names()).toEqual(['Žofie Černá']);

  await tap('Žofie Černá', 'Žofie Černá');
  await tap('Žofie Černá', 'Child’s page');
  expect(router.push).toHaveBeenLastCalledWith(`/child/${api.tables.children[3].id}`);
  await tap('Žofie Černá', 'Went home');
  await waitFor(() => expect(api.tables.marks.filter((mark) => mark.wentHome)).toHaveLength(1));
  expect(row('Žofie Černá').getByText('Came back')).toBeTruthy();
});

it('draws only the tapped row again, and sends only that child with the stamp that was on screen', async () => {
  const api = await open();
  const [anna, bence] = api.tables.children;
  const marks = [{ childId: bence.id, status: 'absent', reason: 'sick' }];
  await act(async () => api.editAsColleague({ kind: 'mark', classId: anna.classId, date: TODAY, marks }));
  await row(BENCE).findByText('Sick');
  const { stamp } = api.tables.marks[0];

  const drawn = jest.spyOn(rowStatus, 'RowStatus');
  await tap(BENCE, 'Present');
  await expectStored(api, `Bence ${TODAY} present`);
  expect(new Set(drawn.mock.calls.map(([props]) => props.row.child.id))).toEqual(new Set([bence.id]));
  expect(api.callsTo(syncApi.sync).flatMap((call) => call.body.edits.map((edit) => edit.marks))).toMatchObject([
    [{ childId: bence.id, base: stamp }],
  ]);
});

it('says that a day is not on the device, rather than show it as unmarked', async () => {
  const api = await open();
  api.switches.offline = true;
  for (let day = 0; day < 20; day++) await swipe(200);
  expect(await screen.findByText(/not stored on this device/)).toBeTruthy();
  expect(names()).toEqual([]);
});

it('counts a tap before it is on disk, and takes it back out if the device is full', async () => {
  await open();
  let fail;
  const full = new Promise<void>((_, reject) => (fail = reject));
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockImplementation(() => full);
  await tap(ANNA, 'Present');
  expect(screen.getByLabelText('Totals')).toHaveTextContent(/^1 here now0 went home0 absent2 not marked/);
  expect(screen.queryByText('Pending')).toBeNull();
  await act(async () => fail(new Error('full')));
  await waitFor(() => expect(screen.getByLabelText('Totals')).toHaveTextContent(/^0 here now.*3 not marked/));
  setItem.mockImplementation(working);
});

it('counts in Czech, with no gender', async () => {
  await open();
  await act(() => setLanguage('cs'));
  await tap(ANNA, 'Zde');
  expect(screen.getByLabelText('Součty')).toHaveTextContent(/^1 právě zde0 doma0 chybí2 bez záznamu/);
});

it("tells of a colleague's mark that was made while a reason was being chosen, and keeps it", async () => {
  const api = await open();
  const [{ id: childId, classId }] = api.tables.children;
  await tap(ANNA, 'Absent');
  await act(
    async () =>
      void api.editAsColleague({ kind: 'mark', classId, date: TODAY, marks: [{ childId, status: 'present' }] }),
  );
  await waitFor(() => expect(screen.getByLabelText('Totals')).toHaveTextContent(/^1 here now/));
  await tap(ANNA, 'Sick');
  await screen.findByText('Someone else marked this child first');
  await expectStored(api, `Anna ${TODAY} present`);
});

it("makes no mark of a row that was only opened to read a parent's note", async () => {
  const api = startStandIn();
  api.requestAbsence(api.tables.children[0].id, [TODAY], { note: 'Fever', approval: 'approved' });
  await open(api);
  await tap(ANNA, ANNA);
  await tap(ANNA, 'Save');
  expect(useEngine.getState().snapshot.queue.items).toEqual([]);
  await expectStored(api);
});
