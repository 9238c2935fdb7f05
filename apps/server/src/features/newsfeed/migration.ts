import type { PostType } from '@rollbook/core/newsfeed/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { index, ownedTable, partOf, primary, required, type Migration } from '#platform/database/migrations';
import type { Flag, Owned } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    posts: Owned & {
      id: string;
      classId: string;
      /** A user. */
      authorId: string;
      type: PostType;
      body: string;
      url: string | null;
      eventId: string | null;
      /** Stored, so that a post never widens to the class when its last chosen child is erased. */
      wholeClass: Flag;
      /** The day of `createdAt` at the class's location. */
      date: LocalDate;
      createdAt: string;
      editedAt: string | null;
    };
    postChildren: Owned & { postId: string; childId: string };
  }
}

export const newsfeedMigration: Migration = async (db) => {
  await ownedTable(db, 'posts')
    .addColumn('id', 'text', primary)
    .addColumn('classId', 'text', partOf('classes'))
    .addColumn('authorId', 'text', partOf('users'))
    .addColumn('type', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('url', 'text')
    .addColumn('eventId', 'text', (column) => column.references('events.id').onDelete('cascade'))
    .addColumn('wholeClass', 'integer', required)
    .addColumn('date', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('editedAt', 'text')
    .execute();
  await index(db, 'posts', ['classId', 'createdAt', 'id']).execute();
  await index(db, 'posts', ['institutionId', 'createdAt', 'id']).execute();
  await index(db, 'posts', ['authorId']).execute();
  await index(db, 'posts', ['eventId']).execute();
  await ownedTable(db, 'postChildren')
    .addColumn('postId', 'text', partOf('posts'))
    .addColumn('childId', 'text', partOf('children'))
    .addPrimaryKeyConstraint('postChildren_key', ['postId', 'childId'])
    .execute();
  await index(db, 'postChildren', ['childId']).execute();
};
