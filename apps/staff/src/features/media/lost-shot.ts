import { getPendingResultAsync, type ImagePickerResult } from 'expo-image-picker';
import * as z from 'zod';
import { CACHE_PREFIX, readStored, removeStored, writeStored } from '@/src/services/storage';

/* Android may end the app while the camera is open. The picker then holds the shot for the app's next start. */

/** A sign-out wipes it, so that a shot never reaches the next user of the device. */
const CAMERA_KEY = `${CACHE_PREFIX}cameraOpen`;

let found: ImagePickerResult | undefined;

export async function whileCameraIsOpen(launch: () => Promise<ImagePickerResult>) {
  await writeStored(CAMERA_KEY, true).catch(() => undefined);
  return launch().finally(() => removeStored(CAMERA_KEY).catch(() => undefined));
}

/** The shot that the signed-in user took as the app was ended, until `forgetLostShot`. */
export async function lostShot(): Promise<ImagePickerResult | undefined> {
  if (!(await readStored(CAMERA_KEY, z.literal(true)))) return (found = undefined);
  const pending = await getPendingResultAsync().catch(() => null);
  if (pending && 'assets' in pending && pending.assets) found = pending;
  return found;
}

export const forgetLostShot = () => removeStored(CAMERA_KEY);
