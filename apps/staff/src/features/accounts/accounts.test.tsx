import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountsApi } from '@rollbook/core/accounts/api';
import { oidcFaults } from '@rollbook/core/accounts/oidc';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { v4 as uuid } from 'uuid';
import { SignOutButton } from '@/src/features/settings/SignOutButton';
import { queryClient } from '@/src/services/queries';
import { refreshToken } from '@/src/services/refresh-token';
import { signInWith } from '@/src/services/session';
import { useSession } from '@/src/state/session';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import { finish } from './provider/flow';
import { ProviderButton } from './provider/ProviderButton';
import { ProviderRow } from './provider/ProviderRow';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PAGE = 'https://login.example.com/auth';
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const show = (element) => render(<QueryClientProvider client={queryClient}>{element}</QueryClientProvider>);

function withProvider(result: any = { type: 'success', url: 'rollbook://provider#the-answer' }) {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result);
  const api = startStandIn();
  api.on(accountsApi.options, () => ({ signUpOpen: false, resetByMail: false, providerName: 'School ID' }));
  api.on(accountsApi.startOidc, () => ({ url: PAGE, attempt: 'the-secret' }));
  api.on(accountsApi.signIn, api.tokens);
  return api;
}

describe('the provider on a phone', () => {
  it("signs in through the system's browser, with the invitation", async () => {
    const api = withProvider();
    const onDone = jest.fn();
    show(<ProviderButton inviteToken="invited" onDone={onDone} />);
    await press('Continue with School ID');
    await waitFor(() => expect(onDone).toHaveBeenCalled());
    expect(openAuthSessionAsync).toHaveBeenCalledWith(PAGE, 'rollbook://provider', { preferEphemeralSession: true });
    expect(api.callsTo(accountsApi.startOidc)[0].body).toEqual({ device: 'phone' });
    expect(api.callsTo(accountsApi.signIn).map(({ body }) => body)).toEqual([
      { provider: 'oidc', attempt: 'the-secret', answer: 'the-answer', inviteToken: 'invited', language: 'en' },
    ]);
    expect(await refreshToken.read()).toBe('refresh');
    expect(await AsyncStorage.getItem('providerAttempt')).toBeNull();
  });

  it.each(['cancel', 'dismiss'])('says so when the browser ends with %s', async (type) => {
    const api = withProvider({ type });
    show(<ProviderButton />);
    await press('Continue with School ID');
    await screen.findByText(/was cancelled/);
    expect(api.callsTo(accountsApi.signIn)).toEqual([]);
    expect(await AsyncStorage.getItem('providerAttempt')).toBeNull();
  });

  it('connects it to the signed-in account, after a refusal', async () => {
    const api = withProvider();
    let connected = false;
    api.on(accountsApi.identity, () => ({ providerName: 'School ID', connected }));
    api.on(accountsApi.connectIdentity, () => Promise.reject(oidcFaults.identityTaken()));
    await renderSignedIn(<ProviderRow />, api);
    await press('Connect School ID');
    await screen.findByText(/another Rollbook account/);
    api.on(accountsApi.connectIdentity, () => void (connected = true));
    await press('Connect School ID');
    await screen.findByText('You can sign in with School ID');
  });

  it('does not connect it to somebody who signed in meanwhile', async () => {
    const api = withProvider();
    await signInWith(async () => api.tokens());
    await expect(finish({ attempt: 'the-secret', userId: uuid() }, 'answer')).rejects.toMatchObject({
      code: 'signInExpired',
    });
    expect(api.callsTo(accountsApi.connectIdentity)).toEqual([]);
  });
});

it('counts unsent marks and posts, failed ones too, before signing out where no queue runs', async () => {
  const api = startStandIn();
  const { user } = await signInWith(async () => api.tokens());
  const stamp = () => ({ format: 1, id: uuid(), at: '2027-03-01T08:00:00.000Z' });
  const post = (id) => ({
    ...stamp(),
    post: { id, classId: uuid(), type: 'text', body: 'Hello', url: null, wholeClass: true, childIds: [] },
    ...{ publishes: true, files: [], change: null, deletes: false },
  });
  const children = [uuid(), uuid()].map((id) => ({ id, name: 'Anna' }));
  const marks = children.map(({ id }) => ({ childId: id, status: 'present' }));
  const classId = uuid();
  const edit = { id: uuid(), deviceId: 'tablet', kind: 'mark', classId, date: '2027-03-01', slotId: null, marks };
  const queued = {
    [`${user.id}/attendance/1`]: { ...stamp(), edit, classId, days: null, children },
    [`${user.id}/posts/1`]: post('edited'),
    [`${user.id}/posts/2`]: post('edited'),
    [`${user.id}/failed-posts/1`]: { ...stamp(), entry: post('failed'), fault: { code: 'tooLarge' } },
    [`${uuid()}/posts/1`]: post("a colleague's"),
  };
  for (const [key, item] of Object.entries(queued)) await AsyncStorage.setItem(`queue/${key}`, JSON.stringify(item));

  show(<SignOutButton />);
  await press('Sign out');
  await screen.findByText('4 changes have not been sent');
  expect(useSession.getState().profile).not.toBeNull();
  await press('Sign out anyway');
  await waitFor(() => expect(useSession.getState().profile).toBeNull());
});
