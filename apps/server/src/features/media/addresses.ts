import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Connection } from '#platform/database/scope';
import { findAccountOfSession, findParentOfLink, type Viewer } from '#platform/http/callers';
import { MINUTE } from '#platform/time';
import type { Keys, Part } from './keys';

/*
 * Pictures and players send no token, so a file's address says which sign-in it was given to. The signature only
 * proves that. Whether that sign-in may still see the file is asked each time that the address is opened.
 */

/** An address stays the same for this long, so that pictures stay cached, and works for as long again. */
const WINDOW = 30 * MINUTE;

interface Claims {
  viewer: string;
  expires: string;
}

const signatureOf = ({ secret }: Keys, id: string, part: Part, { viewer, expires }: Claims) =>
  createHmac('sha256', secret)
    .update(JSON.stringify([id, part, viewer, expires]))
    .digest('base64url');

export function signedPath(keys: Keys, id: string, part: Part, givenTo: Viewer, now: Date) {
  const viewer = `${'parentId' in givenTo ? 'parent' : 'staff'}.${givenTo.signIn}`;
  const expires = String(((Math.floor(now.getTime() / WINDOW) + 2) * WINDOW) / 1000);
  const signature = signatureOf(keys, id, part, { viewer, expires });
  return `/api/media/${id}/${part}?viewer=${viewer}&expires=${expires}&signature=${signature}`;
}

export function isSigned(keys: Keys, id: string, part: Part, given: Claims & { signature: string }) {
  const expected = Buffer.from(signatureOf(keys, id, part, given));
  const actual = Buffer.from(given.signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** Whoever a signed address was given to, unless their session, membership or link has ended. */
export async function viewerOf(db: Connection, { viewer }: Claims, now: Date): Promise<Viewer | undefined> {
  const [kind, signIn = ''] = viewer.split('.');
  if (kind === 'parent') return findParentOfLink(db, signIn, now);
  return (await findAccountOfSession(db, signIn))?.staff ?? undefined;
}
