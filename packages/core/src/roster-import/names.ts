import type { Named } from '../children/names';
import { caseless, tidy } from '../shared/text';
import type { NameOrder } from './schema';

const PARTICLE = /^(van|von|de|del|della|der|den|di|da|dos|du|la|le|el|al|bin|ter|st\.?|\p{L}\.)$/iu;
const SUFFIX = /^(jr|sr|ii|iii|iv|ml|st)\.?$/i;

/** `Reed, Ava` says which name is which. `Ava Reed, Jr.` does not. */
function splitAtComma(name: string): Named | null {
  const comma = name.lastIndexOf(',');
  const firstName = name.slice(comma + 1).trim();
  return comma > 0 && !SUFFIX.test(firstName) ? { firstName, lastName: name.slice(0, comma).trim() } : null;
}

export const needsOrder = (name: string) => /\s/.test(name) && !splitAtComma(name);

/** The family name is one word with its particles and suffix. All other words are given names. */
export function splitName(typed: string, order: NameOrder): Named {
  const name = tidy(typed);
  const stated = splitAtComma(name);
  if (stated) return stated;
  const words = name.split(' ');
  const join = (from: number, to?: number) => words.slice(from, to).join(' ');
  if (order === 'familyFirst') {
    let end = 1;
    while (end < words.length - 1 && PARTICLE.test(words[end - 1] ?? '')) end++;
    return { firstName: join(end), lastName: join(0, end) };
  }
  let start = words.length - (words.length > 2 && SUFFIX.test(words.at(-1) ?? '') ? 2 : 1);
  // An initial belongs to the family name only in `B. Nagy Anna`, not in `Ava B. Reed`.
  while (start > 1 && PARTICLE.test(words[start - 1] ?? '') && !/^.\.$/.test(words[start - 1] ?? '')) start--;
  return { firstName: join(0, start), lastName: join(start) };
}

/** Ignores case, which in Greek includes the accents that capitals drop. */
export const nameKey = (name: string) =>
  caseless(name)
    .normalize('NFD')
    .replace(/([α-ω])\p{M}+/gu, '$1');
