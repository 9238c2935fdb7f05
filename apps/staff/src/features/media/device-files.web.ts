import { mediaFaults } from '@rollbook/core/media/schema';
import { createStore, del, get, set, type UseStore } from 'idb-keyval';
import { v4 as uuid } from 'uuid';
import type { Described, LocalFile } from './local-file';

const held = new Map<string, Blob>();
const addresses = new Map<string, string>();

let opened: UseStore | undefined;
const store = () => (opened ??= createStore('rollbook-uploads', 'files'));

async function blobOf({ id, mime }: LocalFile) {
  const kept = held.get(id) ?? (await get<Blob | ArrayBuffer>(id, store()));
  if (!kept) throw mediaFaults.fileGone();
  return kept instanceof Blob ? kept : new Blob([kept], { type: mime });
}

export async function holdFile(described: Described, source: string | Blob): Promise<LocalFile> {
  const id = uuid();
  const blob = typeof source === 'string' ? await (await fetch(source)).blob() : source;
  held.set(id, blob);
  if (typeof source === 'string') addresses.set(id, source);
  return { ...described, id, sizeBytes: blob.size };
}

export async function keepFile({ id }: LocalFile): Promise<void> {
  const blob = held.get(id);
  if (!blob) return;
  // A picked File is stored as a path, and its owner may move or delete it. Reading it makes a copy.
  const copy = await new Response(blob.stream(), { headers: { 'content-type': blob.type } }).blob();
  // A Blob need not fit in memory, but a private window of Safari stores only plain bytes.
  await set(id, copy, store()).catch(async () => set(id, await copy.arrayBuffer(), store()));
  held.delete(id);
}

export async function dropFile({ id }: LocalFile): Promise<void> {
  URL.revokeObjectURL(addresses.get(id) ?? '');
  addresses.delete(id);
  if (!held.delete(id)) await del(id, store()).catch(() => undefined);
}

export async function uriOf(file: LocalFile) {
  const blob = await blobOf(file);
  const address = addresses.get(file.id) ?? URL.createObjectURL(blob);
  addresses.set(file.id, address);
  return address;
}

export const formPartOf = async (file: LocalFile): Promise<Blob> => new File([await blobOf(file)], file.name);
