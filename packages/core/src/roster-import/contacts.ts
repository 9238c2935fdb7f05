import { MAX_CONTACTS } from '../children/schema';
import { unique } from '../shared/collections';
import { email as emailSchema } from '../shared/fields';
import { tidy } from '../shared/text';
import { faultInName } from './cells';
import { nameKey } from './names';
import type { ListedContact } from './schema';

/** Gives E.164, or null. */
export type ReadPhone = (typed: string) => string | null;
export type Report = (code: string, value: string) => void;

export const LONGEST_CELL = 400;
export const EMAIL = /[^\s<>()[\],;:/|"]+@[^\s<>()[\],;:/|"]+/g;
export const PHONE = /\(?\+?\(?\d[\d\s().\p{Pd}/]{5,}\d/gu;
export const BETWEEN_NAMES = /[;/|&+\n]|\s(?:and|a|és|και)\s/;

function readNumber(typed: string, readPhone: ReadPhone) {
  // A cell that became a number has lost its plus, and may have gained decimals.
  const text = tidy(typed)
    .replace(/^(\d{7,})[.,]0+$/, '$1')
    .replace(/^\(\+(\d+)\)/, '+$1');
  return readPhone(text) ?? (/^[1-9]\d{10,}$/.test(text) ? readPhone(`+${text}`) : null);
}

/** A value that cannot be read keeps its place as undefined, so that the others stay with their names. */
function phonesIn(cell: string, readPhone: ReadPhone, report: Report): (string | undefined)[] {
  if (!cell.trim()) return [];
  const whole = readNumber(cell, readPhone);
  if (whole) return [whole];
  // 4.20602E+11 has lost its last digits.
  const runs = /\de\+?\d/i.test(cell) ? [] : cell.split('\n').flatMap((part) => part.match(PHONE) ?? []);
  if (runs.length === 0) report('badPhone', cell);
  return runs.flatMap((run) => {
    for (const parts of [[run], run.split('/'), run.split(/\s[/\p{Pd}]\s/u), run.split(/\s+/)]) {
      const phones = parts.flatMap((part) => readNumber(part, readPhone) ?? []);
      if (phones.length === parts.length) return phones;
    }
    report('badPhone', run);
    return [undefined];
  });
}

function emailsIn(text: string, report: Report) {
  return (text.match(EMAIL) ?? []).map((typed) => {
    const address = emailSchema.safeParse(typed.replace(/\.$/, '')).data;
    if (!address) report('badEmail', typed);
    return address;
  });
}

export interface ContactCells {
  name: string;
  email: string;
  phone: string;
}

/** The people in one contact's cells. A cell may hold several, and an address or number may sit beside a name. */
export function readContacts(
  { name: nameCell, email: emailCell, phone: phoneCell }: ContactCells,
  readPhone: ReadPhone,
  report: Report,
): ListedContact[] {
  const all = `${emailCell} ${phoneCell} ${nameCell}`;
  if (!all.trim()) return [];
  if (all.length > LONGEST_CELL) return (report('tooLong', all), []);

  const emails = emailsIn(all, report);
  const besides = `${emailCell};${nameCell}`.replace(EMAIL, '').match(PHONE) ?? [];
  const strayText = emailCell.replace(EMAIL, '').replace(PHONE, '');
  if (emailCell && !emailCell.match(EMAIL) && (strayText || besides.length === 0)) report('badEmail', emailCell);
  const phones = [phoneCell.replace(EMAIL, '').replace(/^[\s,;/]+$/, ''), ...besides].flatMap((text) =>
    phonesIn(text, readPhone, report),
  );

  const written = nameCell
    .replace(EMAIL, '')
    .replace(PHONE, '')
    .replace(/<>|\([\s,;]*\)/g, '')
    .replace(/^[\s,;:-]+|[\s,;:-]+$/g, '');
  const count = Math.max(emails.length, phones.length);
  const names = [BETWEEN_NAMES, /,(?=\s*\S+\s+\S)/]
    .map((between) => written.split(between).map(tidy).filter(Boolean))
    .find((parts) => count > 1 && parts.length === count) ?? [tidy(written)];
  for (const values of [emails, phones]) {
    for (const extra of unique(values).slice(names.length)) if (extra && values[0]) report('extraValue', extra);
  }

  return names.flatMap((typed, index) => {
    const [email, phone] = [emails, phones].map((values) => (names.length > 1 ? values[index] : values.find(Boolean)));
    const name = typed || (email ?? phone);
    if (!name) return [];
    const fault = (email ?? phone) ? faultInName(name) : 'emailOrPhone';
    if (fault) report(fault, name);
    return fault ? [] : [{ name, ...(email && { email }), ...(phone && { phone }) }];
  });
}

/** Adds a contact to a child's, or completes the entry that an earlier row made for the same person. */
export function addContact(contacts: ListedContact[], added: ListedContact, report: Report) {
  const agrees = (a?: string, b?: string) => !a || !b || a === b;
  const same = contacts.find(
    ({ name, email, phone }) =>
      nameKey(name) === nameKey(added.name) && agrees(email, added.email) && agrees(phone, added.phone),
  );
  if (same) Object.assign(same, { ...added, name: same.name });
  else if (contacts.length < MAX_CONTACTS) contacts.push(added);
  else report('extraContact', added.name);
}
