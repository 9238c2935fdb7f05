import { mediaFaults } from '@rollbook/core/media/schema';
import { Directory, File, Paths } from 'expo-file-system';
import { v4 as uuid } from 'uuid';
import type { Described, LocalFile } from './local-file';

/** Where pickers and the recorder left their files: in the cache, which the system may empty. */
const held = new Map<string, string>();

const folder = () => new Directory(Paths.document, 'uploads');

/** Worked out each time, since iOS moves the app's folder at an update. Players choose a decoder by the extension. */
const keptFile = ({ id, name }: LocalFile) => new File(folder(), id + (/\.\w+$/.exec(name)?.[0] ?? ''));

function fileOf(file: LocalFile) {
  const found = new File(held.get(file.id) ?? keptFile(file));
  if (!found.exists) throw mediaFaults.fileGone();
  return found;
}

export async function holdFile(described: Described, source: string | Blob): Promise<LocalFile> {
  const id = uuid();
  const uri = source as string;
  held.set(id, uri);
  return { ...described, id, sizeBytes: new File(uri).size };
}

/** Makes the file survive a restart. */
export async function keepFile(file: LocalFile): Promise<void> {
  if (!held.has(file.id)) return;
  folder().create({ idempotent: true, intermediates: true });
  fileOf(file).move(keptFile(file));
  held.delete(file.id);
}

/** Removes the app's copy, kept or not. It never fails. */
export async function dropFile(file: LocalFile): Promise<void> {
  try {
    fileOf(file).delete();
  } catch {
    // It is gone already.
  }
  held.delete(file.id);
}

export const uriOf = async (file: LocalFile) => fileOf(file).uri;

/** What to append to a `FormData`. React Native's takes a description of a file. */
export const formPartOf = async (file: LocalFile) =>
  ({ uri: fileOf(file).uri, name: file.name, type: file.mime }) as unknown as Blob;
