import { clearReferences, type Erasure } from '#platform/erasure';
import { forgetMessages } from '#platform/outbox/forget';
import { anonymizeInvoices } from './anonymize';

export const billingErasure: Erasure = {
  hide: {
    async parent(db, id) {
      await db.update('billingPlans').set({ parentId: null }).where('parentId', '=', id).execute();
      const entries = db.from('invoiceLog').innerJoin('invoices', 'invoices.id', 'invoiceLog.invoiceId');
      await forgetMessages(db, entries.select('invoiceLog.id').where('parentId', '=', id));
    },
    child: (db, id) => db.delete('billingPlans').where('childId', '=', id).execute(),
  },
  // Invoices stay, as the law requires, with the names taken out.
  erase: {
    async account(app, { id, institutionId, hidden }) {
      await clearReferences(app, ['invoiceLog', 'userId'], id);
      await anonymizeInvoices(app.database, institutionId, { people: [hidden] });
    },
    parent: ({ database }, { id, institutionId, hidden }) =>
      anonymizeInvoices(database, institutionId, { parentIds: [id], people: [hidden], familyIds: hidden.familyIds }),
    child: ({ database }, { id, institutionId, hidden }) =>
      anonymizeInvoices(database, institutionId, { childIds: [id], people: [hidden], familyIds: hidden.familyIds }),
    async institution(app, { id }) {
      await anonymizeInvoices(app.database, id, 'all');
      for (const location of await app.database.read(id).from('locations').select('id').execute())
        await clearReferences(app, ['invoices', 'locationId'], location.id);
    },
  },
};
