import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LANGUAGES } from '../locales/languages';
import { averageOf, gradeText, readGrade, SCALE_VALUES } from './scales';
import { SCALES } from './schema';

it('reads back every value as any language shows it, in any case and spacing', () => {
  for (const scale of SCALES)
    for (const value of SCALE_VALUES[scale])
      for (const language of LANGUAGES) {
        const shown = gradeText(value, language);
        for (const typed of [value, shown.toLowerCase(), ` ${shown.toLocaleUpperCase(language).replace(' ', '  ')}\t`])
          expect(readGrade(scale, typed), typed).toBe(value);
      }
});

it.each([
  ['num10', ['0', '11', '-1', '8.5', '8,5', '1 0', '1e1', 'A', '']],
  ['letter', ['G', 'A+', 'AB', '1', '']],
  ['qualifier', ['E', 'great', '9', '']],
] as const)('refuses what is not on the scale %s', (scale, texts) => {
  expect(texts.filter((typed) => readGrade(scale, typed))).toEqual([]);
});

it('takes Greek look-alikes, and the beginning of a qualifier only where it is unambiguous', () => {
  expect(['Α', 'β'].map((typed) => readGrade('letter', typed))).toEqual(['A', 'B']);
  expect(['d', 'dos', 'v', ''].map((typed) => readGrade('qualifier', typed, 'cs'))).toEqual([
    null,
    'sufficient',
    'excellent',
    null,
  ]);
});

it('averages to the nearest hundredth, and a half upwards', () => {
  expect([averageOf(17, 2), averageOf(323, 40), averageOf(10, 1), averageOf(0, 0)]).toEqual([
    '8.50',
    '8.08',
    '10.00',
    null,
  ]);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 10 }), { minLength: 1, maxLength: 400, size: 'max' }), (grades) => {
      const sum = grades.reduce((a, b) => a + b);
      const twiceTheError = 2 * (Number(averageOf(sum, grades.length).replace('.', '')) * grades.length - 100 * sum);
      return twiceTheError > -grades.length && twiceTheError <= grades.length;
    }),
    { seed: 10 },
  );
});
