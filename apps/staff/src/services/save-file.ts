import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName, type TextFile } from './files';

/** Opens the share sheet, from which the file can be saved or sent. */
export async function saveTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
