import { randomUUID } from 'node:crypto';
import { chatApi } from '@rollbook/core/chat/api';
import { contactsApi } from '@rollbook/core/contacts/api';
import { CLOSED_TOO_MANY, CLOSED_UNAUTHORIZED, SOCKETS_PER_HOLDER } from '@rollbook/core/shared/realtime';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';
import { listenAs } from '#testing/socket';
import { tellParents } from './realtime-access';

const server = useTestServer();

async function write(member, child) {
  const { id } = await member.call(chatApi.start, { body: { childId: child.id } });
  return member.call(chatApi.send, { params: { id }, body: { clientId: randomUUID(), body: 'Hello' } });
}

it("carries a family's own events to its parents, and nothing of a classmate's or of the staff's", async () => {
  const { manager, children, parentOf, bees, addChild, institution } = await server.daycare({ children: 2 });
  const [parent, stranger] = [await parentOf(children[0]), await parentOf(children[1])];
  const [own, other] = [await listenAs(server.url, parent), await listenAs(server.url, stranger)];

  await addChild(bees.id);
  const { id: messageId, conversationId } = await write(manager, children[0]);
  const urgent = await manager.call(chatApi.emergency, { body: { childId: children[0].id, body: 'A fall' } });
  const from = { classId: bees.id, authorId: manager.userId };
  await expect
    .poll(() => own.events)
    .toEqual([
      { type: 'message.new', ...from, conversationId, urgent: false, messageId },
      { type: 'thread.urgent', ...from, conversationId: urgent.id, urgent: true },
      { type: 'message.new', ...from, conversationId: urgent.id, urgent: true, messageId: urgent.lastMessage.id },
    ]);

  const staff = await listenAs(server.url, manager);
  const many = [...Array.from({ length: 500 }, () => randomUUID()), stranger.parentId];
  await server.app.database.write(institution.id, async (db) => tellParents(db, many));
  await expect.poll(() => other.events).toEqual([{ type: 'family.changed' }]);
  expect([staff.events.length, own.events.length]).toEqual([0, 3]);
});

it('closes a socket once its link is revoked, and admits no dead link', async () => {
  const { manager, children, parentOf } = await server.daycare({ children: 1 });
  const parent = await parentOf(children[0]);
  const { events, closed } = await listenAs(server.url, parent);
  await manager.call(contactsApi.revokeLink, { params: { id: parent.parentId } });
  expect(await closed).toBe(CLOSED_UNAUTHORIZED);
  expect(events).toEqual([]);
  expect(await (await listenAs(server.url, parent)).closed).toBe(CLOSED_UNAUTHORIZED);
});

it('bounds the sockets of one sign-in or parent, and leaves those that are open alone', async () => {
  const { manager, children, parentOf } = await server.daycare({ children: 1 });
  for (const holder of [manager, await parentOf(children[0])]) {
    const sockets = await Promise.all(
      Array.from({ length: SOCKETS_PER_HOLDER + 3 }, () => listenAs(server.url, holder)),
    );
    const codes = [];
    for (const { closed } of sockets) void closed.then((code) => codes.push(code));
    await write(manager, children[0]);
    await expect.poll(() => sockets.filter(({ events }) => events.length > 0)).toHaveLength(SOCKETS_PER_HOLDER);
    expect(codes).toEqual(Array(3).fill(CLOSED_TOO_MANY));
  }
});
