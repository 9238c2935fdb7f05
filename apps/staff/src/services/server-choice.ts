import { defineFaults } from '@rollbook/core/shared/faults';
import { health } from '@rollbook/core/shared/health';
import * as z from 'zod';
import { create } from 'zustand';
import { http } from './http';
import { refreshToken } from './refresh-token';
import { API_URL, FIXED_SERVER_URL, SERVER_URL, setServerUrl } from './server-url';
import { readStored, writeStored } from './storage';

const KEY = 'server';
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

const serverFaults = defineFaults({ badServerAddress: 422, plainServerAddress: 422, noServerThere: 0 });

/** `asking` while the phone needs its server's address. `link` is the invitation or reset link that gave it. */
export const useServerChoice = create<{ asking: boolean; link?: string }>(() => ({ asking: false }));

/** Reads a typed address, or a pasted link of the server's, which may have come with the words around it. */
export function readServerAddress(typed: string): { url: string; link?: string } {
  const text = /[a-z]+:\/\/\S+/i.exec(typed)?.[0] ?? `https://${typed.trim()}`;
  let address: URL;
  try {
    address = new URL(text);
  } catch {
    throw serverFaults.badServerAddress();
  }
  const { protocol, hostname, username, origin, pathname, hash } = address;
  if (username || !/^https?:$/.test(protocol)) throw serverFaults.badServerAddress();
  if (protocol === 'http:' && !LOOPBACK.includes(hostname)) throw serverFaults.plainServerAddress();
  return { url: origin.toLowerCase(), link: /^\/(join|reset)#[\w-]+/.exec(pathname + hash)?.[0] };
}

function talkTo(url: string) {
  setServerUrl(url);
  http.defaults.baseURL = API_URL;
}

export async function restoreServer() {
  if (FIXED_SERVER_URL) return;
  const url = await readStored(KEY, z.string());
  if (url) talkTo(url);
  useServerChoice.setState({ asking: !url });
}

/** Makes it this phone's server, if one of ours answers there. */
export async function chooseServer(typed: string) {
  const { url, link } = readServerAddress(typed);
  const answer = await http.get<unknown>(`${url}/api${health.path}`).catch(() => undefined);
  if (!health.response.safeParse(answer?.data).success) throw serverFaults.noServerThere();
  // One server's token must never reach another.
  if (url !== SERVER_URL) await refreshToken.keep(undefined);
  await writeStored(KEY, url);
  talkTo(url);
  useServerChoice.setState({ asking: false, link });
}
