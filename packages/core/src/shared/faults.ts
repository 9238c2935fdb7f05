import { defineStrings, i18n, type Language, type Phrase, type Values } from './strings';

const NAMESPACE = 'faults';

/** The body of every error answer. `fields` maps a field's path to a code; `values` fills the code's text. */
export interface FaultBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
  values?: Values;
}

export interface FaultDetails {
  /** Shows the fault beside this form field. */
  field?: string;
  fields?: Record<string, string>;
  values?: Values;
  /** More members for the answer's body, such as the request that a new one overlaps. */
  extra?: Record<string, unknown>;
}

/** A refusal that the caller can understand and act on. */
export class Fault extends Error {
  readonly fields?: Record<string, string>;

  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: FaultDetails = {},
  ) {
    const named = Object.entries(details.fields ?? {}).map(([path, cause]) => `${path}: ${faultText(cause, 'en')}`);
    super(named.length > 0 ? named.join('; ') : faultText(code, 'en', details.values));
    this.fields = details.field ? { [details.field]: code } : details.fields;
  }

  get values() {
    return this.details.values;
  }

  body(): FaultBody {
    const { extra, values } = this.details;
    return { ...extra, code: this.code, message: this.message, fields: this.fields, values };
  }
}

/** The text for a fault code. A code from a newer server reads as a general refusal. */
export function faultText(code: string, language: Language, values?: Values): string {
  return i18n.t([code, 'refused'], { lng: language, ns: NAMESPACE, replace: values, count: values?.count as number });
}

/** Declares fault codes with their HTTP status and their text, so that no code can lack a translation. */
export function defineFaults<Code extends string>(entries: Record<Code, Phrase & { status: number }>) {
  defineStrings(NAMESPACE, entries);
  const makers = (Object.keys(entries) as Code[]).map((code) => [
    code,
    (details?: FaultDetails) => new Fault(entries[code].status, code, details),
  ]);
  return Object.fromEntries(makers) as Record<Code, (details?: FaultDetails) => Fault>;
}

export const faults = defineFaults({
  refused: {
    status: 422,
    en: 'The server refused this',
    el: 'Ο διακομιστής το απέρριψε',
    cs: 'Server to odmítl',
    hu: 'A szerver elutasította',
  },
  unauthorized: {
    status: 401,
    en: 'Please sign in again',
    el: 'Συνδεθείτε ξανά',
    cs: 'Přihlaste se znovu',
    hu: 'Jelentkezzen be újra',
  },
  forbidden: { status: 403, en: 'Not allowed', el: 'Δεν επιτρέπεται', cs: 'Není povoleno', hu: 'Nem engedélyezett' },
  moduleOff: {
    status: 403,
    en: 'This module is switched off',
    el: 'Αυτή η ενότητα είναι ανενεργή',
    cs: 'Tento modul je vypnutý',
    hu: 'Ez a modul ki van kapcsolva',
  },
  httpsRequired: {
    status: 403,
    en: 'Use the https address of this server',
    el: 'Χρησιμοποιήστε τη διεύθυνση https του διακομιστή',
    cs: 'Použijte adresu serveru začínající https',
    hu: 'A szerver https-címét használja',
  },
  diskFull: {
    status: 507,
    en: "The server's storage is full. Tell whoever looks after it",
    el: 'Ο χώρος του διακομιστή γέμισε. Ενημερώστε τον διαχειριστή',
    cs: 'Úložiště serveru je plné. Dejte vědět správci',
    hu: 'A szerver tárhelye megtelt. Szóljon az üzemeltetőnek',
  },
  notFound: {
    status: 404,
    en: 'This no longer exists',
    el: 'Αυτό δεν υπάρχει πια',
    cs: 'Tato položka už neexistuje',
    hu: 'Ez már nem létezik',
  },
  tooLarge: {
    status: 413,
    en: 'This is too large',
    el: 'Το μέγεθος είναι πολύ μεγάλο',
    cs: 'Obsah je příliš velký',
    hu: 'Túl nagy a mérete',
  },
  malformed: {
    status: 422,
    en: 'The request could not be read',
    el: 'Το αίτημα δεν μπόρεσε να διαβαστεί',
    cs: 'Požadavek nelze přečíst',
    hu: 'A kérés nem olvasható',
  },
  wrongContentType: {
    status: 422,
    en: 'Send the body as application/json, or a file as multipart/form-data',
    el: 'Στείλτε το σώμα ως application/json, ή ένα αρχείο ως multipart/form-data',
    cs: 'Pošlete tělo jako application/json, soubor jako multipart/form-data',
    hu: 'A törzset application/json, a fájlt multipart/form-data formában küldje',
  },
  invalid: {
    status: 422,
    en: 'Check the marked fields',
    el: 'Ελέγξτε τα σημειωμένα πεδία',
    cs: 'Zkontrolujte označená pole',
    hu: 'Ellenőrizze a megjelölt mezőket',
  },
  tooManyRequests: {
    status: 429,
    en: 'Too many attempts. Try again later',
    el: 'Πάρα πολλές προσπάθειες. Δοκιμάστε αργότερα',
    cs: 'Příliš mnoho pokusů. Zkuste to později',
    hu: 'Túl sok próbálkozás. Próbálja újra később',
  },
  serverError: {
    status: 500,
    en: 'The server had a problem. Try again',
    el: 'Παρουσιάστηκε πρόβλημα στον διακομιστή. Δοκιμάστε ξανά',
    cs: 'Na serveru nastal problém. Zkuste to znovu',
    hu: 'Hiba történt a szerveren. Próbálja újra',
  },
  offline: { status: 0, en: "You're offline", el: 'Είστε εκτός σύνδεσης', cs: 'Jste offline', hu: 'Nincs kapcsolat' },
  timeout: {
    status: 0,
    en: "You're offline, or the server is slow to answer",
    el: 'Είστε εκτός σύνδεσης ή ο διακομιστής αργεί να απαντήσει',
    cs: 'Jste offline, nebo server odpovídá pomalu',
    hu: 'Nincs kapcsolat, vagy a szerver lassan válaszol',
  },
  unexpected: {
    status: 0,
    en: 'Something went wrong. Try again',
    el: 'Κάτι πήγε στραβά. Δοκιμάστε ξανά',
    cs: 'Něco se pokazilo. Zkuste to znovu',
    hu: 'Hiba történt. Próbálja újra',
  },

  required: {
    status: 422,
    en: 'Fill this in',
    el: 'Συμπληρώστε το πεδίο',
    cs: 'Vyplňte toto pole',
    hu: 'Töltse ki ezt a mezőt',
  },
  badValue: {
    status: 422,
    en: 'This value is not accepted',
    el: 'Η τιμή δεν είναι αποδεκτή',
    cs: 'Tuto hodnotu nelze použít',
    hu: 'Ez az érték nem fogadható el',
  },
  tooLong: {
    status: 422,
    en: 'This is too long',
    el: 'Το κείμενο είναι πολύ μεγάλο',
    cs: 'Text je příliš dlouhý',
    hu: 'Túl hosszú a szöveg',
  },
  tooMany: {
    status: 422,
    en: 'There are too many',
    el: 'Είναι πάρα πολλά',
    cs: 'Položek je příliš mnoho',
    hu: 'Túl sok az elem',
  },
  chooseOne: {
    status: 422,
    en: 'Choose at least one',
    el: 'Επιλέξτε τουλάχιστον ένα',
    cs: 'Vyberte alespoň jednu možnost',
    hu: 'Válasszon legalább egyet',
  },
  badEmail: {
    status: 422,
    en: 'Enter an address like name@example.com',
    el: 'Γράψτε μια διεύθυνση όπως name@example.com',
    cs: 'Zadejte adresu ve tvaru jmeno@example.com',
    hu: 'Ilyen formájú címet adjon meg: nev@example.com',
  },
  badDate: {
    status: 422,
    en: 'Enter a real date, with its year',
    el: 'Γράψτε μια υπαρκτή ημερομηνία, με το έτος',
    cs: 'Zadejte platné datum včetně roku',
    hu: 'Létező dátumot adjon meg, évszámmal',
  },
  badTime: {
    status: 422,
    en: 'Enter a time like 9:30',
    el: 'Γράψτε μια ώρα όπως 9:30',
    cs: 'Zadejte čas ve tvaru 9:30',
    hu: 'Ilyen formájú időt adjon meg: 9:30',
  },
  endBeforeStart: {
    status: 422,
    en: 'The end is before the start',
    el: 'Η λήξη είναι πριν από την έναρξη',
    cs: 'Konec je před začátkem',
    hu: 'A vége korábbi, mint a kezdete',
  },
  rangeTooLong: {
    status: 422,
    en: 'This period is too long',
    el: 'Η περίοδος είναι πολύ μεγάλη',
    cs: 'Období je příliš dlouhé',
    hu: 'Túl hosszú az időszak',
  },
});
