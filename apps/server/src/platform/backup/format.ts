import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { OperatorError } from '../config';

/*
 * A backup is a folder, or a tar file of that folder:
 *   manifest.json           written last
 *   tables/NAME.jsonl.gz    a line of column names, then a line per row, each a JSON array
 *   files/KEY               the stored files
 */
export const FORMAT = 1;

const manifestSchema = z.object({
  format: z.int(),
  madeAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  /** Row counts by table. */
  tables: z.record(z.string().regex(/^\w+$/), z.int()),
  files: z.int(),
});
export type Manifest = z.output<typeof manifestSchema>;

export const manifestPath = (folder: string) => join(folder, 'manifest.json');
export const tablePath = (folder: string, table: string) => join(folder, 'tables', `${table}.jsonl.gz`);
export const filesPath = (folder: string) => join(folder, 'files');

export const contentsOf = ({ tables, files }: Manifest) =>
  `${Object.values(tables).reduce((sum, rows) => sum + rows, 0)} rows and ${files} files`;

export const damaged = (cause?: unknown) =>
  new OperatorError('This is not a whole Rollbook backup. Nothing was changed.', { cause });

export async function readManifest(folder: string): Promise<Manifest> {
  const manifest = await readFile(manifestPath(folder), 'utf8')
    .then((json) => manifestSchema.parse(JSON.parse(json)))
    .catch((error: unknown) => Promise.reject(damaged(error)));
  if (manifest.format > FORMAT)
    throw new OperatorError(
      'This backup was made by a newer release of Rollbook. Install that release or a later one.',
    );
  return manifest;
}
