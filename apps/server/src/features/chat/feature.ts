import { chatApi } from '@rollbook/core/chat/api';
import type { Feature } from '#platform/feature';
import { found, route, slowRoute } from '#platform/http/route';
import { smsJob } from '#platform/outbox/sms';
import { requireThread } from './access';
import { describeThread, raiseEmergency, resendSms } from './emergency';
import { chatErasure } from './erasure';
import { unreadMailJob } from './mail';
import { listConversations, listMessages, toConversations } from './queries';
import { countUnreadThreads, markRead, openEmergencies, withUnread } from './reads';
import { sendMessage, startThread } from './service';

export const chat: Feature = {
  erasure: chatErasure,
  jobs: [smsJob, unreadMailJob],
  routes: [
    route(chatApi.get, async ({ app, db, caller, params, now }) =>
      describeThread(db, app, caller, await requireThread(db, caller, params.id, now), now),
    ),
    slowRoute(chatApi.emergency, ({ app, caller, body, now }) => raiseEmergency(app, caller, body, now)),
    slowRoute(chatApi.resendSms, ({ app, caller, params, body, now }) =>
      resendSms(app, caller, params.id, body.parentId, now),
    ),
    route(chatApi.overview, async ({ app, db, caller, query, now }) => ({
      unreadThreads: await countUnreadThreads(db, caller, now, query.locationId),
      emergencies: await openEmergencies(db, app, caller, now),
    })),
    route(chatApi.parentOverview, async ({ app, db, caller, now }) => ({
      unreadThreads: await countUnreadThreads(db, caller, now),
      emergencies: await openEmergencies(db, app, caller, now),
    })),
    ...[chatApi.list, chatApi.parentList].map((endpoint) =>
      route(endpoint, async ({ app, db, caller, query, now }) => {
        const { items, next } = await listConversations(db, app, caller, query, now);
        return { items: await withUnread(db, caller, items), next };
      }),
    ),
    ...[chatApi.markRead, chatApi.parentMarkRead].map((endpoint) =>
      route(endpoint, async ({ db, caller, params, body, now }) => {
        const { id, lastMessageId } = await requireThread(db, caller, params.id, now);
        await markRead(db, caller, id, Math.min(body.messageId, lastMessageId));
      }),
    ),
    ...[chatApi.start, chatApi.parentStart].map((endpoint) =>
      route(endpoint, async ({ app, db, caller, body, now }) => {
        const thread = await startThread(db, caller, body.childId, now);
        return found((await toConversations(db, app, caller, [thread]))[0]);
      }),
    ),
    ...[chatApi.messages, chatApi.parentMessages].map((endpoint) =>
      route(endpoint, async ({ app, db, caller, params, query, now }) => {
        await requireThread(db, caller, params.id, now);
        return listMessages(db, app, caller, params.id, query);
      }),
    ),
    ...[chatApi.send, chatApi.parentSend].map((endpoint) =>
      route(endpoint, ({ app, db, caller, params, body, now }) => sendMessage(db, app, caller, params.id, body, now)),
    ),
  ],
};
