import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  name: string;
  size: number | undefined;
  /** What to append to a `FormData`. */
  part: Blob;
}

/** Opens the platform's file picker for these media types. Null if it is closed without a choice. */
export async function pickDocument(types: string[]): Promise<PickedDocument | null> {
  const [asset] = (await getDocumentAsync({ type: types, base64: false })).assets ?? [];
  if (!asset) return null;
  const { name, size, uri, mimeType: type = 'application/octet-stream' } = asset;
  // A browser gives a File. React Native's FormData takes a description of one instead.
  return { name, size, part: asset.file ?? ({ uri, name, type } as unknown as Blob) };
}
