import { defineStrings } from '../shared/strings';

/** The register's words, shared by the app, its exports, the parent's page and mail. Keys are the wire values. */
export const attendanceWords = defineStrings('attendanceWords', {
  present: { en: 'Present', el: 'Παρόν', cs: 'Přítomen', hu: 'Jelen' },
  absent: { en: 'Absent', el: 'Απόν', cs: 'Chybí', hu: 'Hiányzik' },
  notMarked: { en: 'Not marked', el: 'Χωρίς καταχώριση', cs: 'Neoznačeno', hu: 'Nincs jelölve' },
  wentHome: { en: 'Went home', el: 'Έφυγε', cs: 'Odešel domů', hu: 'Hazament' },
  sick: { en: 'Sick', el: 'Ασθένεια', cs: 'Nemoc', hu: 'Betegség' },
  holiday: { en: 'Holiday', el: 'Διακοπές', cs: 'Dovolená', hu: 'Szabadság' },
  homeDay: { en: 'Home day', el: 'Στο σπίτι', cs: 'Den doma', hu: 'Otthoni nap' },
  other: { en: 'Other', el: 'Άλλο', cs: 'Jiné', hu: 'Egyéb' },
  requested: { en: 'Awaiting approval', el: 'Αναμένει έγκριση', cs: 'Čeká na schválení', hu: 'Jóváhagyásra vár' },
  approved: { en: 'Approved', el: 'Εγκρίθηκε', cs: 'Schváleno', hu: 'Jóváhagyva' },
  rejected: { en: 'Rejected', el: 'Απορρίφθηκε', cs: 'Zamítnuto', hu: 'Elutasítva' },
  withdrawn: { en: 'Withdrawn', el: 'Αποσύρθηκε', cs: 'Vzato zpět', hu: 'Visszavonva' },
  rate: { en: 'Rate', el: 'Ποσοστό', cs: 'Účast', hu: 'Arány' },
  closed: { en: 'Closed', el: 'Κλειστά', cs: 'Zavřeno', hu: 'Zárva' },
  days: {
    en: { one: '{{count}} day', other: '{{count}} days' },
    el: { one: '{{count}} ημέρα', other: '{{count}} ημέρες' },
    cs: { one: '{{count}} den', few: '{{count}} dny', other: '{{count}} dní' },
    hu: '{{count}} nap',
  },
});
