import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { DOCUMENT_TYPES, notOfKind, type MediaKind } from '@rollbook/core/media/schema';
import { cleanImage } from './images';
import { blankPlaces } from './places/blank';
import { placesInMatroska } from './places/matroska';
import { placesInMp4 } from './places/mp4';

/** What a file really is, whatever its name and declared type say. */
export interface Content {
  mime: string;
  extension: string;
  durationSec?: number;
  thumbnail?: Buffer;
}

/** Readers look for a PDF's header in the first kilobyte, and some programs write blank lines before it. */
const isPdf = async (path: string) => /^\s*%PDF-/.test(await text(createReadStream(path, { end: 1023 })));

async function inspectDocument(path: string): Promise<Content> {
  if (await isPdf(path)) return { mime: 'application/pdf', extension: 'pdf' };
  const { fileTypeFromFile } = await import('file-type');
  const type = await fileTypeFromFile(path).catch(() => undefined);
  if (!type || !DOCUMENT_TYPES.includes(type.mime)) throw notOfKind.document();
  return { mime: type.mime, extension: type.ext };
}

async function inspectRecording(path: string, kind: 'audio' | 'video'): Promise<Content> {
  const { Input, FilePathSource, MP4, QTFF, WEBM, MATROSKA, MP3, WAVE, OGG, ADTS, FLAC } = await import('mediabunny');
  const formats = [MP4, QTFF, WEBM, MATROSKA, ...(kind === 'audio' ? [MP3, WAVE, OGG, ADTS, FLAC] : [])];
  const input = new Input({ formats, source: new FilePathSource(path, { maxCacheSize: 2 ** 21 }) });

  async function read() {
    const [videos, sounds] = [await input.getVideoTracks(), await input.getAudioTracks()];
    if (kind === 'video' ? videos.length === 0 : videos.length > 0 || sounds.length === 0) return undefined;
    const seconds = (await input.computeDuration()) - Math.max(0, await input.getFirstTimestamp());
    return seconds > 0 ? { format: await input.getFormat(), seconds } : undefined;
  }
  const found = await read().catch(() => undefined);
  input.dispose();
  if (!found) throw notOfKind[kind]();

  try {
    if (found.format === MP4 || found.format === QTFF) await blankPlaces(path, placesInMp4);
    if (found.format === WEBM || found.format === MATROSKA) await blankPlaces(path, placesInMatroska);
  } catch (error) {
    throw error instanceof RangeError ? notOfKind[kind]() : error;
  }
  const subtype = found.format.mimeType.replace(/^\w+\//, '');
  const extensions: Record<string, string> = {
    mp4: kind === 'audio' ? 'm4a' : 'mp4',
    quicktime: 'mov',
    'x-matroska': 'mkv',
    mpeg: 'mp3',
  };
  return {
    mime: `${kind}/${subtype}`,
    extension: extensions[subtype] ?? subtype,
    durationSec: Math.max(1, Math.round(found.seconds)),
  };
}

/** Checks a file against its kind, or throws a 422, and takes the place where it was made out of it. */
export function inspect(path: string, kind: MediaKind): Promise<Content> {
  if (kind === 'image') return cleanImage(path);
  return kind === 'document' ? inspectDocument(path) : inspectRecording(path, kind);
}
