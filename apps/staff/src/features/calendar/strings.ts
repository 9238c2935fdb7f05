import { defineStrings } from '@rollbook/core/shared/strings';

export const calendarStrings = defineStrings('calendar', {
  month: { en: 'Month', el: 'Μήνας', cs: 'Měsíc', hu: 'Hónap' },
  week: { en: 'Week', el: 'Εβδομάδα', cs: 'Týden', hu: 'Hét' },
  previousWeek: { en: 'Previous week', el: 'Προηγούμενη εβδομάδα', cs: 'Předchozí týden', hu: 'Előző hét' },
  nextWeek: { en: 'Next week', el: 'Επόμενη εβδομάδα', cs: 'Další týden', hu: 'Következő hét' },
  allClasses: { en: 'All classes', el: 'Όλες οι τάξεις', cs: 'Všechny třídy', hu: 'Minden csoport' },
  lessons: { en: 'Lessons', el: 'Μαθήματα', cs: 'Hodiny', hu: 'Foglalkozások' },
  event: { en: 'Event', el: 'Εκδήλωση', cs: 'Akce', hu: 'Esemény' },
  holiday: { en: 'Holiday', el: 'Αργία', cs: 'Volno', hu: 'Szünnap' },
  nothing: { en: 'Nothing planned', el: 'Τίποτα προγραμματισμένο', cs: 'Nic v plánu', hu: 'Nincs program' },
  more: {
    en: 'Show more ({{left}})',
    el: 'Περισσότερα ({{left}})',
    cs: 'Zobrazit další ({{left}})',
    hu: 'Továbbiak ({{left}})',
  },
  closedText: {
    en: '{{location}} is closed, and there are no lessons',
    el: '{{location}}: κλειστά, δεν γίνονται μαθήματα',
    cs: '{{location}}: zavřeno, hodiny se nekonají',
    hu: '{{location}}: zárva, a foglalkozások elmaradnak',
  },
});
