import { defineStrings } from '@rollbook/core/shared/strings';

export const todayStrings = defineStrings('today', {
  requests: {
    en: { one: '{{count}} absence request', other: '{{count}} absence requests' },
    el: { one: '{{count}} αίτημα απουσίας', other: '{{count}} αιτήματα απουσίας' },
    cs: { one: '{{count}} omluvenka', few: '{{count}} omluvenky', other: '{{count}} omluvenek' },
    hu: '{{count}} hiányzási kérelem',
  },
  waiting: {
    en: 'Waiting for your decision',
    el: 'Αναμένεται η απόφασή σας',
    cs: 'Čeká se na vaše rozhodnutí',
    hu: 'Az Ön döntésére vár',
  },
  allRequests: { en: 'Requests', el: 'Αιτήματα', cs: 'Omluvenky', hu: 'Kérelmek' },
  whoIsHere: { en: 'Who is here', el: 'Ποιοι είναι εδώ', cs: 'Kdo je tady', hu: 'Ki van itt' },
  'tile.present': { en: 'Present', el: 'Παρόντα', cs: 'Přítomno', hu: 'Jelen' },
  'tile.absent': { en: 'Absent', el: 'Απόντα', cs: 'Chybí', hu: 'Hiányzik' },
  nobody: { en: 'Nobody', el: 'Κανείς', cs: 'Nikdo', hu: 'Senki' },
  closedToday: { en: 'Closed today', el: 'Σήμερα είναι κλειστά', cs: 'Dnes je zavřeno', hu: 'Ma zárva' },
  registers: { en: 'Registers', el: 'Παρουσιολόγια', cs: 'Docházka tříd', hu: 'Jelenléti ívek' },
  present: {
    en: '{{count}} present',
    el: { one: '{{count}} παρόν', other: '{{count}} παρόντα' },
    cs: 'přítomno {{count}}',
    hu: '{{count}} jelen',
  },
  absent: {
    en: '{{count}} absent',
    el: { one: '{{count}} απόν', other: '{{count}} απόντα' },
    cs: 'chybí {{count}}',
    hu: '{{count}} hiányzik',
  },
  complete: { en: 'Complete', el: 'Πλήρες', cs: 'Hotovo', hu: 'Kész' },
  noChildren: { en: 'No children', el: 'Χωρίς παιδιά', cs: 'Žádné děti', hu: 'Nincs gyermek' },
  notCached: {
    en: 'Not on this device',
    el: 'Δεν υπάρχει στη συσκευή',
    cs: 'Není v zařízení',
    hu: 'Nincs az eszközön',
  },
  unfinished: {
    en: 'Unfinished registers',
    el: 'Ημιτελή παρουσιολόγια',
    cs: 'Nedokončená docházka',
    hu: 'Befejezetlen jelenléti ívek',
  },
  earlierDays: { en: 'Earlier days', el: 'Προηγούμενες ημέρες', cs: 'Předchozí dny', hu: 'Korábbi napok' },
  expected: { en: 'Expected, not here', el: 'Αναμένονται', cs: 'Měli přijít', hu: 'Várjuk őket' },
  noWord: {
    en: 'No word from home',
    el: 'Χωρίς ενημέρωση από το σπίτι',
    cs: 'Bez zprávy z domova',
    hu: 'Nincs hír otthonról',
  },
  allAccounted: {
    en: 'Every child is here or has a reason',
    el: 'Κάθε παιδί είναι εδώ ή λείπει με γνωστή αιτία',
    cs: 'Každé dítě je tady, nebo má důvod',
    hu: 'Minden gyermek itt van, vagy tudjuk, miért hiányzik',
  },
});
