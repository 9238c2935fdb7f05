import { billingFaults } from '@rollbook/core/billing/faults';
import { invoiceNumber, wouldRepeat } from '@rollbook/core/billing/rules';
import type { BillingSettings, SettingsInput } from '@rollbook/core/billing/schema';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { lockBilling } from './store';

type Settings = Omit<Tables['billingSettings'], 'id' | 'institutionId'>;

const DEFAULTS: Settings = { prefix: 'INV-', seller: '', sequence: 0, resumedAt: null };

export const loadSettings = async (db: Scope): Promise<Settings> =>
  (await db.from('billingSettings').selectAll().where('id', '=', db.institutionId).executeTakeFirst()) ?? DEFAULTS;

export async function storeSettings(db: WriteScope, change: Partial<Settings>) {
  await db
    .insertInto('billingSettings', [{ ...DEFAULTS, ...change, id: db.institutionId }])
    .onConflict((conflict) => conflict.column('id').doUpdateSet(change))
    .execute();
}

export async function showSettings(db: Scope): Promise<BillingSettings> {
  const { prefix, seller, sequence } = await loadSettings(db);
  return { prefix, seller, nextNumber: invoiceNumber(prefix, sequence + 1) };
}

export async function changeSettings(db: WriteScope, input: SettingsInput) {
  await lockBilling(db);
  const { prefix, sequence } = await loadSettings(db);
  if (input.prefix !== prefix) {
    const issued = await db.from('invoices').select('number').execute();
    if (issued.some(({ number }) => number && wouldRepeat(input.prefix, sequence, number)))
      throw billingFaults.prefixRepeats({ field: 'prefix' });
  }
  await storeSettings(db, input);
  return showSettings(db);
}
