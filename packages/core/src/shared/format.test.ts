import { expect, it } from 'vitest';
import { LANGUAGES } from '../locales/languages';
import { formatsFor } from './format';

it.each(LANGUAGES)('writes a quarter past midnight as 00:15 in %s', (language) => {
  expect(formatsFor(language).instant('2027-03-03T23:15:00Z', 'time', 'Europe/Prague')).toBe('00:15');
});
