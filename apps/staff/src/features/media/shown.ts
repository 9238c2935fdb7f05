import type { Media } from '@rollbook/core/media/schema';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { refetch } from '@/src/services/queries';
import { SERVER_URL } from '@/src/services/server-url';
import { uriOf } from './device-files';
import type { LocalFile } from './local-file';

/** What the views need, whether the file is on the server or still on this device. */
export interface Shown extends Pick<Media, 'id' | 'kind' | 'name' | 'mime' | 'sizeBytes' | 'durationSec'> {
  uri: string;
  thumbnailUri: string;
  /** Called when it fails to load. */
  onError?: () => void;
}

/** The player of iOS reads no WebM, Matroska or Ogg. Release 0.1.0 recorded WebM, and a browser can upload all three. */
export const isUnplayable = ({ mime }: Shown) => Platform.OS === 'ios' && /\/(webm|x-matroska|ogg)$/.test(mime);

const RENEWAL_GAP_MS = 30_000;
let renewedAt = 0;

/** A screen left open outlives its signed addresses. Fetching its lists again brings new ones. */
function renewAddresses() {
  if (Date.now() - renewedAt < RENEWAL_GAP_MS) return;
  renewedAt = Date.now();
  void refetch();
}

export const shownOf = (media: Media): Shown => ({
  ...media,
  uri: SERVER_URL + media.url,
  thumbnailUri: SERVER_URL + (media.thumbnailUrl ?? media.url),
  onError: renewAddresses,
});

/** Undefined while the file is looked up, and null if it is gone. */
export function useShownFile(file: LocalFile): Shown | null | undefined {
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  useEffect(() => {
    const settle = (uri: string | null) => setFound({ id: file.id, uri });
    uriOf(file).then(settle, () => settle(null));
  }, [file]);
  if (found?.id !== file.id) return undefined;
  return found.uri === null ? null : { ...file, uri: found.uri, thumbnailUri: found.uri };
}
