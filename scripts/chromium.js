import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

/** The browser for tests and benchmarks: `CHROMIUM`, or the first one on PATH. */
export const findChromium = () =>
  process.env.CHROMIUM ||
  NAMES.flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name))).find(
    existsSync,
  );

export const CHROMIUM_FLAGS = ['--disable-quic', '--use-fake-device-for-media-stream'];
