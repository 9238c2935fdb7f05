import * as z from 'zod';
import { defineFaults, type Fault } from '../shared/faults';
import { id } from '../shared/fields';

export const MEDIA_KINDS = ['image', 'video', 'audio', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

const MB = 2 ** 20;

/** Five minutes of uncompressed studio sound fit into the audio's size. */
export const MEDIA_LIMITS = {
  image: { bytes: 20 * MB, seconds: Infinity },
  video: { bytes: 500 * MB, seconds: 600 },
  audio: { bytes: 100 * MB, seconds: 300 },
  document: { bytes: 25 * MB, seconds: Infinity },
} satisfies Record<MediaKind, { bytes: number; seconds: number }>;

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];

export const DOCUMENT_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const mediaSchema = z.object({
  id,
  /** The user or parent who uploaded it. */
  ownerId: id,
  kind: z.enum(MEDIA_KINDS),
  mime: z.string(),
  name: z.string(),
  sizeBytes: z.int(),
  storageKey: z.string(),
  durationSec: z.int().nullable(),
  /** A signed path on this server, which works without a token for 30 to 60 minutes. */
  url: z.string(),
  /** Images have one. */
  thumbnailUrl: z.string().nullable(),
});
export type Media = z.output<typeof mediaSchema>;

export const mediaFaults = defineFaults({
  fileTooLarge: {
    status: 413,
    en: 'This file is too large. The limit is {{mb}} MB',
    el: 'Το αρχείο είναι πολύ μεγάλο. Το όριο είναι {{mb}} MB',
    cs: 'Soubor je příliš velký. Limit je {{mb}} MB',
    hu: 'Túl nagy a fájl. Legfeljebb {{mb}} MB lehet',
  },
  recordingTooLong: {
    status: 413,
    en: 'This recording is too long. The limit is {{minutes}} minutes',
    el: 'Η εγγραφή διαρκεί πολύ. Το όριο είναι {{minutes}} λεπτά',
    cs: 'Nahrávka je příliš dlouhá. Limit je {{minutes}} minut',
    hu: 'Túl hosszú a felvétel. Legfeljebb {{minutes}} perc lehet',
  },
  tooManyPixels: {
    status: 413,
    en: 'This picture is too large. The limit is {{megapixels}} megapixels',
    el: 'Η εικόνα είναι πολύ μεγάλη. Το όριο είναι {{megapixels}} megapixel',
    cs: 'Obrázek je příliš velký. Limit je {{megapixels}} megapixelů',
    hu: 'Túl nagy a kép. Legfeljebb {{megapixels}} megapixel lehet',
  },
  notAnImage: {
    status: 422,
    en: 'This is not a readable picture. Use JPEG, PNG, WebP, AVIF or GIF',
    el: 'Η εικόνα δεν διαβάζεται. Χρησιμοποιήστε JPEG, PNG, WebP, AVIF ή GIF',
    cs: 'Obrázek nelze přečíst. Použijte JPEG, PNG, WebP, AVIF nebo GIF',
    hu: 'Ez nem olvasható kép. Használjon JPEG, PNG, WebP, AVIF vagy GIF fájlt',
  },
  notAVideo: {
    status: 422,
    en: 'This is not a readable video. Use MP4, MOV or WebM',
    el: 'Το βίντεο δεν διαβάζεται. Χρησιμοποιήστε MP4, MOV ή WebM',
    cs: 'Video nelze přečíst. Použijte MP4, MOV nebo WebM',
    hu: 'Ez nem olvasható videó. Használjon MP4, MOV vagy WebM fájlt',
  },
  notAudio: {
    status: 422,
    en: 'This is not a readable recording. Use M4A, MP3, WAV, Ogg or WebM',
    el: 'Η ηχογράφηση δεν διαβάζεται. Χρησιμοποιήστε M4A, MP3, WAV, Ogg ή WebM',
    cs: 'Nahrávku nelze přečíst. Použijte M4A, MP3, WAV, Ogg nebo WebM',
    hu: 'Ez nem olvasható hangfelvétel. Használjon M4A, MP3, WAV, Ogg vagy WebM fájlt',
  },
  notADocument: {
    status: 422,
    en: 'A document must be a PDF, DOCX or XLSX file',
    el: 'Το έγγραφο πρέπει να είναι αρχείο PDF, DOCX ή XLSX',
    cs: 'Dokument musí být ve formátu PDF, DOCX nebo XLSX',
    hu: 'A dokumentum csak PDF, DOCX vagy XLSX fájl lehet',
  },
  uploadCutOff: {
    status: 422,
    en: 'The file did not arrive whole. Send it again',
    el: 'Το αρχείο δεν έφτασε ολόκληρο. Στείλτε το ξανά',
    cs: 'Soubor nedorazil celý. Odešlete ho znovu',
    hu: 'A fájl nem érkezett meg teljesen. Küldje el újra',
  },
  fileGone: {
    status: 422,
    en: 'This file is no longer available. Add it again',
    el: 'Το αρχείο δεν είναι πια διαθέσιμο. Προσθέστε το ξανά',
    cs: 'Soubor už není k dispozici. Přidejte ho znovu',
    hu: 'Ez a fájl már nem érhető el. Adja hozzá újra',
  },
  wrongKindOfFile: {
    status: 422,
    en: 'This kind of file cannot be added here',
    el: 'Αυτό το είδος αρχείου δεν μπορεί να προστεθεί εδώ',
    cs: 'Tento druh souboru sem nelze přidat',
    hu: 'Ilyen fájl itt nem adható hozzá',
  },
  addressExpired: {
    status: 403,
    en: 'This address has expired. Reload the page that it came from',
    el: 'Η διεύθυνση έληξε. Ανανεώστε τη σελίδα από την οποία προήλθε',
    cs: 'Platnost adresy vypršela. Načtěte znovu stránku, ze které pochází',
    hu: 'Ez a cím lejárt. Töltse újra az oldalt, ahonnan megnyitotta',
  },
  childNotInClass: {
    status: 422,
    en: 'A chosen child is not in this class',
    el: 'Ένα από τα επιλεγμένα παιδιά δεν ανήκει σε αυτή την τάξη',
    cs: 'Některé z vybraných dětí do této třídy nepatří',
    hu: 'Az egyik kiválasztott gyermek nem ebbe a csoportba jár',
  },
});

/** The refusal for content that is not of its kind. */
export const notOfKind = {
  image: mediaFaults.notAnImage,
  video: mediaFaults.notAVideo,
  audio: mediaFaults.notAudio,
  document: mediaFaults.notADocument,
} satisfies Record<MediaKind, () => Fault>;

/** Throws the 413 for a file past its kind's limits. The app and the server both ask. */
export function checkLimits(kind: MediaKind, sizeBytes: number, durationSec?: number | null) {
  const { bytes, seconds } = MEDIA_LIMITS[kind];
  if (sizeBytes > bytes) throw mediaFaults.fileTooLarge({ values: { mb: bytes / MB } });
  if ((durationSec ?? 0) > seconds) throw mediaFaults.recordingTooLong({ values: { minutes: seconds / 60 } });
}
