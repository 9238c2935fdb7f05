import { deviceFaults } from './faults';
import type { Shown } from './shown';

/** Downloads it. One byte is asked for first, since the browser would not tell us of a failure. */
export async function openDocument({ uri, name }: Shown): Promise<void> {
  const probe = await fetch(uri, { headers: { range: 'bytes=0-0' }, cache: 'no-store' }).catch(() => undefined);
  if (!probe?.ok) throw deviceFaults.downloadFailed();
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
