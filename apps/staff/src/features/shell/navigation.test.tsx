import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, useLocalSearchParams } from 'expo-router';
import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { BackHandler } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Landing } from '@/src/features/frame/Landing';
import { http } from '@/src/services/http';
import { readServerAddress, useServerChoice } from '@/src/services/server-choice';
import { signInWith, signOut } from '@/src/services/session';
import { startStandIn } from '@/testing/stand-in';
import { RootLayout } from './RootLayout';
import { StaffLayout } from './StaffLayout';

jest.mock('expo-router', () => jest.requireActual('expo-router'));
jest.mock('@/src/theme/fonts', () => ({ font: () => ({}), loadFonts: async () => undefined }));
jest.mock('@/src/features/notifications/Notifier', () => ({ Notifier: () => null }));
jest.mock('@/src/services/realtime', () => ({ connectRealtime: () => undefined }));

const saying = (text) =>
  function Saying() {
    return <Text>{`The ${text} screen${useLocalSearchParams()['#'] ?? ''}`}</Text>;
  };

/** The app's own layouts around screens that only say their name. */
async function openApp() {
  const api = startStandIn({ role: 'manager' });
  renderRouter({
    _layout: RootLayout,
    index: Landing,
    join: saying('join'),
    'sign-in': saying('sign-in'),
    '(staff)/_layout': StaffLayout,
    '(staff)/invoice/[id]': saying('invoice'),
    ...Object.fromEntries(
      ['newsfeed', 'attendance', 'classes', 'chat', 'more'].map((name) => [`(staff)/(tabs)/${name}`, saying(name)]),
    ),
  });
  await act(async () => undefined);
  return api;
}

async function signIn() {
  useServerChoice.setState({ asking: false });
  const api = await openApp();
  await act(() => signInWith(async () => api.tokens()));
  await act(async () => router.replace('/'));
  await screen.findByText('The newsfeed screen');
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await signOut();
  await AsyncStorage.clear();
});

it('asks for the server at first launch, and follows the invitation link that named it', async () => {
  await SecureStore.setItemAsync('refreshToken', 'of another server');
  await openApp();
  const standIn = http.defaults.adapter as any;
  http.defaults.adapter = (config) => standIn({ ...config, url: config.url.replace('https://oaks.example/api', '') });
  async function connect(typed) {
    fireEvent.changeText(await screen.findByLabelText('Link or address'), typed);
    await press('Connect');
  }

  await connect('http://oaks.example');
  expect(screen.getByText('The address must begin with https://')).toBeTruthy();
  await connect('elms.example');
  expect(screen.getByText(/^No Rollbook server answers/)).toBeTruthy();
  await connect('https://oaks.example/join#a-B_1');
  expect(await screen.findByText('The join screena-B_1')).toBeTruthy();
  expect(http.defaults.baseURL).toBe('https://oaks.example/api');
  expect(await AsyncStorage.getItem('server')).toBe('"https://oaks.example"');
  expect(await SecureStore.getItemAsync('refreshToken')).toBeNull();
});

it.each([
  [' Oaks.Example/ ', { url: 'https://oaks.example' }],
  ['oaks.example:8443/sign-in', { url: 'https://oaks.example:8443' }],
  ['Join us: https://oaks.example/join#a-B_1. Thanks', { url: 'https://oaks.example', link: '/join#a-B_1' }],
  ['http://localhost:4400', { url: 'http://localhost:4400' }],
])('reads the address %j', (typed, read) => expect(readServerAddress(typed)).toEqual(read));

it.each(['', 'two words', 'ftp://oaks.example', 'marta@oaks.example', 'http://localhost.oaks.example'])(
  'refuses the address %j',
  (typed) => expect(() => readServerAddress(typed)).toThrow(/Enter an address|must begin with https/),
);

it("retraces every step with Android's Back, and then lets the app close", async () => {
  const handlers = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  async function pressBack() {
    let handled;
    await act(async () => (handled = [...handlers].reverse().some((handler) => handler())));
    return handled;
  }

  await signIn();
  await press('Classes');
  await act(async () => router.push('/invoice/7'));
  expect(screen.queryByRole('button', { name: 'Chat' })).toBeNull();
  await act(async () => router.navigate('/chat'));
  await press('Classes');
  await press('Classes');

  for (const name of ['chat', 'invoice', 'classes', 'newsfeed']) {
    expect(await pressBack()).toBe(true);
    expect(screen.getByText(`The ${name} screen`)).toBeTruthy();
  }
  expect(await pressBack()).toBe(false);
});

it('holds one section and a bounded history, however often the tabs are changed', async () => {
  await signIn();
  await act(async () => {
    for (let step = 0; step < 130; step++) router.push(step % 2 ? '/chat' : '/classes');
  });
  expect(screen.getAllByText(/^The .* screen/, { includeHiddenElements: true })).toHaveLength(1);
  await act(() => jest.advanceTimersByTimeAsync(200));
  await act(async () => router.dismiss(58));
  expect(router.canGoBack()).toBe(true);
  await act(async () => router.back());
  expect(router.canGoBack()).toBe(false);
});
