import { DOCUMENT_TYPES, MEDIA_LIMITS } from '@rollbook/core/media/schema';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { holdFile } from './device-files';
import { deviceFaults } from './faults';
import { wholeSeconds, type LocalFile, type Visual } from './local-file';
import { forgetLostShot, lostShot, whileCameraIsOpen } from './lost-shot';

const optionsFor = (kinds: readonly Visual[]): ImagePickerOptions => ({
  mediaTypes: kinds.map((kind) => (kind === 'image' ? 'images' : 'videos')),
  // Together these turn HEIC into JPEG: iOS by the mode, and Android by any quality below 1.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  quality: 0.9,
  // Passed through, an iPhone's video is HEVC, which many browsers cannot play, and fails when it lies in iCloud.
  videoExportPreset: VideoExportPreset.H264_1280x720,
  videoMaxDuration: MEDIA_LIMITS.video.seconds,
});

const filesOf = ({ assets }: ImagePickerResult) =>
  Promise.all(
    (assets ?? []).map(({ type, uri, fileName, mimeType, duration }) => {
      const kind = type === 'video' ? 'video' : 'image';
      const name = fileName ?? uri.slice(uri.lastIndexOf('/') + 1);
      const mime = mimeType ?? (kind === 'video' ? 'video/mp4' : 'image/jpeg');
      return holdFile({ kind, name, mime, durationSec: wholeSeconds(duration && duration / 1000) }, uri);
    }),
  );

async function lostShotOf(kind: Visual) {
  const shot = await lostShot();
  return (shot?.assets?.[0]?.type === 'video') === (kind === 'video') ? shot : undefined;
}

/** True when `fromCamera` would give the shot that was taken as the app was ended. */
export const hasLostShot = async () => (await lostShot()) !== undefined;

export async function fromCamera(kind: Visual): Promise<LocalFile[]> {
  const lost = await lostShotOf(kind);
  if (lost) return forgetLostShot().then(() => filesOf(lost));
  if (!(await requestCameraPermissionsAsync()).granted) throw deviceFaults.cameraDenied();
  // iOS would film without sound. Android hands over to the camera app, which has its own permissions.
  if (kind === 'video' && Platform.OS === 'ios') await (await import('./av')).requireMicrophone();
  return filesOf(await whileCameraIsOpen(() => launchCameraAsync(optionsFor([kind]))));
}

/** The system's own picker, which needs no permission. */
export const fromLibrary = async (kinds: readonly Visual[], most: number): Promise<LocalFile[]> =>
  filesOf(
    await launchImageLibraryAsync({ ...optionsFor(kinds), allowsMultipleSelection: most > 1, selectionLimit: most }),
  );

export async function fromDocuments(most: number): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, multiple: most > 1 });
  return Promise.all(
    (assets ?? []).map(({ uri, name, mimeType: mime = 'application/octet-stream' }) =>
      holdFile({ kind: 'document', name, mime, durationSec: null }, uri),
    ),
  );
}
