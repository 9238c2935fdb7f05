import { hash, randomBytes } from 'node:crypto';

/** Tokens are random enough that a plain hash protects them. Only the hash is ever stored. */
export const hashOf = (token: string): string => hash('sha256', token, 'base64url');

export function newSecret(): { token: string; hash: string } {
  const token = randomBytes(32).toString('base64url');
  return { token, hash: hashOf(token) };
}
