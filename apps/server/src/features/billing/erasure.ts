import { fullName } from '@rollbook/core/children/names';
import { redactor, type Person } from '@rollbook/core/shared/redact';
import { unique } from '@rollbook/core/shared/collections';
import { loadChildren } from '#features/children/queries';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import { clearReferences, peopleOf, type Erasure, type Hidden, type Subject } from '#platform/erasure';
import { anonymizeEverywhere, anonymizeInvoices, anonymizePlans, type Erased } from './anonymize';
import { findByName } from './names';

const SUBJECTS = {
  child: { column: 'childId', name: 'childName' },
  parent: { column: 'parentId', name: 'payerName' },
} as const;
type Kind = keyof typeof SUBJECTS;

/** The names under which a child or a payer was invoiced, which may have been corrected since. */
export async function invoicedNames(db: Scope, kind: Kind, id: string): Promise<string[]> {
  const { column, name } = SUBJECTS[kind];
  const rows = await db.from('invoices').select(name).distinct().where(column, '=', id).execute();
  return rows.flatMap((row) => row[name] ?? []);
}

/** Takes a child or a parent out of the family's own invoices and plans, where a first name alone may be theirs. */
async function anonymizeFamily(db: WriteScope, kind: Kind, id: string, hidden: Hidden) {
  const childIds = [...(hidden.familyIds ?? []), ...(kind === 'child' ? [id] : [])];
  const family = (await loadChildren(db, childIds)).flatMap((child) => [
    { id: child.id, name: fullName(child) },
    ...child.parents,
  ]);
  const { ownText, familyText, fullNames } = redactor(peopleOf(hidden), {
    relatives: family.filter((member) => member.id !== id).map(({ name }) => name),
  });
  const erased: Erased = {
    isChild: (childId) => childId === id,
    isParent: (parentId) => parentId === id,
    redactFor: ({ childId }) => (childId === id ? ownText : familyText),
    seller: fullNames,
  };
  const idsIn = async (table: 'invoices' | 'billingPlans') => {
    const rows = db.from(table).select('id');
    const own = await rows.where(SUBJECTS[kind].column, '=', id).execute();
    const related = childIds.length > 0 ? await rows.where('childId', 'in', childIds).execute() : [];
    return unique([...own, ...related].map((row) => row.id));
  };
  await anonymizePlans(db, await idsIn('billingPlans'), erased);
  await anonymizeInvoices(db, await idsIn('invoices'), erased);
}

async function anonymizeOthers({ database }: App, { id, institutionId, redact, mayBeIn }: Subject) {
  await anonymizeEverywhere(
    database,
    institutionId,
    {
      isChild: (childId) => childId === id,
      isParent: (parentId) => parentId === id,
      redactFor: (row) => (text) => redact(text, row.childId ?? row.parentId),
      seller: redact,
    },
    mayBeIn,
  );
}

const erasing = (kind: Kind) => async (app: App, subject: Subject) => {
  await app.database.write(subject.institutionId, async (db) => {
    await db.lock('institutions', db.institutionId);
    await anonymizeFamily(db, kind, subject.id, subject.hidden);
  });
  await anonymizeOthers(app, subject);
};

async function everybodyIn(db: Scope): Promise<Person[]> {
  const staff = db.from('members').innerJoin('users', 'users.id', 'members.userId');
  const invoiced = await db.from('invoices').select(['childName', 'payerName']).distinct().execute();
  return [
    ...(await findByName(db, () => true)).children,
    ...(await db.from('parents').select(['name', 'email', 'phone']).execute()),
    ...(await staff.select(['name', 'users.email']).execute()),
    ...invoiced.flatMap(({ childName, payerName }) => [{ name: childName ?? '' }, { name: payerName ?? '' }]),
  ];
}

/** Invoices stay, as the law requires. A family's own lose the names with the request, and all others with the erasure. */
export const billingErasure: Erasure = {
  hide: {
    async parent(db, id, hidden) {
      await anonymizeFamily(db, 'parent', id, hidden);
      await db.update('billingPlans').set({ parentId: null }).where('parentId', '=', id).execute();
    },
    async child(db, id, hidden) {
      await anonymizeFamily(db, 'child', id, hidden);
      await db.delete('billingPlans').where('childId', '=', id).execute();
    },
  },
  erase: {
    async account(app, subject) {
      await clearReferences(app, ['invoiceLog', 'userId'], subject.id);
      await anonymizeOthers(app, subject);
    },
    parent: erasing('parent'),
    child: erasing('child'),
    async institution(app, { id }) {
      const reader = app.database.read(id);
      const { ownText } = redactor(await everybodyIn(reader));
      // The seller's text goes whole, since it may name anyone.
      const everybody = {
        isChild: () => true,
        isParent: () => true,
        redactFor: () => ownText,
        seller: () => '',
      };
      await anonymizeEverywhere(app.database, id, everybody, () => true);
      for (const location of await reader.from('locations').select('id').execute())
        await clearReferences(app, ['invoices', 'locationId'], location.id);
    },
  },
};
