import { expect, it, vi } from 'vitest';
import { LANGUAGES } from '../locales/languages';
import { instantAt, timeIn, type LocalDate } from './dates';
import { formatsFor } from './format';

it.each(LANGUAGES)('writes a quarter past midnight as 00:15 in %s', (language) => {
  expect(formatsFor(language).instant('2027-03-03T23:15:00Z', 'time', 'Europe/Prague')).toBe('00:15');
});

it('does so too where the engine counts hours from 1 to 24, as Hermes on Android may', ({ onTestFinished }) => {
  const { DateTimeFormat } = Intl;
  const engine = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale, { ...options, hourCycle: 'h24' });
  });
  onTestFinished(() => engine.mockRestore());
  const at = '2027-03-23T22:15:00.000Z';
  expect(formatsFor('en').instant(at, 'dateTime', 'Europe/Athens')).toBe('24 Mar, 00:15');
  expect(timeIn('Europe/Athens', new Date(at))).toBe('00:15');
  expect(instantAt('Europe/Athens', '2027-03-24' as LocalDate, '00:15')).toBe(at);
});
