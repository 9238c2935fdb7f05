import { groupBy } from '../shared/collections';
import type { Formats } from '../shared/format';
import { caseless } from '../shared/text';

export interface Named {
  firstName: string;
  lastName: string;
}

export const fullName = (child: Named): string => `${child.firstName} ${child.lastName}`;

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
