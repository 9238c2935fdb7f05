import { familyKey, isRealName } from '@rollbook/core/children/names';
import { groupBy } from '@rollbook/core/shared/collections';
import { sql, type Kysely } from 'kysely';
import { v5 as derivedId } from 'uuid';

type Db = Kysely<unknown>;

interface Listing {
  parentId: string;
  childId: string;
  lastName: string;
  name: string;
  email: string | null;
  phone: string | null;
}

const OF_A_CHILD = ['childParents', 'absenceRequests', 'attendanceHistory', 'billingPlans', 'invoices'];
const OF_A_THREAD = ['messages', 'emergencySms'];

/** Gives one child a contact of its own, with all that the joined contact did or was sent about that child. */
async function giveOwnContact(db: Db, { parentId: joinedId, childId, name, email, phone }: Listing) {
  // A backup that is restored later must come to the same ids, or the restore would take the contact for a removed one.
  const id = derivedId(childId, joinedId);
  // Only the address that joined them is known to be every child's. The other one came from a single family.
  const byEmail = email !== null && (name.includes('@') || phone === null);
  const threads = sql`select id from conversations where "childId" = ${childId}`;
  const repoint = (table: string) =>
    sql`update ${sql.table(table)} set "parentId" = ${id} where "parentId" = ${joinedId}`;
  const statements = [
    sql`insert into parents ("institutionId", id, name, email, phone, language, "inviteStatus")
      select "institutionId", ${id}, name, ${byEmail ? email : null}, ${byEmail ? null : phone}, language, 'pending'
      from parents where id = ${joinedId}`,
    sql`insert into "parentSettings" ("institutionId", "parentId", "partedFromId", revoked)
      select p."institutionId", ${id}, p.id, coalesce(s.revoked, 0)
      from parents p left join "parentSettings" s on s."parentId" = p.id where p.id = ${joinedId}`,
    sql`insert into rsvps ("institutionId", "eventId", "parentId", answer, "answeredAt")
      select "institutionId", "eventId", ${id}, answer, "answeredAt" from rsvps where "parentId" = ${joinedId}
      and "eventId" in (select "eventId" from "eventClasses" c join enrolments e on e."classId" = c."classId"
        where e."childId" = ${childId})`,
    sql`${repoint('media')} and id in (select "mediaId" from messages where "conversationId" in (${threads}))`,
    ...OF_A_CHILD.map((table) => sql`${repoint(table)} and "childId" = ${childId}`),
    ...OF_A_THREAD.map((table) => sql`${repoint(table)} and "conversationId" in (${threads})`),
    sql`update classes set version = version + 1, "reloadVersion" = version + 1
      where id in (select "classId" from enrolments where "childId" = ${childId})`,
  ];
  for (const statement of statements) await statement.execute(db);
}

/**
 * Release 0.1.0 made one contact of all who had the same address and no name. That stands where the children have one
 * family name or share a named contact. Any other is parted, and its link ends, since nobody knows which family holds it.
 */
export async function partStrangers(db: Db) {
  const { rows } = await sql<Listing>`select "parentId", "childId", "lastName", name, email, phone from "childParents"
    join parents on parents.id = "parentId" join children on children.id = "childId"`.execute(db);
  const named = groupBy(
    rows.filter(({ name }) => isRealName(name)),
    ({ childId }) => childId,
  );
  const signsOfFamily = ({ childId, lastName }: Listing) => [
    familyKey(lastName),
    ...(named.get(childId) ?? []).map(({ parentId }) => parentId),
  ];
  const nameless = rows.filter(({ name }) => !isRealName(name));
  for (const [joinedId, listings] of groupBy(nameless, ({ parentId }) => parentId)) {
    const [first = [], ...others] = listings.map(signsOfFamily);
    if (first.some((sign) => others.every((signs) => signs.includes(sign)))) continue;
    for (const listing of listings) await giveOwnContact(db, listing);
    await sql`update parents set "linkHash" = null, "linkMakerId" = null where id = ${joinedId}`.execute(db);
    await sql`delete from outbox where topic = 'parentInvite' and "subjectId" = ${joinedId}`.execute(db);
  }
}
