import { groupBy } from '../shared/collections';
import { weekdaysOfHeaders } from './booked-days';
import { looksLikeDate, looksLikePhone } from './cells';
import { isAdult, readLabel, type Label } from './labels';
import {
  CONTACT_NUMBERS,
  contactRole,
  dayRole,
  FAMILY_FIELDS,
  familyRole,
  type ChildField,
  type ContactField,
  type Role,
  type Way,
} from './schema';

type Labelled = Label & { at: number };

/** One adult's columns. `key` is how the headers call that adult, such as `mother1` or `parent2`. */
interface Adult {
  key: string;
  at: number;
  columns: Partial<Record<ContactField, Labelled>>;
}

const keyOf = ({ who, number }: Label) => `${who ?? 'parent'}${number ?? 1}`;

/** A mother and a father are of one kind. A guardian or an emergency contact after them has the columns that follow. */
const kindOf = (adult?: Adult) => adult?.key.replace(/\d/, '').replace('father', 'mother');
const isName = ({ field }: Label) => ['person', 'name', 'fullName', 'firstName', 'lastName'].includes(field);

/** A header such as `Home` or `Business` may stand over a place or a name, which would be a bad phone in every row. */
const holdsOnlyWords = (samples: string[]) =>
  samples.length > 0 && !samples.some((cell) => /@|(\d\D{0,2}){6}/.test(cell));

function fieldByContent(samples: string[]) {
  const mostly = (test: (cell: string) => boolean) => samples.filter(test).length > samples.length / 2;
  if (mostly((cell) => /^\S+@/.test(cell))) return 'email';
  if (mostly(looksLikeDate)) return 'birthDate';
  return mostly(looksLikePhone) ? 'phone' : null;
}

function childColumns(labels: Labelled[]): Partial<Record<ChildField, Labelled>> {
  const own = labels
    .filter((label) => !isAdult(label) && (label.number ?? 1) === 1)
    .sort((a, b) => Number(b.who === 'child') - Number(a.who === 'child') || a.rank - b.rank);
  const find = (field: Label['field']) => own.find((label) => label.field === field);
  const rest = {
    birthDate: find('birthDate'),
    className: find('className'),
    site: find('site'),
    bookedDays: find('bookedDays'),
    careNote: find('careNote'),
  };
  const lastName = find('lastName');
  const firstName = find('firstName') ?? find('name');
  const fullName = find('fullName') ?? find('name') ?? find('person');
  // Beside `Child's name`, a plain `First name` and `Last name` may be those of whoever filled in the form.
  const isOutranked = fullName?.who && fullName.field !== 'person' && !firstName?.who && !lastName?.who;
  if (isOutranked) return { ...rest, fullName };
  if (firstName && lastName) return { ...rest, firstName, lastName };
  // `Name` beside `First name` alone may be the family name or the whole: that is for the manager to say.
  return fullName && !(find('firstName') && fullName.field === 'name')
    ? { ...rest, fullName }
    : { ...rest, firstName, lastName };
}

function namedAdults(labels: Labelled[]): Adult[] {
  const adults: Adult[] = [];
  for (const label of labels) {
    const field = label.field === 'firstName' || label.field === 'lastName' ? label.field : 'name';
    const key = keyOf(label);
    const same = adults.filter((adult) => adult.key === key).pop();
    if (same && !same.columns[field]) same.columns[field] = label;
    else adults.push({ key, at: label.at, columns: { [field]: label } });
  }
  return adults;
}

/**
 * Gives email or phone columns to adults: by the header's own words, else in order, else to the nearest on the left.
 * Answers the column, if any, that stands after several adults and could be any one's.
 */
function attach(adults: Adult[], labels: Labelled[], field: Way) {
  let unowned: { label: Labelled; between: Adult[] } | undefined;
  const told = labels.filter(isAdult);
  const firstAdult = Math.min(...adults.map((adult) => adult.at), ...told.map((label) => label.at));
  // A plain `Email` before the adults' columns, beside a `Parent email`, is the child's own.
  const plain = labels.filter((label) => !label.who && (told.length === 0 || label.at > firstAdult));
  plain.sort((a, b) => (a.number ?? 1) - (b.number ?? 1));
  for (const group of groupBy([...told, ...plain], (label) => `${label.who}${label.number}`).values()) {
    group.forEach((label, index) => {
      const isLoose = !label.who || (label.who === 'parent' && !adults.some(({ key }) => key === keyOf(label)));
      let owners = isLoose ? adults : adults.filter(({ key }) => key === keyOf(label));
      if (isLoose && label.number) {
        const numbered = adults[label.number - 1];
        owners = numbered ? [numbered] : field === 'phone' && !label.who ? adults : [];
      }
      const inOrder = owners.length === group.length && group.every(({ rank }) => rank === label.rank);
      const before = owners.filter(({ at }) => at < label.at);
      const between = before.filter((adult) => !adult.columns[field] && kindOf(adult) === kindOf(before.at(-1)));
      const isOpen = isLoose && !label.number && group.length === 1;
      if (isOpen && between.length > 1) return void (unowned = { label, between });
      let owner = inOrder ? owners[index] : (before.at(-1) ?? owners[0]);
      if (!owner) adults.push((owner = { key: keyOf(label), at: label.at, columns: {} }));
      const held = owner.columns[field];
      if (!held || label.rank < held.rank) owner.columns[field] = label;
      const spare = label.number === 2 && !label.who && label.rank === held?.rank ? 'secondPhone' : 'otherPhone';
      if (held && field === 'phone') owner.columns[spare] ??= label.rank < held.rank ? held : label;
    });
  }
  return unowned;
}

/** The role of each column, from its header and some of its cells. Names are never told from cells alone. */
export function suggestRoles(headers: string[], samples: string[][], hasHeader: boolean): Role[] {
  const labels = headers.flatMap((header, at): Labelled[] => {
    const label = hasHeader ? readLabel(header) : null;
    const content = fieldByContent(samples[at] ?? []);
    if (!hasHeader) return content ? [{ who: null, number: null, field: content, rank: 0, at }] : [];
    if (!label || (label.field === 'phone' && holdsOnlyWords(samples[at] ?? []))) return [];
    return [{ ...label, at, field: label.field === 'person' && isAdult(label) ? (content ?? 'person') : label.field }];
  });
  const roles: Role[] = weekdaysOfHeaders(headers).map((day) => (day ? dayRole(day) : null));
  const child = childColumns(labels);
  // Of several unnamed date columns, any could be the date of birth.
  if (!hasHeader && labels.filter(({ field }) => field === 'birthDate').length > 1) delete child.birthDate;
  for (const [field, label] of Object.entries(child)) if (label) roles[label.at] = field as ChildField;

  const repeatsChildName = (label: Labelled) =>
    !label.who &&
    !roles[label.at] &&
    Object.values(child).some((own) => own?.field === label.field && own.rank === label.rank);
  const names = labels.filter(isName);
  const adults = namedAdults(names.filter((label) => isAdult(label) || repeatsChildName(label)));
  const sharing = new Set<Adult>();
  for (const field of FAMILY_FIELDS) {
    const unowned = attach(
      adults,
      labels.filter((label) => label.field === field),
      field,
    );
    if (unowned) roles[unowned.label.at] = familyRole(field);
    unowned?.between.forEach((adult) => sharing.add(adult));
  }
  adults
    .filter((adult) => adult.columns.email ?? adult.columns.phone ?? sharing.has(adult))
    .sort((a, b) => a.at - b.at)
    .slice(0, CONTACT_NUMBERS.length)
    .forEach(({ columns }, index) => {
      for (const [field, { at }] of Object.entries(columns)) roles[at] = contactRole(index + 1, field as ContactField);
    });
  return roles;
}

export const canMakeChildren = (roles: Role[]) =>
  roles.includes('birthDate') &&
  (roles.includes('fullName') || (roles.includes('firstName') && roles.includes('lastName')));
