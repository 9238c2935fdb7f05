import { mediaApi } from '@rollbook/core/media/api';
import { checkLimits, type Media } from '@rollbook/core/media/schema';
import { faults } from '@rollbook/core/shared/faults';
import { ApiError } from '@/src/services/api-error';
import { request, TIMEOUT_MS } from '@/src/services/http';
import { useSession } from '@/src/state/session';
import type { LocalFile } from './local-file';
import { withUploadBody } from './upload-body';

/** From 0 to 1. */
type OnProgress = (fraction: number) => void;

const RETRY_DELAYS_MS = [1000, 2000, 4000];
/** After the last byte the server still checks the file and hands it to its storage, at no less than this. */
const STORED_BYTES_PER_MS = 2000;

/** One attempt. It takes as long as it needs, and times out only when nothing moves. */
export async function uploadMedia(file: LocalFile, onProgress?: OnProgress, signal?: AbortSignal): Promise<Media> {
  checkLimits(file.kind, file.sizeBytes, file.durationSec);
  return withUploadBody(file, signal, (body) => post(file, body, onProgress, signal));
}

async function post(file: LocalFile, body: object, onProgress?: OnProgress, signal?: AbortSignal): Promise<Media> {
  const stalled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function moved(fraction: number) {
    clearTimeout(timer);
    timer = setTimeout(cancel, TIMEOUT_MS + (fraction < 1 ? 0 : file.sizeBytes / STORED_BYTES_PER_MS));
    onProgress?.(fraction);
  }

  const cancel = () => stalled.abort();
  signal?.addEventListener('abort', cancel);
  if (signal?.aborted) cancel();
  moved(0);
  try {
    return await request(mediaApi.upload, undefined, {
      ...body,
      timeout: 0,
      signal: stalled.signal,
      onUploadProgress: ({ loaded, total = file.sizeBytes }) => moved(Math.min(1, loaded / total)),
    });
  } catch (error) {
    throw stalled.signal.aborted && !signal?.aborted ? new ApiError(0, { code: 'timeout' }) : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  }
}

/** A refusal of the file, or a full disk, would only come again. */
const mayPass = (error: unknown) =>
  error instanceof ApiError &&
  (error.status === 0 || error.code === 'uploadCutOff' || (error.status >= 500 && error.code !== 'diskFull'));

/** How long to wait after that many failures in a row. Undefined means "Failed": three retries are over, or useless. */
export const retryDelay = (error: unknown, failures: number): number | undefined =>
  mayPass(error) ? RETRY_DELAYS_MS[failures - 1] : undefined;

const signedInUserId = () => useSession.getState().profile?.user.id;

/** What this throws is the cause to show beside "Failed" and Retry. */
export async function uploadWithRetries(
  file: LocalFile,
  onProgress?: OnProgress,
  signal?: AbortSignal,
): Promise<Media> {
  const uploader = signedInUserId();
  for (let failures = 1; ; failures++) {
    try {
      return await uploadMedia(file, onProgress, signal);
    } catch (error) {
      const delay = signal?.aborted ? undefined : retryDelay(error, failures);
      if (delay === undefined) throw error;
      await new Promise((resolve) => setTimeout(resolve, delay));
    }
    if (signedInUserId() !== uploader) throw faults.unauthorized();
  }
}
