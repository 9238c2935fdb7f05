import { defineStrings } from '../shared/strings';

export const reportStrings = defineStrings('reports', {
  financial: { en: 'Financial', el: 'Οικονομικά', cs: 'Finance', hu: 'Pénzügyek' },
  activity: { en: 'Activity', el: 'Δραστηριότητα', cs: 'Aktivita', hu: 'Aktivitás' },
  allLocations: { en: 'All locations', el: 'Όλα τα παραρτήματα', cs: 'Všechny pobočky', hu: 'Minden telephely' },
  exportPdf: { en: 'Export PDF', el: 'Εξαγωγή PDF', cs: 'Exportovat PDF', hu: 'PDF exportálása' },
  nothingOn: {
    en: 'No activity to report. Switch on Attendance, Newsfeed or Events in Settings',
    el: 'Δεν υπάρχουν αναφορές. Ενεργοποιήστε τις Παρουσίες, τα Νέα ή τις Εκδηλώσεις στις Ρυθμίσεις',
    cs: 'Není co zobrazit. Zapněte v Nastavení Docházku, Novinky nebo Akce',
    hu: 'Nincs mit kimutatni. Kapcsolja be a Beállításokban a Jelenlét, a Hírfolyam vagy az Események modult',
  },

  invoices: { en: 'Invoices per month', el: 'Τιμολόγια ανά μήνα', cs: 'Faktury po měsících', hu: 'Számlák havonta' },
  month: { en: 'Month', el: 'Μήνας', cs: 'Měsíc', hu: 'Hónap' },
  issued: { en: 'Issued', el: 'Εκδόθηκαν', cs: 'Vystaveno', hu: 'Kiállítva' },
  paid: { en: 'Paid', el: 'Εξοφλήθηκαν', cs: 'Zaplaceno', hu: 'Kifizetve' },
  overdue: { en: 'Overdue', el: 'Ληξιπρόθεσμα', cs: 'Po splatnosti', hu: 'Lejárt' },
  invoicesNote: {
    en: 'Issued counts by issue date, paid by payment date, and overdue by due date while still unpaid. Drafts and void invoices are left out.',
    el: 'Τα εκδοθέντα μετρούν κατά ημερομηνία έκδοσης, τα εξοφλημένα κατά ημερομηνία πληρωμής και τα ληξιπρόθεσμα κατά ημερομηνία λήξης, όσο μένουν απλήρωτα. Τα πρόχειρα και τα ακυρωμένα δεν μετρούν.',
    cs: 'Vystavené se počítají podle data vystavení, zaplacené podle data platby a dosud neuhrazené po splatnosti podle data splatnosti. Koncepty a stornované faktury se nepočítají.',
    hu: 'A kiállított számlák a kiállítás, a kifizetettek a fizetés, a még kifizetetlen lejártak az esedékesség napja szerint számítanak. A piszkozatok és az érvénytelenített számlák nem számítanak.',
  },
  noInvoices: {
    en: 'No invoices in this period. Choose other dates',
    el: 'Κανένα τιμολόγιο σε αυτή την περίοδο. Επιλέξτε άλλες ημερομηνίες',
    cs: 'V tomto období nejsou žádné faktury. Zvolte jiné období',
    hu: 'Ebben az időszakban nincs számla. Válasszon másik időszakot',
  },

  attendance: {
    en: 'Attendance rate per class',
    el: 'Ποσοστό παρουσιών ανά τάξη',
    cs: 'Docházka podle tříd',
    hu: 'Jelenléti arány csoportonként',
  },
  class: { en: 'Class', el: 'Τάξη', cs: 'Třída', hu: 'Csoport' },
  archived: { en: 'archived', el: 'στο αρχείο', cs: 'v archivu', hu: 'archiválva' },
  present: { en: 'Present', el: 'Παρουσίες', cs: 'Přítomnost', hu: 'Jelenlét' },
  absent: { en: 'Absent', el: 'Απουσίες', cs: 'Absence', hu: 'Hiányzás' },
  inLessons: { en: 'In lessons', el: 'Στα μαθήματα', cs: 'V hodinách', hu: 'Órákon' },
  attendanceNote: {
    en: 'Rate = present ÷ (present + absent), in days. Approved holidays and unmarked days are left out.',
    el: 'Ποσοστό = παρουσίες ÷ (παρουσίες + απουσίες), σε ημέρες. Δεν μετρούν οι εγκεκριμένες διακοπές και οι ημέρες χωρίς καταχώριση.',
    cs: 'Účast = přítomnost ÷ (přítomnost + absence), ve dnech. Schválená dovolená a neoznačené dny se nepočítají.',
    hu: 'Arány = jelenlét ÷ (jelenlét + hiányzás), napokban. A jóváhagyott szabadság és a jelöletlen napok nem számítanak.',
  },
  noClasses: {
    en: 'No classes yet. Add one under Classes',
    el: 'Δεν υπάρχουν τάξεις ακόμη. Προσθέστε μία στις Τάξεις',
    cs: 'Zatím žádné třídy. Přidejte je v části Třídy',
    hu: 'Még nincs csoport. A Csoportok alatt vehet fel egyet',
  },

  postsPerWeek: {
    en: 'Posts per week',
    el: 'Αναρτήσεις ανά εβδομάδα',
    cs: 'Příspěvky po týdnech',
    hu: 'Bejegyzések hetente',
  },
  week: { en: 'Week', el: 'Εβδομάδα', cs: 'Týden', hu: 'Hét' },
  posts: { en: 'Posts', el: 'Αναρτήσεις', cs: 'Příspěvky', hu: 'Bejegyzések' },
  noPosts: {
    en: 'No posts in this period. Choose other dates',
    el: 'Καμία ανάρτηση σε αυτή την περίοδο. Επιλέξτε άλλες ημερομηνίες',
    cs: 'V tomto období nejsou žádné příspěvky. Zvolte jiné období',
    hu: 'Ebben az időszakban nincs bejegyzés. Válasszon másik időszakot',
  },

  rsvps: {
    en: 'Answers to invitations',
    el: 'Απαντήσεις σε προσκλήσεις',
    cs: 'Odpovědi na pozvánky',
    hu: 'Válaszok a meghívókra',
  },
  rsvpRate: { en: 'RSVP rate', el: 'Ποσοστό απαντήσεων', cs: 'Míra odpovědí', hu: 'Válaszarány' },
  rsvpsNote: {
    en: 'The share of invited parents who answered yes or no, for events that start in this period.',
    el: 'Το ποσοστό των προσκεκλημένων γονέων που απάντησαν ναι ή όχι, για εκδηλώσεις που ξεκινούν σε αυτή την περίοδο.',
    cs: 'Podíl pozvaných rodičů, kteří odpověděli ano nebo ne, u akcí začínajících v tomto období.',
    hu: 'Az igennel vagy nemmel válaszoló meghívott szülők aránya az időszakban kezdődő eseményeknél.',
  },
  noInvitations: {
    en: 'No events with invited parents in this period. Choose other dates',
    el: 'Καμία εκδήλωση με προσκεκλημένους γονείς σε αυτή την περίοδο. Επιλέξτε άλλες ημερομηνίες',
    cs: 'V tomto období nejsou žádné akce s pozvanými rodiči. Zvolte jiné období',
    hu: 'Ebben az időszakban nincs esemény meghívott szülőkkel. Válasszon másik időszakot',
  },
});
