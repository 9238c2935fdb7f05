import { billingSettingsApi, invoicesApi, plansApi } from '@rollbook/core/billing/api';
import { requireLocation } from '#features/institution/queries';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { billingErasure } from './erasure';
import { addPlan, billingSwitched, changePlan, listPlans, loadPlan } from './plans';
import { listInvoices, listOwnInvoices, loadInvoiceDetail } from './queries';
import {
  addInvoice,
  changeInvoice,
  confirmPayment,
  payInvoice,
  remindPayer,
  sendInvoice,
  voidInvoice,
} from './service';
import { changeSettings, showSettings } from './settings';
import { billingJob, bringInvoicesUpToDate } from './upkeep';

export const billing: Feature = {
  jobs: [billingJob],
  erasure: billingErasure,
  on: (app) => ({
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
    route(invoicesApi.get, async ({ app, db, params, now }) => {
      await bringInvoicesUpToDate(app, db.institutionId);
      return loadInvoiceDetail(db, app, params.id, now);
    }),
    route(invoicesApi.parentList, async ({ app, db, caller, query }) => {
      await bringInvoicesUpToDate(app, db.institutionId);
      return listOwnInvoices(db, caller.parentId, query.cursor);
    }),
    route(invoicesApi.create, (call) => addInvoice(call, call.body)),
    route(invoicesApi.update, (call) => changeInvoice(call, call.params.id, call.body)),
    route(invoicesApi.send, (call) => sendInvoice(call, call.params.id)),
    route(invoicesApi.remind, (call) => remindPayer(call, call.params.id)),
    route(invoicesApi.pay, (call) => payInvoice(call, call.params.id, call.body)),
    route(invoicesApi.void, (call) => voidInvoice(call, call.params.id)),
    route(invoicesApi.confirmPayment, (call) => confirmPayment(call, call.body)),

    route(plansApi.list, async ({ db, caller, query, now }) => {
      if (query.locationId) await requireLocation(db, caller, query.locationId);
      return listPlans(db, query, now);
    }),
    route(plansApi.get, ({ db, params, now }) => loadPlan(db, params.id, now)),
    route(plansApi.create, ({ app, db, body, now }) => addPlan(db, app, body, now)),
    route(plansApi.update, ({ app, db, params, body, now }) => changePlan(db, app, params.id, body, now)),

    route(billingSettingsApi.get, ({ db }) => showSettings(db)),
    route(billingSettingsApi.update, ({ db, body }) => changeSettings(db, body)),
  ],
};
