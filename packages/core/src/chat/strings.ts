import { defineStrings } from '../shared/strings';

/** What the app, the parent's page and the SMS all say. */
export const chatWords = defineStrings('chatWords', {
  urgent: { en: 'Urgent', el: 'Επείγον', cs: 'Naléhavé', hu: 'Sürgős' },
  message: { en: 'Message', el: 'Μήνυμα', cs: 'Zpráva', hu: 'Üzenet' },
  send: { en: 'Send', el: 'Αποστολή', cs: 'Odeslat', hu: 'Küldés' },
  older: { en: 'Earlier messages', el: 'Παλαιότερα μηνύματα', cs: 'Starší zprávy', hu: 'Korábbi üzenetek' },
  noMessages: {
    en: 'No messages yet — write the first',
    el: 'Δεν υπάρχουν ακόμη μηνύματα — γράψτε το πρώτο',
    cs: 'Zatím žádné zprávy — napište první',
    hu: 'Még nincs üzenet — írja meg az elsőt',
  },
});
