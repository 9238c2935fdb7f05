import { defineStrings } from '@rollbook/core/shared/strings';

export const rollCallStrings = defineStrings('rollCall', {
  inside: {
    en: 'Should be in the building',
    el: 'Πρέπει να είναι στο κτίριο',
    cs: 'Mají být v budově',
    hu: 'Az épületben kell lenniük',
  },
  unsure: {
    en: 'May be in the building',
    el: 'Ίσως είναι στο κτίριο',
    cs: 'Mohou být v budově',
    hu: 'Az épületben lehetnek',
  },
  wentHome: { en: 'Went home', el: 'Έφυγαν', cs: 'Odešli domů', hu: 'Hazamentek' },
  away: { en: 'Absent today', el: 'Απουσιάζουν σήμερα', cs: 'Dnes chybí', hu: 'Ma hiányoznak' },
  counted: {
    en: '{{ticked}} of {{total}} counted',
    el: '{{ticked}} από {{total}}',
    cs: 'Spočítáno {{ticked}} z {{total}}',
    hu: 'Megvan: {{ticked}} / {{total}}',
  },
  toFind: {
    en: '{{count}} to find',
    el: { one: 'Μένει {{count}}', other: 'Μένουν {{count}}' },
    cs: 'Zbývá najít {{count}}',
    hu: 'Még keresendő: {{count}}',
  },
  toCheck: {
    en: '{{count}} to check',
    el: '{{count}} για έλεγχο',
    cs: 'Ověřit {{count}}',
    hu: 'Ellenőrizendő: {{count}}',
  },
  allCounted: { en: 'Everyone is counted', el: 'Μετρήθηκαν όλοι', cs: 'Všichni jsou spočítáni', hu: 'Mindenki megvan' },
  incomplete: {
    en: 'The list is incomplete',
    el: 'Η λίστα είναι ελλιπής',
    cs: 'Seznam není úplný',
    hu: 'A lista hiányos',
  },
  disputed: {
    en: 'Marks disagree',
    el: 'Οι καταχωρίσεις διαφέρουν',
    cs: 'Záznamy si odporují',
    hu: 'Eltérő jelölések',
  },
  lastSync: {
    en: 'Last sync {{time}}',
    el: 'Συγχρονισμός {{time}}',
    cs: 'Poslední synchronizace {{time}}',
    hu: 'Utolsó szinkronizálás: {{time}}',
  },
  startedAt: { en: 'First tick {{time}}', el: 'Έναρξη {{time}}', cs: 'Zahájeno {{time}}', hu: 'Kezdés: {{time}}' },
  ticksOnly: {
    en: 'Ticks stay on this device and never change attendance',
    el: 'Τα τικ μένουν σε αυτή τη συσκευή και δεν αλλάζουν τις παρουσίες',
    cs: 'Zaškrtnutí zůstávají v tomto zařízení a docházku nemění',
    hu: 'A pipák ezen az eszközön maradnak, a jelenlétet nem módosítják',
  },
  ticksNotKept: {
    en: 'This device cannot store the ticks. Keep this screen open',
    el: 'Η συσκευή δεν μπορεί να αποθηκεύσει τα τικ. Κρατήστε την οθόνη ανοιχτή',
    cs: 'Zaškrtnutí nelze v zařízení uložit. Nechte tuto obrazovku otevřenou',
    hu: 'Az eszköz nem tudja tárolni a pipákat. Hagyja nyitva ezt a képernyőt',
  },
  clear: { en: 'Clear ticks', el: 'Μηδενισμός', cs: 'Vynulovat', hu: 'Pipák törlése' },
  clearTitle: {
    en: 'Start the roll call again?',
    el: 'Να ξεκινήσει από την αρχή η καταμέτρηση;',
    cs: 'Začít kontrolu znovu?',
    hu: 'Újrakezdi a névsorolvasást?',
  },
  more: {
    en: 'Contacts and more: {{name}}',
    el: 'Επαφές και άλλα: {{name}}',
    cs: 'Kontakty a další: {{name}}',
    hu: 'Kapcsolattartók és egyebek: {{name}}',
  },
  nobody: {
    en: 'No child is on the list today',
    el: 'Κανένα παιδί δεν είναι στη λίστα σήμερα',
    cs: 'Dnes není na seznamu žádné dítě',
    hu: 'Ma egy gyermek sincs a listán',
  },
});
