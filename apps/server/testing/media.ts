import { readFileSync } from 'node:fs';
import { mediaApi } from '@rollbook/core/media/api';
import sharp from 'sharp';

export const sampleImage = (width = 64, height = 48, background = '#2a7fbf') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** A WAV file with a steady tone. */
export function sampleAudio(seconds = 2) {
  const rate = 8000;
  const samples = Buffer.from(Array.from({ length: seconds * rate }, (_, n) => 128 + 40 * Math.sin(n / 3)));
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.length, 4);
  [16, 0x10001, rate, rate, 0x80001].forEach((value, n) => header.writeUInt32LE(value, 16 + 4 * n));
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

export const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

/** Two seconds of WebM. */
export const sampleVideo = () => fixture('clip.webm');

export const samplePdf = () =>
  Buffer.from(
    [
      '%PDF-1.4',
      '1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj',
      '2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj',
      '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj',
      'trailer<</Root 1 0 R>>',
      '%%EOF',
    ].join('\n'),
  );

const SAMPLES = { image: sampleImage, audio: sampleAudio, video: sampleVideo, document: samplePdf };

export function formOf(kind, bytes, name = kind) {
  const form = new FormData();
  form.append('kind', kind);
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** Uploads as a member or a parent, and answers the Media. Without bytes it sends a small real file of that kind. */
export async function upload(caller, kind = 'image', bytes?, name?) {
  const body = formOf(kind, bytes ?? (await SAMPLES[kind]()), name);
  return caller.call(caller.parentId ? mediaApi.parentUpload : mediaApi.upload, { body });
}
