import { meaningsOf, type Meaning } from './vocabulary';

/** What one header says by itself. */
export interface Label {
  /** Null where the header does not say whose it is. */
  who: 'child' | 'mother' | 'father' | 'emergency' | 'parent' | null;
  /** As in `Parent 2`. */
  number: number | null;
  /** `person` is a header such as `Mother`, which names no detail. */
  field:
    | 'person'
    | 'name'
    | 'fullName'
    | 'firstName'
    | 'lastName'
    | 'birthDate'
    | 'className'
    | 'site'
    | 'bookedDays'
    | 'careNote'
    | 'email'
    | 'phone';
  /** Among columns of one kind the lowest is preferred: a mobile to a landline, a class to a room. */
  rank: number;
}

type Has = (...meanings: Meaning[]) => boolean;

function fieldOf(has: Has, who: Label['who']): Label['field'] | null {
  const isAdult = who !== null && who !== 'child';
  const isName = has('name', 'given', 'family', 'full');
  // `Nursery phone` and `Business name` are about the daycare, and no contact of the child's.
  if (has('site'))
    return isAdult || has('email', 'phone', 'mobile', 'landline', 'address', 'number', 'class', 'group')
      ? null
      : 'site';
  if (has('care')) return 'careNote';
  if (has('booked')) return isAdult || has('number') ? null : 'bookedDays';
  if (has('email')) return 'email';
  if (has('phone', 'mobile') || (has('contact') && has('number'))) return 'phone';
  if (has('address', 'number')) return null;
  if (has('landline')) return !isName && (isAdult || !has('class', 'group')) ? 'phone' : null;
  if (has('birth')) return isAdult || isName ? null : 'birthDate';
  if (has('date')) return null;
  if (has('class', 'group')) return isAdult ? null : 'className';
  if (has('full') || (has('family') && has('given', 'name'))) return 'fullName';
  if (has('family')) return 'lastName';
  if (has('given')) return 'firstName';
  if (has('name')) return 'name';
  return who && 'person';
}

function whoOf(has: Has): Label['who'] {
  if (has('mother') !== has('father')) return has('mother') ? 'mother' : 'father';
  if (has('emergency')) return 'emergency';
  if (has('parent', 'mother')) return 'parent';
  if (has('child')) return 'child';
  return has('contact') ? 'parent' : null;
}

export function readLabel(header: string): Label | null {
  // A remark in brackets may be anything beside a name or a date, but `Phone (doctor)` is not a parent's.
  const whole = meaningsOf(header);
  const meanings = whole ?? meaningsOf(header.replace(/\([^()]*\)|\[[^[\]]*\]/g, ''));
  if (!meanings) return null;
  const has: Has = (...some) => some.some((meaning) => meanings.has(meaning));
  const who = whoOf(has);
  const field = fieldOf(has, who);
  if (!field || (!whole && !who && (field === 'phone' || field === 'email'))) return null;
  const number = (['one', 'two', 'three', 'four'] as const).findIndex((each) => has(each)) + 1 || null;
  const rank = has('mobile', 'class') ? 0 : has('landline') ? 2 : 1;
  return { who, number, field, rank: rank + (whole ? 0 : 3) };
}

export const isAdult = (label: Label | null) => Boolean(label?.who) && label?.who !== 'child';
