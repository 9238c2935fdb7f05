import { defineStrings } from '@rollbook/core/shared/strings';

export const locationStrings = defineStrings('locations', {
  title: { en: 'Locations', el: 'Παραρτήματα', cs: 'Pobočky', hu: 'Telephelyek' },
  about: {
    en: 'Open a location to change its open days or add a closure',
    el: 'Ανοίξτε ένα παράρτημα για να αλλάξετε τις ημέρες λειτουργίας ή να προσθέσετε αργία',
    cs: 'Po otevření pobočky změníte provozní dny nebo přidáte uzavření',
    hu: 'Nyisson meg egy telephelyet a nyitvatartási napok módosításához vagy zárás felvételéhez',
  },
  add: { en: 'Add location', el: 'Προσθήκη παραρτήματος', cs: 'Přidat pobočku', hu: 'Új telephely' },
  edit: { en: 'Edit location', el: 'Επεξεργασία παραρτήματος', cs: 'Upravit pobočku', hu: 'Telephely szerkesztése' },
  name: { en: 'Location name', el: 'Όνομα παραρτήματος', cs: 'Název pobočky', hu: 'Telephely neve' },
  timeZone: { en: 'Time zone', el: 'Ζώνη ώρας', cs: 'Časové pásmo', hu: 'Időzóna' },
  country: { en: 'Country', el: 'Χώρα', cs: 'Země', hu: 'Ország' },
  countryHint: {
    en: 'Completes phone numbers typed without +',
    el: 'Συμπληρώνει τα τηλέφωνα που γράφονται χωρίς +',
    cs: 'Doplní předvolbu k číslům zadaným bez +',
    hu: 'Kiegészíti a + nélkül beírt telefonszámokat',
  },
  openWeekdays: { en: 'Open on', el: 'Ημέρες λειτουργίας', cs: 'Provozní dny', hu: 'Nyitvatartási napok' },
  fromToday: {
    en: 'A change holds from today. Past days stay as they were',
    el: 'Η αλλαγή ισχύει από σήμερα. Οι προηγούμενες ημέρες δεν αλλάζουν',
    cs: 'Změna platí ode dneška. Minulé dny zůstanou, jak byly',
    hu: 'A módosítás a mai naptól érvényes. A korábbi napok nem változnak',
  },
});
