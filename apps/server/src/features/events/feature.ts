import { eventsApi } from '@rollbook/core/events/api';
import { BY_ID, deleteReferring } from '#platform/erasure';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { answerInvitation, listInvitations } from './invitations';
import { listEvents, listNamedGuests, listRsvps, loadEventDetail } from './queries';
import { createEvent, deleteEvent, remindNonResponders, updateEvent } from './service';

export const events: Feature = {
  erasure: {
    erase: { institution: (app, { id }) => deleteReferring(app, ['events', 'institutionId'], id) },
    texts: [
      { ...BY_ID, table: 'events', owners: 'events', text: ['title', 'place', 'description'] },
      { table: 'cancelledInvitations', by: 'parentId', owners: 'parents', text: ['title'] },
    ],
  },
  routes: [
    route(eventsApi.list, ({ db, caller, query, now }) => listEvents(db, caller, query, now)),
    route(eventsApi.create, (call) => createEvent(call, call.body)),
    route(eventsApi.get, (call) => loadEventDetail(call, call.params.id)),
    route(eventsApi.update, (call) => updateEvent(call, call.params.id, call.body)),
    route(eventsApi.remove, (call) => deleteEvent(call, call.params.id)),
    route(eventsApi.rsvps, async (call) => ({ items: await listRsvps(call, call.params.id) })),
    route(eventsApi.guests, async (call) => ({ items: await listNamedGuests(call, call.params.id) })),
    route(eventsApi.remind, (call) => remindNonResponders(call, call.params.id)),
    route(eventsApi.parentList, ({ db, caller, query, now }) => listInvitations(db, caller, query, now)),
    route(eventsApi.parentAnswer, ({ db, caller, params, body, now }) =>
      answerInvitation(db, caller.parentId, params.id, body.answer, now),
    ),
  ],
};
