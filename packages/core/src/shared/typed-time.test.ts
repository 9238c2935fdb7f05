import fc from 'fast-check';
import { expect, test } from 'vitest';
import { localTime } from './fields';
import { readTypedTime } from './typed-time';

test.each([
  ['09:00', ['9', '09', '9:00', '900', '9 am', '9h', ' 9.00 ', '9 óra', '09:00:00']],
  ['09:30', ['9.30', '930', '0930', '9,30', '9 30', '9h30', '9:30 π.μ.', 'de. 9:30', '9.30 hod.']],
  ['21:30', ['9:30 pm', '9:30PM', '930p', '9.30 p.m.', '9:30 μ.μ.', 'du. 9.30', '21:30 pm', '2130']],
  ['00:15', ['12:15 am', '0:15', '015']],
  ['12:00', ['12', '12 pm']],
  ['01:30', ['130']],
  [null, ['', '24', '24:00', '9:60', '9.5', '960', '13 am', '0 pm', '9-10', '-9', 'nine', '9 x', '12345', '9:']],
])('%s is read from its spellings', (time, spellings) => {
  expect(spellings.map((each) => [each, readTypedTime(each)])).toEqual(spellings.map((each) => [each, time]));
});

test('whatever is read is a time, and reads as itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789:. apm'), maxLength: 7 }), (text) => {
      const time = readTypedTime(text);
      if (time) expect(readTypedTime(localTime.parse(time))).toBe(time);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
