import { DOCUMENT_TYPES, IMAGE_TYPES, type MediaKind } from '@rollbook/core/media/schema';
import { holdFile } from './device-files';
import { wholeSeconds, type LocalFile, type Visual } from './local-file';

/** With HEIC left out, Safari hands over a JPEG. */
const ACCEPTED = { image: IMAGE_TYPES, video: ['video/*'], document: DOCUMENT_TYPES };
const MEASURING_MS = 3000;

function durationOf(file: File) {
  const video = document.createElement('video');
  return new Promise<number | null>((resolve) => {
    video.preload = 'metadata';
    video.onloadedmetadata = video.onerror = () => resolve(wholeSeconds(video.duration));
    setTimeout(() => resolve(null), MEASURING_MS);
    video.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(video.src));
}

/** Expo's pickers are not used here: given a file of another type, the one for images never answers. */
async function choose(kinds: readonly (keyof typeof ACCEPTED)[], most: number, capture?: string): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, multiple: most > 1 });
  input.accept = kinds.flatMap((kind) => ACCEPTED[kind]).join();
  if (capture) input.setAttribute('capture', capture);
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files ?? [], async (file) => {
      const kind: MediaKind = kinds.find((each) => file.type.startsWith(`${each}/`)) ?? kinds[0] ?? 'image';
      const durationSec = kind === 'video' ? await durationOf(file) : null;
      return holdFile({ kind, name: file.name, mime: file.type, durationSec }, file);
    }),
  );
}

/** A phone's browser opens the camera, and a desktop's its file dialog. */
export const fromCamera = (kind: Visual) => choose([kind], 1, 'environment');

export const hasLostShot = () => Promise.resolve(false);

export const fromLibrary = (kinds: readonly Visual[], most: number) => choose(kinds, most);

export const fromDocuments = (most: number) => choose(['document'], most);
