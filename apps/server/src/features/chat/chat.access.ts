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
  { endpoint: chatApi.list, input: withThread, own: true },
  { endpoint: chatApi.start, input: aboutChild },
  { endpoint: chatApi.get, input: inThread() },
  { endpoint: chatApi.messages, input: inThread() },
  { endpoint: chatApi.send, input: inThread(message()) },
  { endpoint: chatApi.markRead, input: inThread({ messageId: 1 }) },
  { endpoint: chatApi.emergency, input: aboutChild },
  { endpoint: chatApi.parentList, input: withThread, own: true },
  { endpoint: chatApi.parentStart, input: aboutChild },
  { endpoint: chatApi.parentMessages, input: inThread() },
  { endpoint: chatApi.parentSend, input: inThread(message()) },
];
