import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LANGUAGE_TABLE } from '../locales/languages';
import { addDays, atUtcMidnight } from './dates';
import { readTypedDate } from './typed-date';

it.each([
  '4. 3. 2022',
  '04/03/22',
  '2022.03.04.',
  '20220304',
  '2022-03-04T00:00:00.000Z',
  '2022-03-04 23:30:00+02:00',
  '4/3/2022 12:00:00 AM',
  '4/3/2022 12:00:00 πμ',
  '4-Mar-22',
  '04MAR2022',
  'March 4th, 2022',
  '4. III. 2022',
  '2022. március 4-én',
  '4η ΜΑΡΤΙΟΥ 2022',
  '4. brezna 2022',
])('reads %s', (text) => expect(readTypedDate(text, 'dmy', 2027)).toBe('2022-03-04'));

it.each(['31.02.2022', '4.3.', '2022', 'March 2022', '4.3.202', '4 Marta 2022', '1.2.2022-3.4.2022', '4.3.2022?'])(
  'refuses %s',
  (text) => expect(readTypedDate(text, 'dmy', 2027)).toBeNull(),
);

it('reads a two-digit year only when told the latest one', () => {
  expect(readTypedDate('4.3.20', 'dmy')).toBeNull();
  expect(readTypedDate('4.3.99', 'mdy', 2027)).toBe('1999-04-03');
  expect(readTypedDate('22.03.04.', 'ymd', 2027)).toBe('2022-03-04');
});

it('reads back whatever the four languages write', () => {
  const styles = [...Object.values(LANGUAGE_TABLE).map(({ locale }) => locale), 'en-US'].flatMap((locale) =>
    (['short', 'medium', 'long', 'full'] as const).map((dateStyle) => ({
      format: new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' }),
      order: locale === 'en-US' ? ('mdy' as const) : ('dmy' as const),
    })),
  );
  fc.assert(
    fc.property(fc.nat(9000), fc.constantFrom(...styles), (days, { format, order }) => {
      const date = addDays('1999-01-01', days);
      expect(readTypedDate(format.format(atUtcMidnight(date)), order, 2027)).toBe(date);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
