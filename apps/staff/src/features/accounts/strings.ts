import { defineStrings } from '@rollbook/core/shared/strings';

export const accountStrings = defineStrings('accounts', {
  signIn: { en: 'Sign in', el: 'Σύνδεση', cs: 'Přihlásit se', hu: 'Bejelentkezés' },
  signInWithEmail: {
    en: 'Sign in with email',
    el: 'Σύνδεση με email',
    cs: 'Přihlásit se e-mailem',
    hu: 'Bejelentkezés e-maillel',
  },
  signOut: { en: 'Sign out', el: 'Αποσύνδεση', cs: 'Odhlásit se', hu: 'Kijelentkezés' },
  password: { en: 'Password', el: 'Κωδικός', cs: 'Heslo', hu: 'Jelszó' },
});
