import { formPartOf } from './device-files';
import type { LocalFile } from './local-file';

/** The options of a request that say what it sends. */
type Body = object;

/** Prepares a file's multipart body, lets `send` post it, and clears up afterwards. */
export type UploadBody = <Answer>(
  file: LocalFile,
  signal: AbortSignal | undefined,
  send: (body: Body) => Promise<Answer>,
) => Promise<Answer>;

export async function formOf(file: LocalFile): Promise<Body> {
  const data = new FormData();
  data.append('kind', file.kind);
  data.append('file', await formPartOf(file));
  return { data, headers: { 'content-type': 'multipart/form-data' } };
}
