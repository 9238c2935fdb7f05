import { chatApi } from '@rollbook/core/chat/api';
import type { Feature } from '#platform/feature';
import { found, route, slowRoute } from '#platform/http/route';
import { smsJob } from '#platform/outbox/sms';
import { requireThread } from './access';
import { describeThread, raiseEmergency } from './emergency';
import { chatErasure } from './erasure';
import { listConversations, listMessages, toConversations, withUnread } from './queries';
import { markRead, sendMessage, startThread } from './service';

export const chat: Feature = {
  erasure: chatErasure,
  jobs: [smsJob],
  routes: [
    route(chatApi.list, async ({ app, db, caller, query, now }) => {
      const { items, next } = await listConversations(db, app, caller, query, now);
      return { items: await withUnread(db, caller, items), next };
    }),
    route(chatApi.parentList, ({ app, db, caller, query, now }) => listConversations(db, app, caller, query, now)),
    route(chatApi.get, async ({ app, db, caller, params, now }) =>
      describeThread(db, app, await requireThread(db, caller, params.id, now)),
    ),
    route(chatApi.markRead, async ({ db, caller, params, body, now }) => {
      const { id, lastMessageId } = await requireThread(db, caller, params.id, now);
      await markRead(db, caller.userId, id, Math.min(body.messageId, lastMessageId));
    }),
    slowRoute(chatApi.emergency, ({ app, caller, body, now }) => raiseEmergency(app, caller, body, now)),
    ...[chatApi.start, chatApi.parentStart].map((endpoint) =>
      route(endpoint, async ({ app, db, caller, body, now }) => {
        const thread = await startThread(db, caller, body.childId, now);
        return found((await toConversations(db, app, [thread]))[0]);
      }),
    ),
    ...[chatApi.messages, chatApi.parentMessages].map((endpoint) =>
      route(endpoint, async ({ app, db, caller, params, query, now }) => {
        await requireThread(db, caller, params.id, now);
        return listMessages(db, app, params.id, query);
      }),
    ),
    ...[chatApi.send, chatApi.parentSend].map((endpoint) =>
      route(endpoint, ({ app, db, caller, params, body, now }) => sendMessage(db, app, caller, params.id, body, now)),
    ),
  ],
};
