import { groupBy } from '../shared/collections';
import type { Formats } from '../shared/format';
import { caseless, searchable } from '../shared/text';

export interface Named {
  firstName: string;
  lastName: string;
}

export const fullName = (child: Named): string => `${child.firstName} ${child.lastName}`;

/** One name and date of birth is one child, however the name is capitalised, accented or hyphenated. */
export const childKey = (child: Named & { birthDate: string }) =>
  `${child.birthDate} ${searchable(fullName(child).replace(/[-‐‑–]/g, ' '))}`;

const GENDERED_ENDING = /(ova|ou|os|[aie]s|ου|[οηα]σ|[ayiηα])$/;

/** A family name as brothers and sisters share it: Hájek with Hájková, and Παπαδάκης with Παπαδάκη. */
export const familyKey = (lastName: string) =>
  searchable(lastName)
    .replace(GENDERED_ENDING, '')
    .replace(/e(?=[ckl]$)/, '');

/** A list that names no parent leaves the email or phone in the name's place. */
export const isRealName = (name: string) => /\p{L}/u.test(name) && !name.includes('@');

/** Lists read by family name, then given name, in the alphabet of the reader's language. */
export const sortedByName = <Item extends Named & { id: string }>(
  children: readonly Item[],
  formats: Formats,
): Item[] =>
  [...children].sort(
    (a, b) =>
      formats.compare(a.lastName, b.lastName) || formats.compare(a.firstName, b.firstName) || (a.id < b.id ? -1 : 1),
  );

/** The ids of those who share their full name with another on the list, and so are shown with a birth date. */
export function namesakesIn(children: readonly (Named & { id: string })[]): Set<string> {
  const groups = [...groupBy(children, (child) => caseless(fullName(child))).values()];
  return new Set(groups.flatMap((group) => (group.length > 1 ? group.map((child) => child.id) : [])));
}
