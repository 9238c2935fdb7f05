import { defineStrings } from '@rollbook/core/shared/strings';

export const closureStrings = defineStrings('closures', {
  title: { en: 'Closures', el: 'Αργίες και διακοπές', cs: 'Uzavření', hu: 'Zárások' },
  past: { en: 'Past closures', el: 'Προηγούμενες αργίες', cs: 'Minulá uzavření', hu: 'Korábbi zárások' },
  empty: {
    en: 'No closures ahead — add a holiday or a day when you are shut',
    el: 'Καμία προσεχής αργία — προσθέστε τις ημέρες που θα είστε κλειστά',
    cs: 'Žádné plánované uzavření — přidejte svátek nebo prázdniny',
    hu: 'Nincs tervezett zárás — vegyen fel ünnepnapot vagy szünetet',
  },
  add: { en: 'Add closure', el: 'Προσθήκη αργίας', cs: 'Přidat uzavření', hu: 'Új zárás' },
  edit: { en: 'Edit closure', el: 'Επεξεργασία αργίας', cs: 'Upravit uzavření', hu: 'Zárás szerkesztése' },
  name: { en: 'Name', el: 'Ονομασία', cs: 'Název', hu: 'Megnevezés' },
  example: { en: 'Easter', el: 'Πάσχα', cs: 'Velikonoce', hu: 'Húsvét' },
  firstDay: { en: 'First closed day', el: 'Πρώτη κλειστή ημέρα', cs: 'První zavřený den', hu: 'A zárás első napja' },
  lastDay: {
    en: 'Last closed day',
    el: 'Τελευταία κλειστή ημέρα',
    cs: 'Poslední zavřený den',
    hu: 'A zárás utolsó napja',
  },
  deleteTitle: {
    en: 'Delete “{{name}}”?',
    el: 'Να διαγραφεί το «{{name}}»;',
    cs: 'Smazat „{{name}}“?',
    hu: 'Törli ezt: „{{name}}”?',
  },
  deleteText: {
    en: 'Its days count as open again',
    el: 'Οι ημέρες αυτές θα μετρούν ξανά ως ημέρες λειτουργίας',
    cs: 'Tyto dny se budou znovu počítat jako provozní',
    hu: 'Ezek a napok újra nyitvatartási napnak számítanak',
  },
});
