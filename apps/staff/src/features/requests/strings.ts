import { defineStrings } from '@rollbook/core/shared/strings';

export const requestStrings = defineStrings('requests', {
  title: { en: 'Absence requests', el: 'Αιτήματα απουσίας', cs: 'Omluvenky', hu: 'Hiányzási kérelmek' },
  request: { en: 'Absence request', el: 'Αίτημα απουσίας', cs: 'Omluvenka', hu: 'Hiányzási kérelem' },
  approve: { en: 'Approve', el: 'Έγκριση', cs: 'Schválit', hu: 'Jóváhagyás' },
  reject: { en: 'Reject', el: 'Απόρριψη', cs: 'Zamítnout', hu: 'Elutasítás' },
  approveInstead: { en: 'Approve instead', el: 'Αλλαγή σε έγκριση', cs: 'Přece jen schválit', hu: 'Mégis jóváhagyom' },
  rejectInstead: { en: 'Reject instead', el: 'Αλλαγή σε απόρριψη', cs: 'Přece jen zamítnout', hu: 'Mégis elutasítom' },
  rejectTitle: {
    en: 'Reject this request?',
    el: 'Απόρριψη του αιτήματος;',
    cs: 'Zamítnout omluvenku?',
    hu: 'Elutasítja a kérelmet?',
  },
  rejectionReason: {
    en: 'Reason for the parent',
    el: 'Αιτιολογία για τον γονέα',
    cs: 'Důvod pro rodiče',
    hu: 'Indoklás a szülőnek',
  },
  askedBy: { en: 'Asked by {{name}}', el: 'Αίτημα από: {{name}}', cs: 'Žádá {{name}}', hu: 'Kérte: {{name}}' },
  decidedBy: {
    en: 'Decided by {{name}}',
    el: 'Απόφαση: {{name}}',
    cs: 'Rozhodnutí: {{name}}',
    hu: 'Döntött: {{name}}',
  },
  showMore: {
    en: { one: 'Show {{count}} more request', other: 'Show {{count}} more requests' },
    el: { one: 'Ακόμη {{count}} αίτημα', other: 'Ακόμη {{count}} αιτήματα' },
    cs: {
      one: 'Zobrazit {{count}} další omluvenku',
      few: 'Zobrazit {{count}} další omluvenky',
      other: 'Zobrazit {{count}} dalších omluvenek',
    },
    hu: 'Még {{count}} kérelem',
  },
  showFewer: {
    en: 'Show fewer requests',
    el: 'Λιγότερα αιτήματα',
    cs: 'Zobrazit méně omluvenek',
    hu: 'Kevesebb kérelem',
  },
  waiting: { en: 'Waiting for a decision', el: 'Αναμένουν απόφαση', cs: 'Čekají na rozhodnutí', hu: 'Döntésre vár' },
  recent: { en: 'Recently decided', el: 'Πρόσφατες αποφάσεις', cs: 'Nedávno vyřízené', hu: 'Nemrég elbírált' },
  noneWaiting: {
    en: 'No request is waiting. Parents send them from their private page.',
    el: 'Δεν αναμένει κανένα αίτημα. Οι γονείς τα στέλνουν από την προσωπική τους σελίδα.',
    cs: 'Žádná omluvenka nečeká. Rodiče je posílají ze své soukromé stránky.',
    hu: 'Nincs várakozó kérelem. A szülők a személyes oldalukról küldhetnek.',
  },
  phoned: {
    en: 'Record a phoned request',
    el: 'Τηλεφωνικό αίτημα',
    cs: 'Zapsat omluvenku z telefonu',
    hu: 'Telefonos kérelem rögzítése',
  },
  child: { en: 'Child', el: 'Παιδί', cs: 'Dítě', hu: 'Gyermek' },
  whoAsked: { en: 'Who asked', el: 'Ποιος το ζήτησε', cs: 'Kdo žádá', hu: 'Ki kérte' },
  approveNow: { en: 'Approve now', el: 'Έγκριση τώρα', cs: 'Rovnou schválit', hu: 'Jóváhagyás most' },
  recorded: { en: 'Request recorded', el: 'Το αίτημα καταχωρίστηκε', cs: 'Omluvenka zapsána', hu: 'Kérelem rögzítve' },
});
