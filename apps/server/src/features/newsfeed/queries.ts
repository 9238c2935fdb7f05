import { fullName } from '@rollbook/core/children/names';
import { POSTS_PER_PAGE } from '@rollbook/core/newsfeed/api';
import { isLessonOver, POSTED_BY, type Post } from '@rollbook/core/newsfeed/schema';
import { groupBy } from '@rollbook/core/shared/collections';
import { sql, type Expression, type SqlBool } from 'kysely';
import { visibleClasses } from '#features/classes/access';
import { familyEnrolments } from '#features/enrolments/queries';
import { selectEvents, toOccasion } from '#features/events/queries';
import { loadMedia } from '#features/media/attachments';
import { isForFamily, type Addressed } from '#features/media/audience';
import type { App } from '#platform/app';
import { textsOf } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import type { ParentCaller, Staff, Viewer } from '#platform/http/callers';
import { found } from '#platform/http/route';

type Ids = { ids: string };

const postsById = prepared((db, { ids }: Ids) =>
  db
    .from('posts')
    .innerJoin('classes', 'classes.id', 'posts.classId')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .select(['posts.id', 'classId', 'classes.name as className', 'timeZone', 'authorId', 'users.name as authorName'])
    .select(['type', 'body', 'url', 'liveUntil', 'eventId', 'firstCopyId', 'wholeClass', 'posts.createdAt', 'editedAt'])
    .where('posts.id', 'in', textsOf(db, ids))
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc'),
);

const selectChosen = (db: Scope, ids: string) =>
  db
    .from('postChildren')
    .innerJoin('children', 'children.id', 'postChildren.childId')
    .select(['itemId', 'children.id', 'firstName', 'lastName'])
    .where('itemId', 'in', textsOf(db, ids))
    .orderBy('firstName')
    .orderBy('children.id');

const allChosen = prepared((db, { ids }: Ids) => selectChosen(db, ids));

const ownChosen = prepared((db, { ids, parentId }: Ids & { parentId: string }) =>
  selectChosen(db, ids).where(
    'children.id',
    'in',
    db.from('childParents').select('childId').where('parentId', '=', parentId),
  ),
);

const attachments = prepared((db, { ids }: Ids) =>
  db.from('postMedia').select(['postId', 'mediaId']).where('postId', 'in', textsOf(db, ids)).orderBy('position'),
);

const copiesNamed = prepared((db, { ids }: Ids) =>
  db
    .from('posts')
    .select(['id', 'classId', 'firstCopyId'])
    .where('firstCopyId', 'in', textsOf(db, ids))
    .orderBy('classId'),
);

/** The ids of a post and of its copies in other classes. */
export function copiesOf(db: Scope, id: string) {
  const first = db.from('posts').select('firstCopyId').where('id', '=', id);
  return db
    .from('posts')
    .select('id')
    .where((eb) => eb.or([eb('id', '=', id), eb('firstCopyId', '=', first)]));
}

/** Newest first. For a parent, the chosen children are narrowed to the parent's own. */
async function loadPosts(db: Scope, app: App, viewer: Viewer, postIds: string[]): Promise<Post[]> {
  const parentId = 'parentId' in viewer ? viewer.parentId : undefined;
  const ids = JSON.stringify(postIds);
  const rows = await postsById(db, { ids });
  const children = await (parentId ? ownChosen(db, { ids, parentId }) : allChosen(db, { ids }));
  const attached = await attachments(db, { ids });
  const files = await loadMedia(
    db,
    app,
    viewer,
    attached.map((each) => each.mediaId),
  );
  const eventIds = rows.flatMap((row) => row.eventId ?? []);
  const events = eventIds.length > 0 ? await selectEvents(db).where('events.id', 'in', eventIds).execute() : [];
  const [chosenFor, attachedTo] = [groupBy(children, (each) => each.itemId), groupBy(attached, (each) => each.postId)];
  const firstIds = parentId ? [] : rows.flatMap((row) => row.firstCopyId ?? []);
  const copies = firstIds.length > 0 ? await copiesNamed(db, { ids: JSON.stringify(firstIds) }) : [];
  const copiesByFirst = groupBy(copies, (copy) => copy.firstCopyId);

  return rows.map(({ eventId, wholeClass, firstCopyId, ...post }) => {
    const chosen = chosenFor.get(post.id) ?? [];
    const media = (attachedTo.get(post.id) ?? []).flatMap(({ mediaId }) => files.get(mediaId) ?? []);
    const event = events.find(({ id }) => id === eventId);
    return {
      ...post,
      otherClassIds: (copiesByFirst.get(firstCopyId) ?? []).flatMap((copy) =>
        copy.id === post.id ? [] : copy.classId,
      ),
      url: isLessonOver(post, app.clock()) ? null : post.url,
      wholeClass: wholeClass === 1,
      childIds: chosen.map((child) => child.id),
      childNames: chosen.map(fullName),
      mediaIds: media.map((file) => file.id),
      media,
      event: event ? toOccasion(event) : null,
      status: 'published',
    };
  });
}

export const loadPost = async (db: Scope, app: App, caller: Staff, id: string) =>
  found((await loadPosts(db, app, caller, [id]))[0]);

/** Reads one post more than a page, which tells that there is a next. */
function newestBefore(db: Scope, cursor: string | undefined) {
  const newest = db
    .from('posts')
    .select('posts.id')
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc')
    .limit(POSTS_PER_PAGE + 1);
  if (!cursor) return newest;
  const [createdAt = '', id = ''] = cursor.split('_');
  return newest.where((eb) => eb(eb.refTuple('posts.createdAt', 'posts.id'), '<', eb.tuple(createdAt, id)));
}

async function pageOf(db: Scope, app: App, viewer: Viewer, rows: { id: string }[]) {
  const items = await loadPosts(
    db,
    app,
    viewer,
    rows.slice(0, POSTS_PER_PAGE).map((row) => row.id),
  );
  const last = rows.length > POSTS_PER_PAGE ? items.at(-1) : undefined;
  return { items, next: last && `${last.createdAt}_${last.id}` };
}

/** For `where`: `isPostShown`, for the modules that the institution has on. */
const isShown = sql
  .join(
    Object.entries(POSTED_BY).map(
      ([type, module]) => sql`(posts.type <> ${sql.lit(type)} or exists (
      select 1 from institutions i where i.id = posts."institutionId" and i."enabledModules" like ${sql.lit(`%"${module}"%`)}))`,
    ),
    sql` and `,
  )
  .$castTo<boolean>();

/**
 * For `where`: of a post's copies that the reader may see, this is the one to show. The first copy comes before the
 * others. `isVisible` speaks of the table `sibling`.
 */
const isLeadingCopy = (isVisible: Expression<SqlBool>) =>
  sql<boolean>`(posts."firstCopyId" is null or posts.id = posts."firstCopyId" or not exists (
    select 1 from posts sibling
    where sibling."firstCopyId" = posts."firstCopyId" and (sibling.id = sibling."firstCopyId" or sibling.id < posts.id)
      and ${isVisible}))`;

export const POSTS: Addressed = { items: 'posts', chosen: 'postChildren', date: 'posts.date' };

/** For `where`: the posts that a family reads, each once although its children may be in several classes. */
function isReadByFamily(db: Scope, parentId: string) {
  const siblingIsForFamily = isForFamily(db, parentId, { ...POSTS, items: 'sibling', date: 'sibling.date' });
  return sql<boolean>`(${isShown} and ${isForFamily(db, parentId, POSTS)} and ${isLeadingCopy(siblingIsForFamily)})`;
}

export const familyPosts = (db: Scope, parentId: string) => db.from('posts').where(isReadByFamily(db, parentId));

type Filter = Partial<Record<'locationId' | 'classId' | 'cursor', string>>;

export async function listPosts(db: Scope, app: App, caller: Staff, { locationId, classId, cursor }: Filter) {
  let classes = visibleClasses(db, caller).select('classes.id');
  if (locationId) classes = classes.where('locationId', '=', locationId);
  if (classId) classes = classes.where('classes.id', '=', classId);
  const newest = newestBefore(db, cursor)
    .where('classId', 'in', classes)
    .where(isShown)
    .where(isLeadingCopy(sql`sibling."classId" in ${classes}`));
  return pageOf(db, app, caller, await newest.execute());
}

export async function listFamilyPosts(db: Scope, app: App, parent: ParentCaller, cursor?: string) {
  const { parentId } = parent;
  const forFamily = isReadByFamily(db, parentId);
  const classes = await familyEnrolments(db, parentId).select('enrolments.classId').distinct().execute();
  // Asked for all of them at once, PostgreSQL reads and sorts each class's whole history.
  const ids: string[] = [];
  for (const { classId } of classes) {
    const rows = await newestBefore(db, cursor).where('posts.classId', '=', classId).where(forFamily).execute();
    ids.push(...rows.map((row) => row.id));
  }
  const newest = newestBefore(db, undefined).where('posts.id', 'in', textsOf(db, JSON.stringify(ids)));
  return pageOf(db, app, parent, await newest.execute());
}
