import { randomUUID } from 'node:crypto';
import { chatApi } from '@rollbook/core/chat/api';

const aboutChild = ({ children }) => ({ body: { childId: children[0].id, body: 'A high fever' } });

const inThread = (body?) => async (world) => {
  const { id } = await world.teacher.call(chatApi.emergency, aboutChild(world));
  return { params: { id }, body };
};

const message = () => ({ clientId: randomUUID(), body: 'Hello' });

/** Makes sure that the list has something to keep from strangers. */
const withThread = async (world) => void (await inThread()(world));

export const access = [
  { endpoint: chatApi.list, role: 'staff', input: withThread, own: true },
  { endpoint: chatApi.start, role: 'staff', input: aboutChild },
  { endpoint: chatApi.get, role: 'staff', input: inThread() },
  { endpoint: chatApi.messages, role: 'staff', input: inThread() },
  { endpoint: chatApi.send, role: 'staff', input: inThread(message()) },
  { endpoint: chatApi.markRead, role: 'staff', input: inThread({ messageId: 1 }) },
  { endpoint: chatApi.emergency, role: 'staff', input: aboutChild },
  {
    endpoint: chatApi.resendSms,
    role: 'staff',
    input: (world) => inThread({ parentId: world.children[0].parentIds[0] })(world),
  },
  { endpoint: chatApi.overview, role: 'staff', input: withThread, own: true },
  { endpoint: chatApi.parentOverview, role: 'parent', input: withThread, own: true },
  { endpoint: chatApi.parentMarkRead, role: 'parent', input: inThread({ messageId: 1 }) },
  { endpoint: chatApi.parentList, role: 'parent', input: withThread, own: true },
  { endpoint: chatApi.parentStart, role: 'parent', input: aboutChild },
  { endpoint: chatApi.parentMessages, role: 'parent', input: inThread() },
  { endpoint: chatApi.parentSend, role: 'parent', input: inThread(message()) },
];
