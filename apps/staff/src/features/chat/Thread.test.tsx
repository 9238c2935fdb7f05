import { chatApi } from '@rollbook/core/chat/api';
import { faults } from '@rollbook/core/shared/faults';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setOnline } from '@/src/state/connection';
import { renderSignedIn } from '@/testing/render';
import { startStandIn } from '@/testing/stand-in';
import { ThreadScreen } from './ThreadScreen';

const id = '00000000-0000-4000-8000-000000000001';
const parent = { id: '00000000-0000-4000-8000-000000000002', name: 'Eva Adler', phone: '+420602000001' };

async function open(thread = {}) {
  const api = startStandIn();
  const stored = [];
  const asked = [];
  function store(message) {
    const author = { authorId: parent.id, authorName: parent.name, fromParent: true };
    stored.push({ id: stored.length + 1, ...author, media: null, createdAt: '2027-03-01T08:00:00Z', ...message });
    return stored.at(-1);
  }
  store({ body: 'Good morning' });
  const about = { id, childName: 'Anna Adler', className: 'Bees', timeZone: 'Europe/Prague', results: [] };
  api.on(chatApi.get, () => ({ ...about, parents: [parent], ...thread }) as any);
  api.on(chatApi.messages, ({ query: { after } }) => {
    asked.push(after);
    return { items: after === undefined ? [...stored].reverse() : stored.slice(after) };
  });
  api.on(chatApi.send, ({ body }) => store(body));
  api.on(chatApi.markRead, () => undefined);
  await renderSignedIn(<ThreadScreen id={id} />, api);
  await screen.findByText('Good morning');
  return { api, store, asked };
}

const send = () => fireEvent.press(screen.getByRole('button', { name: 'Send' }));

it('keeps typed text offline, and asks only for what it missed', async () => {
  const { api, store, asked } = await open();
  api.switches.offline = true;
  fireEvent.changeText(screen.getByLabelText('Message'), 'She ate well');
  send();
  await screen.findByText("You're offline");
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('She ate well');

  store({ body: 'Did she eat?' });
  api.switches.offline = false;
  act(() => {
    setOnline(true);
    api.emit({ type: 'resumed' });
  });
  await screen.findByText('Did she eat?');
  expect(screen.getByText('Not sent. Try again')).toBeOnTheScreen();
  send();
  await screen.findByText('She ate well');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(asked).toEqual([undefined, 1, 2]);
  await waitFor(() => expect(api.callsTo(chatApi.markRead).at(-1).body).toEqual({ messageId: 3 }));
});

it('repeats a failed message under the same id, and a changed one under another', async () => {
  const { api } = await open();
  api.on(chatApi.send, () => Promise.reject(faults.serverError()));
  for (const text of ['Hello', undefined, 'Hello there']) {
    if (text) fireEvent.changeText(screen.getByLabelText('Message'), text);
    send();
    await screen.findByText('The server had a problem. Try again');
  }
  const [first, again, changed] = api.callsTo(chatApi.send).map(({ body }) => body.clientId);
  expect(again).toBe(first);
  expect(changed).toEqual(expect.not.stringMatching(first));
});

it('keeps a sent SMS on record when the number changes, and texts the new one on request', async () => {
  const results = [{ parentId: parent.id, phone: '+420602000999', status: 'sent' }];
  const { api } = await open({ urgent: true, results, parents: [{ ...parent, canResend: true, mail: 'sent' }] });
  for (const text of [
    'Earlier number +420602000999',
    'The gateway took the SMS',
    'No SMS went to this number',
    'Emailed',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  api.on(chatApi.resendSms, () => ({}) as any);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send the SMS again' })));
  expect(api.callsTo(chatApi.resendSms)).toMatchObject([{ body: { parentId: parent.id } }]);
});

it('offers the number to call when there is no gateway, and closes once the child has moved', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { api } = await open({ urgent: true, results: [{ phone: parent.phone, status: 'noGateway' }] });
  expect(screen.getByText('SMS not sent')).toBeOnTheScreen();
  fireEvent.press(screen.getByText(parent.phone));
  expect(dial).toHaveBeenCalledWith(`tel:${parent.phone}`);

  api.on(chatApi.get, () => Promise.reject(faults.forbidden()));
  act(() => api.emit({ type: 'workspace.changed' }));
  await screen.findByText('Not allowed');
  expect(screen.queryByText('Good morning')).toBeNull();
});
