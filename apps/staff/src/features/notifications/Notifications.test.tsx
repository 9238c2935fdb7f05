import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { AppState, Linking, Platform } from 'react-native';
import { renderSignedIn } from '@/testing/render';
import { readChoice } from './choice';
import { NotificationsCard } from './NotificationsCard';
import { NotificationsOffer } from './NotificationsOffer';
import { Notifier } from './Notifier';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  usePathname: () => '/chat',
  useGlobalSearchParams: () => ({ thread: 'open' }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const system: any = Notifications;
const raised = () => system.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const choice = () => screen.getByRole('button', { name: /Notify me/ });

async function open(permission) {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  system.getPermissionsAsync.mockResolvedValue(permission);
  const api = await renderSignedIn(
    <>
      <Notifier />
      <NotificationsCard />
    </>,
  );
  const classId = api.tables.classes[0].id;
  const hear = (type, rest) => act(async () => api.emit({ type, classId, authorId: null, ...rest }));
  return { ...api, hear };
}

it('notifies once of what others send elsewhere, until it is switched off, and opens the destination', async () => {
  const { hear, tables } = await open({ granted: true });
  await hear('message.new', { conversationId: 'mine', authorId: tables.user.id });
  await hear('message.new', { conversationId: 'open' });
  await hear('thread.urgent', { conversationId: 'fall' });
  await hear('message.new', { conversationId: 'fall' });
  await hear('message.new', { conversationId: 'lunch' });
  await hear('message.new', { conversationId: 'fall', urgent: true });
  await hear('absence.requested', { requestId: 'trip' });
  await waitFor(() =>
    expect(raised().map(({ content }) => content.title)).toEqual([
      'Emergency',
      'New message',
      'Reply in an emergency',
      'New absence request',
    ]),
  );
  expect(raised()[0].trigger).toEqual(Platform.OS === 'android' ? { channelId: 'parents' } : null);

  const [[tap]] = system.addNotificationResponseReceivedListener.mock.calls;
  await act(async () => tap({ notification: { request: raised()[0] } }));
  expect(router.navigate).toHaveBeenCalledWith('/chat/fall');

  await act(async () => fireEvent.press(choice()));
  expect(choice()).not.toBeSelected();
  await hear('message.new', { conversationId: 'lunch' });
  expect(raised()).toHaveLength(4);

  screen.unmount();
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it("leads to the system's settings once the permission is refused", async () => {
  const { hear } = await open({ granted: false, canAskAgain: true });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  expect(screen.queryByText(/blocked/)).toBeNull();
  system.requestPermissionsAsync.mockResolvedValue({ granted: false });
  await act(async () => fireEvent.press(choice()));
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(choice()).not.toBeSelected();
  await hear('message.new', { conversationId: 'lunch' });
  expect(raised()).toEqual([]);
});

it.each([
  ['Notify me', 1],
  ['No, thanks', 0],
])('offers notifications until "%s" is chosen, and never again', async (name, asked) => {
  jest.clearAllMocks();
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  system.requestPermissionsAsync.mockResolvedValue({ granted: false });
  const api = await renderSignedIn(<NotificationsOffer />);
  const answer = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(answer));
  expect(screen.queryByText(/when a parent writes/)).toBeNull();
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(asked);
  expect(await readChoice(api.tables.user.id)).toBe(asked === 1);
});
