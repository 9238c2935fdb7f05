import { billingFaults } from '@rollbook/core/billing/faults';
import { invoiceNumber, wouldRepeat } from '@rollbook/core/billing/rules';
import type { BillingSettings, SettingsInput } from '@rollbook/core/billing/schema';
import { institutionFaults } from '@rollbook/core/institution/schema';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { lockBilling } from './store';

type Settings = Omit<Tables['billingSettings'], 'id' | 'institutionId'>;

const DEFAULTS: Settings = { prefix: 'INV-', seller: '', sequence: 0, resumedAt: null, restoredAt: null, held: 0 };

export const loadSettings = async (db: Scope): Promise<Settings> =>
  (await db.from('billingSettings').selectAll().where('id', '=', db.institutionId).executeTakeFirst()) ?? DEFAULTS;

export async function storeSettings(db: WriteScope, change: Partial<Settings>) {
  await db
    .insertInto('billingSettings', [{ ...DEFAULTS, ...change, id: db.institutionId }])
    .onConflict((conflict) => conflict.column('id').doUpdateSet(change))
    .execute();
}

export async function showSettings(db: Scope): Promise<BillingSettings> {
  const { prefix, seller, sequence, held } = await loadSettings(db);
  return { prefix, seller, nextNumber: invoiceNumber(prefix, sequence + 1), held: held === 1 };
}

export async function changeSettings(db: WriteScope, edit: SettingsInput) {
  await lockBilling(db);
  const { prefix, seller, sequence } = await loadSettings(db);
  const input = mergeEdit({ prefix, seller }, edit);
  if (input.prefix !== prefix) {
    const issued = await db.from('invoices').select('number').execute();
    if (issued.some(({ number }) => number && wouldRepeat(input.prefix, sequence, number)))
      throw billingFaults.prefixRepeats({ field: 'prefix' });
  }
  await storeSettings(db, input);
  return showSettings(db);
}

/** Ends the hold after a restore. Without a hold it changes nothing, since numbers otherwise rise by one. */
export async function confirmNextNumber(db: WriteScope, next: number) {
  await lockBilling(db);
  const { sequence, held } = await loadSettings(db);
  if (held && next <= sequence) throw billingFaults.numberIsUsed({ field: 'sequence' });
  if (held) await storeSettings(db, { sequence: next - 1, held: 0 });
  return showSettings(db);
}

/** The currency is fixed by the first invoice that is sent. Drafts follow a change. */
export async function changeCurrency(db: WriteScope, currency: string) {
  await lockBilling(db);
  if ((await loadSettings(db)).sequence > 0) throw institutionFaults.currencyInUse({ field: 'currency' });
  await db.update('invoices').set({ currency }).execute();
}
