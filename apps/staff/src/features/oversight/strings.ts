import { defineStrings } from '@rollbook/core/shared/strings';

/** Words that Today, the roll call, the month sheet and the child's page share. */
export const oversightStrings = defineStrings('oversight', {
  rollCall: { en: 'Roll call', el: 'Καταμέτρηση', cs: 'Kontrola dětí', hu: 'Névsorolvasás' },
  notMarked: {
    en: '{{count}} not marked',
    el: '{{count}} χωρίς καταχώριση',
    cs: 'neoznačeno {{count}}',
    hu: '{{count}} nincs jelölve',
  },
  contacts: { en: 'Contacts', el: 'Επαφές', cs: 'Kontakty', hu: 'Kapcsolattartók' },
  call: {
    en: 'Call {{name}}, {{phone}}',
    el: 'Κλήση: {{name}}, {{phone}}',
    cs: 'Zavolat: {{name}}, {{phone}}',
    hu: 'Hívás: {{name}}, {{phone}}',
  },
  write: {
    en: 'Write to {{name}}, {{email}}',
    el: 'Email: {{name}}, {{email}}',
    cs: 'Napsat: {{name}}, {{email}}',
    hu: 'Levél: {{name}}, {{email}}',
  },
  noContacts: {
    en: 'No contacts yet',
    el: 'Δεν υπάρχουν ακόμη επαφές',
    cs: 'Zatím žádné kontakty',
    hu: 'Még nincs kapcsolattartó',
  },
  notCounted: {
    en: 'Not on this device, and not counted here: {{classes}}. Check those children another way',
    el: 'Δεν υπάρχουν στη συσκευή και δεν μετρώνται εδώ: {{classes}}. Ελέγξτε αυτά τα παιδιά με άλλον τρόπο',
    cs: 'V tomto zařízení chybí a nejsou započítány: {{classes}}. Tyto děti zkontrolujte jinak',
    hu: 'Nincs ezen az eszközön, ezért nem számoltuk: {{classes}}. Ezeket a gyermekeket más módon ellenőrizze',
  },
  stale: {
    en: 'This list has not been synced today. Children whom others marked show as not marked',
    el: 'Η λίστα δεν συγχρονίστηκε σήμερα. Παιδιά που σημείωσαν άλλοι φαίνονται χωρίς καταχώριση',
    cs: 'Seznam dnes nebyl synchronizován. Děti, které označil někdo jiný, jsou tu neoznačené',
    hu: 'A lista ma még nem szinkronizálódott. A mások által jelölt gyermekek jelöletlenként látszanak',
  },
  openClasses: { en: 'Go to Classes', el: 'Μετάβαση στις τάξεις', cs: 'Přejít na třídy', hu: 'Ugrás a csoportokhoz' },
  showMore: {
    en: 'Show more ({{count}})',
    el: 'Περισσότερα ({{count}})',
    cs: 'Zobrazit další ({{count}})',
    hu: 'Továbbiak ({{count}})',
  },
});
