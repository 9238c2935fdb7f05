import * as z from 'zod';
import { defineFaults } from './faults';
import { line } from './fields';

defineFaults({
  badLink: {
    status: 422,
    en: 'Enter a web address like https://example.com',
    el: 'Γράψτε μια διεύθυνση ιστού όπως https://example.com',
    cs: 'Zadejte webovou adresu ve tvaru https://example.com',
    hu: 'Ilyen formájú webcímet adjon meg: https://example.com',
  },
});

const BARE_HOST = /^[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]|$)/;

/** An http or https address. One that starts with its host, as people type them, gets `https://`. */
export const webLink = line(2000)
  .overwrite((text) => (BARE_HOST.test(text) ? `https://${text}` : text.replace(/^https?:/i, (s) => s.toLowerCase())))
  .regex(/^https?:\/\/[^\s/\\]\S*$/, 'badLink')
  .check(z.url('badLink'));
