import { expect, test } from 'vitest';
import { familyKey } from './names';

test('a family name is one for brothers and sisters, and no other', () => {
  const families = [
    ['Novák', 'Nováková'],
    ['Novotný', 'NOVOTNÁ'],
    ['Svoboda', 'Svobodová'],
    ['Hájek', 'Hájková'],
    ['Papadakis', 'Papadaki'],
    ['Papadopoulos', 'Papadopoulou'],
    ['Παπαδάκης', 'Παπαδάκη'],
    ['Παπαδόπουλος', 'Παπαδοπούλου'],
    ['Παππάς', 'Παππά'],
    ['O’Brien', "O'Brien"],
  ].map((names) => names.map(familyKey));
  for (const [brother, sister] of families) expect(sister).toBe(brother);
  expect(new Set(families.flat()).size).toBe(families.length);
});
