import { billingSettingsApi, invoicesApi, plansApi } from '@rollbook/core/billing/api';
import { requireLocation } from '#features/institution/queries';
import type { Feature } from '#platform/feature';
import type { Staff } from '#platform/http/callers';
import { route, slowRoute } from '#platform/http/route';
import { contactsRemoved } from './corrections';
import { billingErasure } from './erasure';
import { summarize } from './filter';
import {
  addPlan,
  addPlanBatch,
  billingSwitched,
  changePlan,
  listBillableChildren,
  listPlans,
  loadPlan,
  removePlan,
} from './plans';
import { listInvoices, listOwnInvoices, loadInvoiceDetail } from './queries';
import { restoreListeners } from './restore';
import { sendListedDrafts } from './sending';
import {
  addInvoice,
  changeInvoice,
  confirmPayment,
  payInvoice,
  remindPayer,
  sendInvoice,
  voidInvoice,
} from './service';
import { changeCurrency, changeSettings, confirmNextNumber, showSettings } from './settings';
import { billingJob, bringInvoicesUpToDate } from './upkeep';

const asCall = <Context extends { caller: Staff }>(context: Context) => ({ ...context, userId: context.caller.userId });

export const billing: Feature = {
  jobs: [billingJob],
  erasure: billingErasure,
  on: (app) => ({
    ...restoreListeners,
    contactsRemoved: (db, removal) => contactsRemoved(db, app, removal),
    currencyChanging: (db, { currency }) => changeCurrency(db, currency),
    async moduleSwitched(db, { name, enabled }) {
      if (name === 'billing') await billingSwitched(db, app, enabled);
    },
  }),
  routes: [
    route(invoicesApi.list, async ({ app, db, caller, query, now }) => {
      if (query.locationId) await requireLocation(db, caller, query.locationId);
      await bringInvoicesUpToDate(app, db.institutionId);
      return listInvoices(db, query, now);
    }),
    route(invoicesApi.summary, async ({ app, db, caller, query }) => {
      if (query.locationId) await requireLocation(db, caller, query.locationId);
      await bringInvoicesUpToDate(app, db.institutionId);
      return summarize(db, query);
    }),
    slowRoute(invoicesApi.sendDrafts, async (call) => {
      if (call.body.locationId) await requireLocation(call.db, call.caller, call.body.locationId);
      return sendListedDrafts(asCall(call), call.body);
    }),
    route(invoicesApi.get, async ({ app, db, params, now }) => {
      await bringInvoicesUpToDate(app, db.institutionId);
      return loadInvoiceDetail(db, app, params.id, now);
    }),
    route(invoicesApi.parentList, async ({ app, db, caller, query }) => {
      await bringInvoicesUpToDate(app, db.institutionId);
      return listOwnInvoices(db, caller.parentId, query.cursor);
    }),
    route(invoicesApi.create, (call) => addInvoice(asCall(call), call.body)),
    route(invoicesApi.update, (call) => changeInvoice(asCall(call), call.params.id, call.body)),
    route(invoicesApi.send, (call) => sendInvoice(asCall(call), call.params.id)),
    route(invoicesApi.remind, (call) => remindPayer(asCall(call), call.params.id)),
    route(invoicesApi.pay, (call) => payInvoice(asCall(call), call.params.id, call.body)),
    route(invoicesApi.void, (call) => voidInvoice(asCall(call), call.params.id)),
    route(invoicesApi.confirmPayment, (call) => confirmPayment(asCall(call), call.body)),

    route(plansApi.list, async ({ db, caller, query, now }) => {
      if (query.locationId) await requireLocation(db, caller, query.locationId);
      return listPlans(db, query, now);
    }),
    route(plansApi.get, ({ db, params, now }) => loadPlan(db, params.id, now)),
    route(plansApi.create, ({ app, db, body, now }) => addPlan(db, app, body, now)),
    route(plansApi.children, async ({ db, caller, query, now }) =>
      listBillableChildren(db, await requireLocation(db, caller, query.locationId), now),
    ),
    slowRoute(plansApi.createMany, ({ app, db, body, now }) => addPlanBatch(db, app, body, now)),
    route(plansApi.remove, ({ db, params }) => removePlan(db, params.id)),
    route(plansApi.update, ({ app, db, params, body, now }) => changePlan(db, app, params.id, body, now)),

    route(billingSettingsApi.get, ({ db }) => showSettings(db)),
    route(billingSettingsApi.update, ({ db, body }) => changeSettings(db, body)),
    route(billingSettingsApi.confirmNumber, ({ db, body }) => confirmNextNumber(db, body.sequence)),
  ],
};
