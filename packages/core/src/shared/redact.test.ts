import fc from 'fast-check';
import { expect, it } from 'vitest';
import { redactor } from './redact';

it.each([
  ['Leo Brown', 'Leo, lunches', '***, lunches'],
  ['Leo Brown', 'leo, lunches', '***, lunches'],
  ['Rose Hill', 'Rose, lunches', '***, lunches'],
  ['Jan Novák', 'Školné za Jana Nováka', 'Školné za *** ***'],
  ['Anna Nováková', "Annual fee for Anna's class", "Annual fee for ***'s class"],
  ['Anna Nováková', 'Školné za Annu NOVAKOVOU', 'Školné za *** ***'],
  ['Marek Černý', 'Výlet s Markem, platba od Černého', 'Výlet s ***, platba od ***'],
  ['Kovács Anna', 'Annának ebéd', '*** ebéd'],
  ['Kovács Anna', 'Kirándulás Kovács Annával', 'Kirándulás *** ***'],
  ['Νίκος Βλάχος', 'Δίδακτρα του Νίκου Βλάχου', 'Δίδακτρα του *** ***'],
  ["Niamh O'Brien", 'Trip, O’Brien', 'Trip, ***'],
])('takes %s out of their own %j', (name, text, redacted) => expect(redactor([{ name }]).ownText(text)).toBe(redacted));

it.each([
  ['Maria Papadaki', 'Tuition for March'],
  ['Julia Stone', 'July'],
  ['Luna Park', 'Lunch'],
  ['Leo Brown', 'A leotard'],
  ['Sam Green', 'the same green jacket'],
  ['Sam Green', 'Green jacket'],
  ['May Summer', 'Summer camp in May'],
  ['Tina Hall', 'Tiny tots'],
  ['Jan van Dijk', 'Hire of a van'],
  ['Jan Novák', 'Sleva za Jana Nováková'],
])('leaves the words that only resemble %s in their own %j', (name, text) =>
  expect(redactor([{ name }]).ownText(text)).toBe(text),
);

it("leaves a relative's name, whole or alone", () => {
  const mother = redactor([{ name: 'Maria Papadaki' }], { relatives: ['Eleni Papadaki'] });
  expect(mother.familyText('Eleni Papadaki, paid by Maria Papadaki')).toBe('Eleni Papadaki, paid by *** ***');
  expect(mother.familyText('From Maria, for the Papadaki girl')).toBe('From ***, for the Papadaki girl');
  const brother = redactor([{ name: 'Jan Novák' }], { relatives: ['Jana Nováková'] });
  expect(brother.familyText('Obědy pro Janu, sestra Jana a Jan')).toBe('Obědy pro Janu, sestra Jana a ***');
});

it('takes only the full name, the email and the phone out of any other text', () => {
  const sam = { name: 'Sam Green', email: 'sam@example.com', phone: '+420777123456' };
  const { fullNames } = redactor([sam, { name: 'Daniel Smith' }, { name: 'Jan Krejčí' }], { others: ['Jana Krejčí'] });
  expect(fullNames('Green, Sam; sam_green.pdf; SAM@example.com; 777 123 456')).toBe('***, ***; ***_***.pdf; ***; ***');
  for (const kept of ['Sam, green jacket', 'Thanks, Sam. Green is fine', 'Daniela Smith', 'Jana Krejčí', 'Sam Smith'])
    expect(fullNames(kept)).toBe(kept);
});

it("leaves a name that somebody else bears too, except in the erased person's own circle", () => {
  const jan = redactor([{ name: 'Jan Novák', email: 'jan@example.com' }], { others: ['Jan Novák', 'Jana Nováka'] });
  expect(jan.fullNames('S Janem Novákem, jan@example.com')).toBe('S Janem Novákem, ***');
  expect(jan.nearbyText('S Janem Novákem a Jana Nováka')).toBe('S *** *** a Jana Nováka');
  const father = redactor([{ name: 'Jan Novák' }], { relatives: ['Jan Novák'] });
  expect(father.familyText('Jan Novák, obědy')).toBe('Jan Novák, obědy');
});

it('gives a name to the person whose whole name it is', () => {
  const both = 'Anna Smith and Anna Maria Smith';
  const without = (name, other) => redactor([{ name }], { others: [other] }).fullNames(both);
  expect(without('Anna Smith', 'Anna Maria Smith')).toBe('*** *** and Anna Maria Smith');
  expect(without('Anna Maria Smith', 'Anna Smith')).toBe('Anna Smith and *** *** ***');
});

it('removes a full name from among any words, and changes no other word', () => {
  const word = fc.stringMatching(/^[a-z]{1,9}$/);
  const { fullNames } = redactor([{ name: 'Žofie Dvořáková' }]);
  fc.assert(
    fc.property(fc.array(word), fc.array(word), (before, after) => {
      const around = (middle) => [...before, middle, ...after].join(' ');
      expect(fullNames(around('Žofii Dvořákovou'))).toBe(around('*** ***'));
    }),
    { seed: 7, numRuns: 200 },
  );
});
