import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@/src/services/files';
import { deviceFaults } from './faults';
import type { Shown } from './shown';

/** Downloads it and opens the share sheet, which offers the apps that can show it. Only the latest one stays cached. */
export async function openDocument({ uri, name }: Shown): Promise<void> {
  const folder = new Directory(Paths.cache, 'opened');
  if (folder.exists) folder.delete();
  folder.create();
  const file = await File.downloadFileAsync(uri, new File(folder, safeFileName(name))).catch(() => {
    throw deviceFaults.downloadFailed();
  });
  await shareAsync(file.uri, { dialogTitle: name });
}
