import { defineStrings } from '@rollbook/core/shared/strings';

export const shellStrings = defineStrings('shell', {
  classroom: { en: 'Classroom', el: 'Τάξη', cs: 'Výuka', hu: 'Csoportélet' },
  office: { en: 'Office', el: 'Γραφείο', cs: 'Kancelář', hu: 'Iroda' },
  more: { en: 'More', el: 'Άλλα', cs: 'Více', hu: 'Több' },
  menu: { en: 'Menu', el: 'Μενού', cs: 'Nabídka', hu: 'Menü' },
  newsfeed: { en: 'Newsfeed', el: 'Νέα', cs: 'Novinky', hu: 'Hírfolyam' },
  attendance: { en: 'Attendance', el: 'Παρουσίες', cs: 'Docházka', hu: 'Jelenlét' },
  classes: { en: 'Classes', el: 'Τάξεις', cs: 'Třídy', hu: 'Csoportok' },
  calendar: { en: 'Calendar', el: 'Ημερολόγιο', cs: 'Kalendář', hu: 'Naptár' },
  events: { en: 'Events', el: 'Εκδηλώσεις', cs: 'Akce', hu: 'Események' },
  chat: { en: 'Chat', el: 'Μηνύματα', cs: 'Zprávy', hu: 'Üzenetek' },
  staff: { en: 'Staff', el: 'Προσωπικό', cs: 'Zaměstnanci', hu: 'Munkatársak' },
  billing: { en: 'Invoices', el: 'Τιμολόγια', cs: 'Faktury', hu: 'Számlák' },
  reports: { en: 'Reports', el: 'Αναφορές', cs: 'Přehledy', hu: 'Kimutatások' },
  settings: { en: 'Settings', el: 'Ρυθμίσεις', cs: 'Nastavení', hu: 'Beállítások' },
  children: { en: 'Children', el: 'Παιδιά', cs: 'Děti', hu: 'Gyermekek' },
  timetable: { en: 'Timetable', el: 'Πρόγραμμα', cs: 'Rozvrh', hu: 'Órarend' },
  gradebook: { en: 'Gradebook', el: 'Βαθμολόγιο', cs: 'Hodnocení', hu: 'Értékelés' },
  gallery: { en: 'Gallery', el: 'Συλλογή', cs: 'Galerie', hu: 'Galéria' },
  crashed: {
    en: 'This screen could not open. Your marks are safe',
    el: 'Η οθόνη δεν άνοιξε. Οι καταχωρίσεις σας είναι ασφαλείς',
    cs: 'Obrazovku se nepodařilo otevřít. Vaše záznamy jsou v bezpečí',
    hu: 'A képernyő nem nyílt meg. A jelölései biztonságban vannak',
  },
});
