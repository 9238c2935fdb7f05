import { searchable } from '../shared/text';

/** The words of column headers in English, Czech, Hungarian and Greek, by what they mean. */
const WORDS = {
  child: `child childs children student students pupil pupils kid learner
    dítě dítěte děti žák žáka žáci žákyně studenta
    gyermek gyermeke gyerek tanuló diák óvodás kisgyermek
    παιδί παιδιού μαθητής μαθητή μαθητού μαθήτρια μαθήτριας τρια τριας νήπιο νηπίου βρέφους`,
  mother: `mother mothers mom moms mum mums matka matky matku maminka maminky anya anyja édesanya édesanyja anyuka
    μητέρα μητέρας μητρός μαμά μαμάς μητρώνυμο`,
  father: `father fathers dad dads otec otce tatínek tatínka apa apja édesapa édesapja apuka
    πατέρας πατέρα πατρός μπαμπάς μπαμπά πατρώνυμο`,
  parent: `parent parents guardian guardians carer carers caregiver pg
    rodič rodiče rodičů zástupce zástupci zástupců zást zz opatrovník
    szülő szülője szülők szülői gondviselő gondviselője gondviselők gondv képviselő képviselője gyám hozzátartozó
    γονέας γονέα γονέων γονείς γονιός γονιού κηδεμόνας κηδεμόνα κηδεμόνων κηδεμόνες κηδ`,
  contact: `contact contacts kontakt kontaktu kontakty kontaktní spojení kapcsolattartó elérhetőség elérhetősége
    elérhetőségei επαφή επαφής επικοινωνία επικοινωνίας επικ`,
  emergency: 'emergency nouzový nouzového vészhelyzeti sürgősségi ανάγκης έκτακτης',
  given: `first firstname fname given forename forenames christian křestní keresztnév keresztneve utónév utóneve
    utónevek μικρό`,
  family: `last lastname lname surname family příjmení vezetéknév vezetékneve családnév családneve családi
    επώνυμο επίθετο`,
  name: 'name names jméno jména název név neve όνομα ονομασία',
  full: 'full fullname celé teljes ονοματεπώνυμο ονομ νυμο μο πλήρες',
  birth: `birth birthday birthdate bday born dob narození narozen narozena narozený nar narozeniny
    születési születés születése született születésnap szül γέννησης γέννηση γεννήσεως γενν γεν γενέθλια`,
  date: 'date day datum dat den dne dátuma idő ideje időpontja ημερομηνία ημερ ημ νία ημνία',
  class: 'class classroom homeroom třída třídy třídu osztály osztálya csoport csoportja τμήμα τμήματος',
  group: 'group room form section cohort skupina oddělení τάξη τάξης ομάδα',
  site: `site location branch campus centre center building nursery daycare setting pobočka pracoviště budova školka
    telephely tagóvoda tagintézmény épület helyszín παράρτημα τοποθεσία κτίριο σταθμός`,
  booked: `booked days weekdays schedule dny docházka docházky foglalt napok ημέρες μέρες προσέλευσης`,
  care: 'carenote',
  email: 'email emails mail emailová emailu mailová emailje ímél ηλεκτρονικό ηλεκτρονική ηλεκτρονικού μέιλ',
  phone: `phone phones telephone tel ph telefon telefonu telefony telefonní telefonja
    τηλέφωνο τηλέφωνα τηλεφώνου τηλ`,
  mobile: 'mobile cell cellular mob mobil mobilu mobilní mobilja κινητό κινητού κιν',
  landline: 'home work landline business pevná linka domů práce vezetékes otthoni munkahelyi σταθερό οικίας εργασίας',
  number: 'number numbers no num nr číslo č szám száma αριθμός αρ',
  address: 'address addresses adresa cím címe διεύθυνση',
  one: '1 primary main první prvního hlavní első elsődleges πρώτος πρώτου',
  two: '2 ii second secondary other additional druhý druhého další második másodlagos másik δεύτερος δεύτερου',
  three: '3 iii third třetí harmadik τρίτος τρίτου',
  four: '4 iv fourth čtvrtý negyedik',
  filler: `s of the and or legal official current person required optional st nd rd th d m y dd mm yy yyyy
    a na do ho zákonný zákonného zákonní zákonných osoba osoby kmenová rrrr
    az és törvényes óvodai bölcsődei viselt éééé hh nn
    του της και ος ου ο ταχυδρομείο ταχυδρομείου ηη μμ εεεε`,
};

export type Meaning = keyof typeof WORDS;

const MEANINGS = new Map(
  (Object.keys(WORDS) as Meaning[]).flatMap((meaning) =>
    searchable(WORDS[meaning])
      .split(' ')
      .map((word) => [word, meaning] as const),
  ),
);

/** Spellings whose words mean something else apart. */
const PHRASES: [RegExp, string][] = [
  [/\be mail/g, 'email'],
  [/\bd o b\b/, 'dob'],
  [/\bzak (?=zast)/, ''],
  [/\bhome ?(room|group)\b/, 'homeroom'],
  [/\bfirst (?=parent|guardian|contact|carer)/, '1 '],
  [/\bfamily (?=email|phone|contact)/, 'parent '],
  [/\b(parent|guardian|contact) a\b|(?:^| )α (κηδεμον\S+|γονε\S+)|(κηδεμον\S+|γονε\S+) α$/, ' $1$2$3 1'],
  [/\b(parent|guardian|contact) b\b|(?:^| )β (κηδεμον\S+|γονε\S+)|(κηδεμον\S+|γονε\S+) β$/, ' $1$2$3 2'],
  [/(first|given|christian|krestni|last|family|csaladi) ?(names?|jmeno|neve?)\b/g, '$1'],
  [/\bname (first|last)$/, '$1'],
  [/care notes?|poznamka k peci|gondozasi megjegyzes|σημειωση φροντιδασ/, 'carenote'],
  [/μικρο ονομα/, 'μικρο'],
];

const SHORTEST_PART = 3;
const LONGEST_HEADER = 80;

/** A word, or a compound such as `parentemail` or `telefonszáma`. */
function meaningsOfWord(word: string): Meaning[] | null {
  const whole = MEANINGS.get(word);
  if (whole) return [whole];
  for (let end = word.length - SHORTEST_PART; end >= SHORTEST_PART; end--) {
    const head = MEANINGS.get(word.slice(0, end));
    const tail = head && meaningsOfWord(word.slice(end).replace(/^of/, ''));
    if (head && tail) return [head, ...tail];
  }
  return null;
}

/** Null if any word is unknown: `Doctor's phone` and `Place of birth` must not pass for what they resemble. */
export function meaningsOf(header: string): Set<Meaning> | null {
  if (header.length > LONGEST_HEADER) return null;
  const words = searchable(header.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/\p{L}+|\d+/gu) ?? [];
  const plain = PHRASES.reduce((text, [phrase, wording]) => text.replace(phrase, wording), words.join(' '));
  const meanings = new Set<Meaning>();
  for (const word of plain.split(' ').filter(Boolean)) {
    const found = meaningsOfWord(word);
    if (!found) return null;
    for (const meaning of found) meanings.add(meaning);
  }
  return meanings;
}
