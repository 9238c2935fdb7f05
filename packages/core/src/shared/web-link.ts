import * as z from 'zod';
import { line } from './fields';

const BARE_HOST = /^[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]|$)/;

/** An http or https address. One that starts with its host, as people type them, gets `https://`. */
export const webLink = line(2000)
  .overwrite((text) => (BARE_HOST.test(text) ? `https://${text}` : text.replace(/^https?:/i, (s) => s.toLowerCase())))
  .regex(/^https?:\/\/[^\s/\\]\S*$/, 'badLink')
  .check(z.url('badLink'));
