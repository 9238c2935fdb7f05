import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from './languages';
import { i18n, translator } from './translator';

const filesOf = (language) =>
  readdirSync(join(import.meta.dirname, language), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.json'))
    .sort();

const read = (language, file) => JSON.parse(readFileSync(join(import.meta.dirname, language, file), 'utf8'));

/** For each text of a language, its plural forms. A text with none has the single form ''. */
function textsOf(language) {
  const texts: Record<string, Record<string, string>> = {};
  for (const [namespace, entries] of Object.entries(i18n.getDataByLanguage(language))) {
    for (const [key, text] of Object.entries(entries)) {
      const [stem, form = ''] = key.split('_');
      (texts[`${namespace}.${stem}`] ??= {})[form] = text;
    }
  }
  return texts;
}

const placeholdersIn = (forms) =>
  [
    ...new Set(
      Object.values(forms)
        .join()
        .match(/{{\w+}}/g),
    ),
  ].sort();

describe.each(LANGUAGES)('%s', (language) => {
  const [texts, english] = [textsOf(language), textsOf('en')];

  it('has the same files as English, and loads every text in them once', () => {
    expect(filesOf(language)).toEqual(filesOf('en'));
    const permissions = (of) => Object.keys(read(of, 'phone/permissions.json'));
    expect(permissions(language)).toEqual(permissions('en'));
    for (const file of filesOf(language).filter((name) => !name.startsWith('phone')))
      for (const [namespace, entries] of Object.entries<object>(read(language, file)))
        expect(i18n.getResourceBundle(language, namespace), file).toMatchObject(entries);
  });

  it('has every text, with the same placeholders', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(english).sort());
    for (const [key, forms] of Object.entries(texts)) {
      expect(Object.values(forms), key).not.toContain('');
      expect(placeholdersIn(forms), key).toEqual(placeholdersIn(english[key]));
    }
  });

  it('has a form for every whole number wherever it uses plurals', () => {
    const rules = new Intl.PluralRules(language);
    const needed = [...new Set(Array.from({ length: 112 }, (_, count) => rules.select(count)))].sort();
    // One wording for every number is a translator's choice, as in "Days: 3" or the Hungarian "3 nap".
    const incomplete = Object.entries(texts).filter(
      ([, forms]) => !['', needed.join()].includes(Object.keys(forms).sort().join()),
    );
    expect(incomplete).toEqual([]);
  });
});

it("uses Czech plurals, and leaves users' text as text", () => {
  const days = (count) => translator('attendanceWords', 'cs')('days', { count });
  expect([1, 3, 5].map(days)).toEqual(['1 den', '3 dny', '5 dní']);
  const typed = '$t(days) {{reason}} $& <b>';
  expect(translator('decisionMail', 'en')('details', { dates: typed, reason: 'x' })).toBe(`When: ${typed}\nReason: x`);
});
