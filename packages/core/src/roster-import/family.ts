import { searchable, tidy } from '../shared/text';
import { BETWEEN_NAMES, EMAIL, LONGEST_CELL, PHONE, type ContactCells, type Report } from './contacts';
import { readLabel } from './labels';
import {
  CONTACT_FIELDS,
  CONTACT_NUMBERS,
  contactRole,
  FAMILY_FIELDS,
  familyRole,
  type ContactField,
  type ImportFields,
  type Role,
} from './schema';

// Works out which of a row's emails and phones are whose, before `readContacts` reads each adult.

type Cell = (role: Role) => string;
type ContactRoles = Record<ContactField, Role>;

export interface FamilyAnswers {
  contactOwner: string;
  /** Called only where the answer matters, with the names that it is about. */
  firstNamed: (names: string) => NonNullable<ImportFields['firstNamed']>;
}

const BETWEEN_VALUES = /[;,|&\n]|\/(?!\d)|\s\/|\s(?:and|a|és|και)\s/;
const LABEL_THEN_NUMBER = /\p{L}[^\d@]*\d[^\p{L}]*/gu;

/** Each contact's roles by field. Joining these strings anew for every row would take longer than reading its cells. */
const CONTACTS = CONTACT_NUMBERS.map((number) => ({
  number,
  roles: Object.fromEntries(CONTACT_FIELDS.map((field) => [field, contactRole(number, field)])) as ContactRoles,
}));

const holdsValue = (text: string) => Boolean(text.match(EMAIL) ?? text.match(PHONE));
const namesIn = (cell: string) => (holdsValue(cell) ? [cell] : cell.split(BETWEEN_NAMES).map(tidy).filter(Boolean));

/** The emails or numbers of a cell, each with the words beside it. */
function partsOf(cell: string): string[] {
  if (cell.length > LONGEST_CELL) return [cell];
  const parts = cell.split(BETWEEN_VALUES).filter(holdsValue);
  return parts.length === 1 && /^\p{L}[^@]*$/u.test(cell) ? (cell.match(LABEL_THEN_NUMBER) ?? parts) : parts;
}

/** The words of a text, with `mother` or `father` for any word that means so. */
const tagsOf = (text: string) =>
  (searchable(text.replace(EMAIL, '')).match(/\p{L}{2,}/gu) ?? []).map((word) => {
    const who = readLabel(word)?.who;
    return who === 'mother' || who === 'father' ? who : word;
  });

/** Gives each name its part of a cell such as `Dad 0740… / Mum 0741…`. Undefined if no word in it says whose a part is. */
function dealByLabels(cell: string, names: string[], answers: FamilyAnswers): string[] | undefined {
  const parts = partsOf(cell);
  const owners = parts.map((part) => {
    const tags = tagsOf(part);
    const matching = names.flatMap((name, index) => (tagsOf(name).some((tag) => tags.includes(tag)) ? index : []));
    if (matching.length === 1) return matching[0];
    const who = tags.find((tag) => tag === 'mother' || tag === 'father');
    return who && names.length === 2 ? Number(who !== answers.firstNamed(names.join(' / '))) : undefined;
  });
  if (owners.every((owner) => owner === undefined)) return undefined;
  const free = [...names.keys()].filter((index) => !owners.includes(index));
  const dealt = owners.map((owner) => owner ?? free.shift() ?? 0);
  return names.map((_, index) => parts.filter((_, at) => dealt[at] === index).join('\n'));
}

function dealInOrder(cell: string, names: string[]): string[] | undefined {
  const parts = partsOf(cell);
  return parts.length === names.length ? parts : undefined;
}

function nameOf(cell: Cell, roles: ContactRoles) {
  const [whole, given, family] = [cell(roles.name), cell(roles.firstName), cell(roles.lastName)];
  return (
    given && family ? `${given} ${family}` : `${whole || given} ${` ${whole} `.includes(` ${family} `) ? '' : family}`
  ).trim();
}

/** Parts the adults who share a name cell, where labels or a second phone column say whose each number is. */
function separate(adult: ContactCells, secondPhone: string, answers: FamilyAnswers): ContactCells[] {
  const names = namesIn(adult.name);
  const phone = [adult.phone, secondPhone].filter(Boolean).join('\n');
  if (names.length < 2) {
    // A contact has one number, so a second one is kept as a further contact of that name.
    return adult.phone && secondPhone
      ? [adult, { name: adult.name, email: '', phone: secondPhone }]
      : [{ ...adult, phone }];
  }
  const emails = dealByLabels(adult.email, names, answers);
  const phones =
    dealByLabels(phone, names, answers) ?? (secondPhone && names.length === 2 ? [adult.phone, secondPhone] : undefined);
  if (!emails && !phones) return [{ ...adult, phone }];
  const emailOf = emails ?? dealInOrder(adult.email, names) ?? [adult.email];
  const phoneOf = phones ?? dealInOrder(phone, names) ?? [phone];
  return names.map((name, index) => ({ name, email: emailOf[index] ?? '', phone: phoneOf[index] ?? '' }));
}

/** The cells of each adult in a row. `headers` are those of the contacts' name columns, such as `Mother`. */
export function adultsIn(cell: Cell, headers: string[], answers: FamilyAnswers, report: Report): ContactCells[] {
  const adults = CONTACTS.map(({ number, roles }) => {
    const [phone, otherPhone] = [cell(roles.phone), cell(roles.otherPhone)];
    if (phone && otherPhone && phone !== otherPhone) report('extraValue', otherPhone);
    const header = headers[number - 1] ?? '';
    return {
      number,
      header,
      name: nameOf(cell, roles),
      email: cell(roles.email),
      phone: phone || otherPhone,
      secondPhone: cell(roles.secondPhone),
    };
  });

  for (const way of FAMILY_FIELDS) {
    const shared = cell(familyRole(way));
    if (!shared) continue;
    const free = adults.filter((adult) => !adult[way]);
    const named = free.filter(({ name }) => name);
    const chosen = named.filter(({ number }) => String(number) === answers.contactOwner);
    const names = named.map(({ header, name }) => `${header} ${name}`);
    const dealt = named.length > 1 ? (dealByLabels(shared, names, answers) ?? dealInOrder(shared, names)) : undefined;
    const owners = dealt || chosen.length === 0 ? named : chosen;
    if (free.length === 0) report('extraValue', shared);
    (owners.length > 0 ? owners : free.slice(0, 1)).forEach((adult, index) => (adult[way] = dealt?.[index] ?? shared));
  }
  return adults
    .filter(({ name, email, phone, secondPhone }) => name || email || phone || secondPhone)
    .flatMap(({ name, email, phone, secondPhone }) => separate({ name, email, phone }, secondPhone, answers));
}
