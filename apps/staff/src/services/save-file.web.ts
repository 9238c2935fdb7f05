import { safeFileName, type TextFile } from './files';

/** Safari reads the address some time after the click. */
const KEPT_MS = 60_000;

/** Downloads the file. */
export function saveTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
  return Promise.resolve();
}
