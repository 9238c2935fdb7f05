import { attendanceWords } from '../attendance/strings';
import { defineStrings, type Language } from '../shared/strings';
import type { DayKind } from './month-sheet';

export const sheetStrings = defineStrings('monthSheet', {
  title: { en: 'Month sheet', el: 'Μηνιαίο φύλλο', cs: 'Měsíční přehled', hu: 'Havi ív' },
  child: { en: 'Child', el: 'Παιδί', cs: 'Dítě', hu: 'Gyermek' },
  birthDate: { en: 'Date of birth', el: 'Ημερομηνία γέννησης', cs: 'Datum narození', hu: 'Születési dátum' },
  daysPresent: { en: 'Present', el: 'Παρουσίες', cs: 'Přítomnost', hu: 'Jelenlét' },
  daysAbsent: { en: 'Absent', el: 'Απουσίες', cs: 'Absence', hu: 'Hiányzás' },
  total: { en: 'Total', el: 'Σύνολο', cs: 'Celkem', hu: 'Összesen' },
  excluded: {
    en: 'Approved holiday',
    el: 'Εγκεκριμένες διακοπές',
    cs: 'Schválená dovolená',
    hu: 'Jóváhagyott szabadság',
  },
  forgotten: { en: 'Unfinished days', el: 'Ημιτελείς ημέρες', cs: 'Nedokončené dny', hu: 'Befejezetlen napok' },
  notEnrolled: { en: 'Not in the class', el: 'Εκτός τάξης', cs: 'Není ve třídě', hu: 'Nem tagja a csoportnak' },
  planned: {
    en: '{{kind}} (planned)',
    el: '{{kind}} (προγραμματισμένο)',
    cs: '{{kind}} (plán)',
    hu: '{{kind}} (tervezett)',
  },
  howCounted: {
    en: 'Rate = present ÷ (present + absent). Approved holidays, unmarked days and days still to come are left out.',
    el: 'Ποσοστό = παρουσίες ÷ (παρουσίες + απουσίες). Δεν μετρούν οι εγκεκριμένες διακοπές, οι ημέρες χωρίς καταχώριση και οι μελλοντικές.',
    cs: 'Účast = přítomnost ÷ (přítomnost + absence). Schválená dovolená, neoznačené a budoucí dny se nepočítají.',
    hu: 'Arány = jelenlét ÷ (jelenlét + hiányzás). A jóváhagyott szabadság, a jelöletlen és a jövőbeli napok nem számítanak.',
  },
  asOf: { en: 'As of {{date}}', el: 'Κατάσταση στις {{date}}', cs: 'Stav k {{date}}', hu: 'Állapot: {{date}}' },
});

const SIGNS = { present: '✓', notMarked: '?' };

/** What stands for each kind of day in a narrow cell. */
export const kindCodes: Record<Language, Record<DayKind, string>> = {
  en: { ...SIGNS, sick: 'S', holiday: 'H', homeDay: 'D', other: 'O', excluded: 'H*' },
  el: { ...SIGNS, sick: 'Ασ', holiday: 'Δ', homeDay: 'Σπ', other: 'Άλ', excluded: 'Δ*' },
  cs: { ...SIGNS, sick: 'N', holiday: 'D', homeDay: 'Dd', other: 'J', excluded: 'D*' },
  hu: { ...SIGNS, sick: 'B', holiday: 'Sz', homeDay: 'O', other: 'E', excluded: 'Sz*' },
};

export const kindName = (kind: DayKind, language: Language): string =>
  kind === 'excluded' ? sheetStrings.in(language)(kind) : attendanceWords.in(language)(kind);
