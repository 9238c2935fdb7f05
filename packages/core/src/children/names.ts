import type { Formats } from '../shared/format';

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
