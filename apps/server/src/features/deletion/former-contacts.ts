import { unique } from '@rollbook/core/shared/collections';
import type { Scope } from '#platform/database/scope';

/** Who has written, asked or paid for whom. A contact who was taken off a child is known only by this. */
async function dealings(db: Scope, column: 'childId' | 'parentId', id: string) {
  const columns = ['parentId', 'childId'] as const;
  const messages = db.from('conversations').innerJoin('messages', 'messages.conversationId', 'conversations.id');
  return [
    ...(await messages.select(columns).distinct().where(column, '=', id).execute()),
    ...(await db.from('absenceRequests').select(columns).distinct().where(column, '=', id).execute()),
    ...(await db.from('invoices').select(columns).distinct().where(column, '=', id).execute()),
    ...(await db.from('childParents').select(columns).where(column, '=', id).execute()),
  ];
}

/** The contacts who were once taken off this child, and who have had nothing to do with any other. */
export async function formerContactsOf(db: Scope, child: { id: string; parentIds: string[] }) {
  const involved = unique((await dealings(db, 'childId', child.id)).flatMap(({ parentId }) => parentId ?? []));
  const former: string[] = [];
  for (const parentId of involved.filter((id) => !child.parentIds.includes(id))) {
    const own = await dealings(db, 'parentId', parentId);
    if (own.every(({ childId }) => childId === null || childId === child.id)) former.push(parentId);
  }
  return former;
}
