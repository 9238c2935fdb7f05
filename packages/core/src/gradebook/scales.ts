import { LANGUAGE_TABLE, LANGUAGES, type Language } from '../locales/languages';
import { translator } from '../locales/translator';
import { searchable } from '../shared/text';
import type { Scale } from './schema';

const QUALIFIERS = ['excellent', 'good', 'sufficient', 'needsSupport'] as const;

/** The values as they are stored. */
export const SCALE_VALUES: Record<Scale, readonly string[]> = {
  num10: ['1', '2', '3', '4', '5', '6', '7', '8', '9', '10'],
  letter: ['A', 'B', 'C', 'D', 'E', 'F'],
  qualifier: QUALIFIERS,
};

/** The fault code for a value that is not on a scale. */
export const OFF_SCALE = { num10: 'notOneToTen', letter: 'notALetter', qualifier: 'notAQualifier' } as const;

/** A Greek keyboard gives letters that only look like the scale's. */
const GREEK_TWINS: Record<string, string> = { A: 'α', B: 'β', E: 'ε' };

export function gradeText(value: string, language: Language): string {
  const qualifier = QUALIFIERS.find((each) => each === value);
  return qualifier ? translator('qualifiers', language)(qualifier) : value;
}

function spellingsOf(scale: Scale, value: string): string[] {
  if (scale === 'num10') return [value, value.padStart(2, '0')];
  if (scale === 'letter') return [value, GREEK_TWINS[value] ?? value];
  return [value, ...LANGUAGES.map((language) => gradeText(value, language))];
}

/**
 * The stored value for typed text, whatever its case, accents and spacing. Null if it is not on the scale.
 * With the typist's language, the beginning of a qualifier is enough where only one begins that way.
 */
export function readGrade(scale: Scale, typed: string, language?: Language): string | null {
  const key = searchable(typed);
  const values = SCALE_VALUES[scale];
  const exact = values.find((value) => spellingsOf(scale, value).some((spelling) => searchable(spelling) === key));
  if (exact || scale !== 'qualifier' || !language) return exact ?? null;
  const [begun, another] = values.filter((value) => searchable(gradeText(value, language)).startsWith(key));
  return begun && !another ? begun : null;
}

/** Rounds half up in whole hundredths, since a binary fraction would turn 8.075 into 8.07. */
export function averageOf(sum: number, count: number): string | null {
  if (count === 0) return null;
  const hundredths = Math.floor((200 * sum + count) / (2 * count));
  return `${Math.floor(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`;
}

export const averageText = (average: string | null, language: Language): string =>
  average === null
    ? '–'
    : Number(average).toLocaleString(LANGUAGE_TABLE[language].locale, { minimumFractionDigits: 2 });
