import * as z from 'zod';
import { classSchema } from '../classes/schema';
import { institutionSchema, locationSchema } from '../institution/schema';
import { defineFaults } from '../shared/faults';
import { email, id, instant, language, line } from '../shared/fields';
import { role } from '../staff/schema';

export const accountFaults = defineFaults({
  wrongCredentials: {
    status: 401,
    en: 'The email or password is wrong',
    el: 'Το email ή ο κωδικός είναι λάθος',
    cs: 'Nesprávný e-mail nebo heslo',
    hu: 'Hibás e-mail-cím vagy jelszó',
  },
  signUpClosed: {
    status: 403,
    en: 'You need an invitation to create an account here',
    el: 'Χρειάζεστε πρόσκληση για να δημιουργήσετε λογαριασμό',
    cs: 'K vytvoření účtu potřebujete pozvánku',
    hu: 'Fiók létrehozásához meghívó szükséges',
  },
  emailTaken: {
    status: 409,
    en: 'This email already has an account. Sign in instead',
    el: 'Υπάρχει ήδη λογαριασμός με αυτό το email. Συνδεθείτε',
    cs: 'Tento e-mail už účet má. Přihlaste se',
    hu: 'Ehhez az e-mail-címhez már tartozik fiók. Jelentkezzen be',
  },
  shortPassword: {
    status: 422,
    en: 'Use at least 8 characters',
    el: 'Χρησιμοποιήστε τουλάχιστον 8 χαρακτήρες',
    cs: 'Použijte alespoň 8 znaků',
    hu: 'Legalább 8 karaktert használjon',
  },
  linkDead: {
    status: 403,
    en: 'This link has expired or was already used. Ask for a new one',
    el: 'Ο σύνδεσμος έληξε ή έχει ήδη χρησιμοποιηθεί. Ζητήστε νέο',
    cs: 'Odkaz vypršel nebo už byl použit. Požádejte o nový',
    hu: 'A hivatkozás lejárt, vagy már felhasználták. Kérjen újat',
  },
});

/** With this header the refresh token travels only in an HttpOnly cookie, out of reach of the page's scripts. */
export const COOKIE_SESSION_HEADER = 'x-session-cookie';

export const secret = z.string().min(1).max(200);
export const newPassword = z.string().min(8, 'shortPassword').max(200);

export const signUpSchema = z.object({
  name: line(),
  email,
  password: newPassword,
  inviteToken: secret.optional(),
  language: language.default('en'),
});

export const passwordSignInSchema = z.object({ provider: z.literal('password'), email, password: secret });

export const tokensSchema = z.object({ userId: id, accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.output<typeof tokensSchema>;

/** What a member works in. The app keeps a copy so that it opens offline. */
export const workspaceSchema = z.object({
  memberId: id,
  role,
  institution: institutionSchema,
  locations: z.array(locationSchema),
  classes: z.array(classSchema),
});
export type Workspace = z.output<typeof workspaceSchema>;

export const profileSchema = z.object({
  user: z.object({ id, name: z.string(), email: z.string() }),
  workspace: workspaceSchema.nullable(),
  serverTime: instant,
});
export type Profile = z.output<typeof profileSchema>;
