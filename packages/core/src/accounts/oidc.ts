import * as z from 'zod';
import { defineFaults } from '../shared/faults';

export const oidcFaults = defineFaults({
  providerDown: {
    status: 503,
    en: 'The sign-in service cannot be reached. Try again later',
    el: 'Η υπηρεσία σύνδεσης δεν αποκρίνεται. Δοκιμάστε ξανά αργότερα',
    cs: 'Přihlašovací služba není dostupná. Zkuste to později',
    hu: 'A bejelentkezési szolgáltatás nem érhető el. Próbálja újra később',
  },
  providerRefused: {
    status: 403,
    en: 'The sign-in service did not confirm who you are. If it happens again, tell whoever runs the server',
    el: 'Η υπηρεσία σύνδεσης δεν επιβεβαίωσε την ταυτότητά σας. Αν ξανασυμβεί, ενημερώστε όποιον συντηρεί τον διακομιστή',
    cs: 'Přihlašovací služba nepotvrdila vaši totožnost. Pokud se to bude opakovat, obraťte se na provozovatele serveru',
    hu: 'A bejelentkezési szolgáltatás nem igazolta az Ön személyét. Ha újra előfordul, szóljon a szerver üzemeltetőjének',
  },
  signInCancelled: {
    status: 403,
    en: 'Sign-in was cancelled or not allowed. Nothing has changed',
    el: 'Η σύνδεση ακυρώθηκε ή δεν επιτράπηκε. Δεν άλλαξε τίποτα',
    cs: 'Přihlášení bylo zrušeno nebo zamítnuto. Nic se nezměnilo',
    hu: 'A bejelentkezést megszakították vagy nem engedélyezték. Semmi sem változott',
  },
  signInExpired: {
    status: 403,
    en: 'This sign-in has expired or was begun somewhere else. Start again',
    el: 'Αυτή η σύνδεση έληξε ή ξεκίνησε αλλού. Ξεκινήστε από την αρχή',
    cs: 'Toto přihlášení vypršelo nebo začalo jinde. Začněte znovu',
    hu: 'Ez a bejelentkezés lejárt, vagy máshol kezdődött. Kezdje újra',
  },
  identityUnknown: {
    status: 403,
    en: 'This sign-in has no Rollbook account yet. Open your invitation link, or sign in with your password and connect it in Settings',
    el: 'Αυτή η σύνδεση δεν έχει ακόμη λογαριασμό Rollbook. Ανοίξτε τον σύνδεσμο πρόσκλησης ή μπείτε με τον κωδικό σας και προσθέστε τη στις Ρυθμίσεις',
    cs: 'K tomuto přihlášení zatím nepatří žádný účet v Rollbooku. Otevřete odkaz z pozvánky, nebo se přihlaste heslem a propojte je v Nastavení',
    hu: 'Ehhez a bejelentkezéshez még nem tartozik Rollbook-fiók. Nyissa meg a meghívóját, vagy lépjen be a jelszavával, és kapcsolja össze a Beállításokban',
  },
  identityEmailTaken: {
    status: 409,
    en: 'This email already has a Rollbook account. Sign in with its password, then connect this sign-in in Settings',
    el: 'Υπάρχει ήδη λογαριασμός Rollbook με αυτό το email. Μπείτε με τον κωδικό του και προσθέστε αυτή τη σύνδεση στις Ρυθμίσεις',
    cs: 'Tento e-mail už účet v Rollbooku má. Přihlaste se heslem a toto přihlášení pak propojte v Nastavení',
    hu: 'Ehhez az e-mail-címhez már tartozik Rollbook-fiók. Lépjen be a jelszavával, majd kapcsolja össze a Beállításokban',
  },
  identityWithoutEmail: {
    status: 422,
    en: 'The sign-in service gave no email address. Create your account with a password instead',
    el: 'Η υπηρεσία σύνδεσης δεν έδωσε διεύθυνση email. Δημιουργήστε τον λογαριασμό σας με κωδικό',
    cs: 'Přihlašovací služba nepředala e-mailovou adresu. Vytvořte si účet s heslem',
    hu: 'A bejelentkezési szolgáltatás nem adott át e-mail-címet. Hozza létre a fiókját jelszóval',
  },
  identityTaken: {
    status: 409,
    en: 'This sign-in is already connected to another Rollbook account',
    el: 'Αυτή η σύνδεση ανήκει ήδη σε άλλον λογαριασμό Rollbook',
    cs: 'Toto přihlášení už je propojené s jiným účtem v Rollbooku',
    hu: 'Ez a bejelentkezés már egy másik Rollbook-fiókhoz tartozik',
  },
});

/** Where the provider's answer is passed on to, in the fragment. */
export const RETURN_ADDRESS = { web: '/provider', phone: 'rollbook://provider' };

export const oidcStartSchema = z.object({ device: z.enum(['web', 'phone']) });

export const oidcAttemptSchema = z.object({ url: z.string(), attempt: z.string() });

/** Neither half is of use alone: the device that began keeps `attempt`, and the browser that signed in gets `answer`. */
export const oidcCredentialSchema = z.object({
  attempt: z.string().min(1).max(200),
  answer: z.string().min(1).max(16_000),
});
export type OidcCredential = z.output<typeof oidcCredentialSchema>;
