import type { PostType } from '@rollbook/core/newsfeed/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { createChosenTable, type ChosenChild } from '#features/media/audience';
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
      /** A post to several classes is a row for each. All of them name the first, and share its files. */
      firstCopyId: string | null;
      /** The slot that a `lessonLive` post announces, and when the lesson ends. */
      slotId: string | null;
      liveUntil: string | null;
    };
    postChildren: ChosenChild;
    postMedia: Owned & { postId: string; mediaId: string; position: number };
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
  await createChosenTable(db, 'postChildren', 'posts');
  await ownedTable(db, 'postMedia')
    .addColumn('postId', 'text', partOf('posts'))
    .addColumn('mediaId', 'text', partOf('media'))
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('postMedia_key', ['postId', 'position'])
    .execute();
  await index(db, 'postMedia', ['mediaId']).execute();
};
