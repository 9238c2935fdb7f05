import { familyKey } from '../children/names';
import { FAMILY_FIELDS, type ListedChild } from './schema';

/** Siblings may well have two family names between them. */
const FEWEST_FAMILIES = 3;

/** The emails and phones that stand with the children of many families, as an office's or a placeholder does. */
export function findSharedAddresses(children: ListedChild[]): string[] {
  const families = new Map<string, Set<string>>();
  for (const { lastName, parents } of children) {
    const family = familyKey(lastName);
    for (const address of parents.flatMap((contact) => FAMILY_FIELDS.flatMap((way) => contact[way] ?? [])))
      families.set(address, (families.get(address) ?? new Set<string>()).add(family));
  }
  return [...families].flatMap(([address, names]) => (names.size >= FEWEST_FAMILIES ? address : []));
}

/** Takes these addresses off a child's contacts, and with them any contact who has no other. Answers what was taken. */
export function dropAddresses(child: ListedChild, addresses: ReadonlySet<string | undefined>): string[] {
  const dropped: string[] = [];
  child.parents = child.parents.flatMap(({ name, ...ways }) => {
    for (const way of FAMILY_FIELDS) {
      const address = ways[way];
      if (!address || !addresses.has(address)) continue;
      dropped.push(name === address ? name : `${name}: ${address}`);
      delete ways[way];
    }
    const left = ways.email ?? ways.phone;
    return left ? { name: addresses.has(name) ? left : name, ...ways } : [];
  });
  return dropped;
}
