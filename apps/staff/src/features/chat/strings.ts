import { defineStrings } from '@rollbook/core/shared/strings';

export const chatStrings = defineStrings('chat', {
  newMessage: { en: 'New message', el: 'Νέο μήνυμα', cs: 'Nová zpráva', hu: 'Új üzenet' },
  empty: {
    en: 'No conversations yet — write to a family',
    el: 'Δεν υπάρχουν ακόμη συνομιλίες — γράψτε σε μια οικογένεια',
    cs: 'Zatím žádné konverzace — napište některé rodině',
    hu: 'Még nincs beszélgetés — írjon egy családnak',
  },
  child: { en: 'Child', el: 'Παιδί', cs: 'Dítě', hu: 'Gyermek' },
  noChildren: {
    en: 'There are no children in your classes at this location',
    el: 'Δεν υπάρχουν παιδιά στις τάξεις σας σε αυτό το παράρτημα',
    cs: 'Ve vašich třídách v této pobočce nejsou žádné děti',
    hu: 'Ezen a telephelyen nincs gyermek a csoportjaiban',
  },
  unread: { en: 'Unread', el: 'Μη αναγνωσμένο', cs: 'Nepřečteno', hu: 'Olvasatlan' },
  you: { en: 'You', el: 'Εσείς', cs: 'Vy', hu: 'Ön' },
  nobody: {
    en: 'This child has no contacts, so only staff can read this',
    el: 'Το παιδί δεν έχει επαφές, οπότε το διαβάζει μόνο το προσωπικό',
    cs: 'Dítě nemá žádné kontakty, zprávy proto uvidí jen personál',
    hu: 'A gyermeknek nincs kapcsolattartója, ezért ezt csak a munkatársak olvashatják',
  },
  notSent: {
    en: 'Not sent. Try again',
    el: 'Δεν στάλθηκε. Δοκιμάστε ξανά',
    cs: 'Neodesláno. Zkuste to znovu',
    hu: 'Nem ment el. Próbálja újra',
  },
  attach: {
    en: 'Attach a photo or file',
    el: 'Επισύναψη φωτογραφίας ή αρχείου',
    cs: 'Přiložit fotku nebo soubor',
    hu: 'Fénykép vagy fájl csatolása',
  },
  file: { en: 'File', el: 'Αρχείο', cs: 'Soubor', hu: 'Fájl' },

  emergency: { en: 'Emergency', el: 'Έκτακτη ανάγκη', cs: 'Nouzová zpráva', hu: 'Vészhelyzet' },
  explanation: {
    en: "Opens an urgent thread with all of the child's parents, and sends them your words by SMS.",
    el: 'Ανοίγει επείγουσα συνομιλία με όλους τους γονείς του παιδιού και τους στέλνει το κείμενό σας με SMS.',
    cs: 'Založí naléhavou konverzaci se všemi rodiči dítěte a pošle jim váš text jako SMS.',
    hu: 'Sürgős beszélgetést indít a gyermek minden szülőjével, és SMS-ben is elküldi nekik a szöveget.',
  },
  whatHappened: { en: 'What happened?', el: 'Τι συνέβη;', cs: 'Co se stalo?', hu: 'Mi történt?' },
  sendEmergency: {
    en: 'Alert the parents',
    el: 'Ειδοποίηση των γονέων',
    cs: 'Upozornit rodiče',
    hu: 'Szülők riasztása',
  },
  orCall: { en: 'Or call', el: 'Ή καλέστε', cs: 'Nebo zavolejte', hu: 'Vagy telefonáljon' },
  sent: {
    en: 'The gateway took the SMS',
    el: 'Η πύλη παρέλαβε το SMS',
    cs: 'Brána SMS převzala',
    hu: 'Az átjáró átvette az SMS-t',
  },
  queued: {
    en: 'SMS not sent yet: the gateway has not taken it. Still trying',
    el: 'Το SMS δεν στάλθηκε ακόμη: η πύλη δεν το παρέλαβε. Η προσπάθεια συνεχίζεται',
    cs: 'SMS zatím neodešla: brána ji nepřevzala. Zkoušíme to dál',
    hu: 'Az SMS még nem ment el: az átjáró nem vette át. Tovább próbáljuk',
  },
  failed: {
    en: 'SMS not sent: the gateway did not take it',
    el: 'Το SMS δεν στάλθηκε: η πύλη δεν το παρέλαβε',
    cs: 'SMS neodešla: brána ji nepřevzala',
    hu: 'Az SMS nem ment el: az átjáró nem vette át',
  },
  noGateway: { en: 'SMS not sent', el: 'Το SMS δεν στάλθηκε', cs: 'SMS neodešla', hu: 'Az SMS nem ment el' },
  overLimit: {
    en: 'SMS not sent: the limit is five a day',
    el: 'Το SMS δεν στάλθηκε: το όριο είναι πέντε την ημέρα',
    cs: 'SMS neodešla: limit je pět za den',
    hu: 'Az SMS nem ment el: naponta legfeljebb öt küldhető',
  },
  noPhone: {
    en: 'SMS not sent: no phone number',
    el: 'Το SMS δεν στάλθηκε: δεν υπάρχει τηλέφωνο',
    cs: 'SMS neodešla: chybí telefonní číslo',
    hu: 'Az SMS nem ment el: nincs telefonszám',
  },
});
