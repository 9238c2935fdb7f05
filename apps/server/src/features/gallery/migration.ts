import type { MediaKind } from '@rollbook/core/media/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { createChosenTable, type ChosenChild } from '#features/media/audience';
import { index, mentions, ownedTable, partOf, primary, required, type Migration } from '#platform/database/migrations';
import type { Flag, Owned } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    /** The cover is one of its items. */
    albums: Owned & {
      id: string;
      classId: string;
      title: string;
      wholeClass: Flag;
      coverMediaId: string | null;
      createdAt: string;
    };
    albumChildren: ChosenChild;
    /** `date` is the day it was added, in the class's location. It decides which families see it. */
    albumItems: Owned & {
      mediaId: string;
      albumId: string;
      kind: MediaKind;
      position: number;
      date: LocalDate;
      addedAt: string;
    };
  }
}

export const galleryMigration: Migration = async (db) => {
  await ownedTable(db, 'albums')
    .addColumn('id', 'text', primary)
    .addColumn('classId', 'text', partOf('classes'))
    .addColumn('title', 'text', required)
    .addColumn('wholeClass', 'integer', required)
    .addColumn('coverMediaId', 'text', mentions('media'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await index(db, 'albums', ['classId', 'createdAt', 'id']).execute();
  await index(db, 'albums', ['coverMediaId']).execute();
  await createChosenTable(db, 'albumChildren', 'albums');
  await ownedTable(db, 'albumItems')
    .addColumn('mediaId', 'text', (column) => partOf('media')(column).primaryKey())
    .addColumn('albumId', 'text', partOf('albums'))
    .addColumn('kind', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('date', 'text', required)
    .execute();
  await index(db, 'albumItems', ['albumId', 'position', 'date', 'kind', 'mediaId', 'institutionId']).execute();
};
