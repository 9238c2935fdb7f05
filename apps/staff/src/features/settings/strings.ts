import { defineStrings } from '@rollbook/core/shared/strings';

export const settingsStrings = defineStrings('settings', {
  account: { en: 'Account', el: 'Λογαριασμός', cs: 'Účet', hu: 'Fiók' },
  locations: {
    en: 'Locations and closures',
    el: 'Παραρτήματα και αργίες',
    cs: 'Pobočky a zavřené dny',
    hu: 'Telephelyek és zárva tartás',
  },
  modules: { en: 'Modules', el: 'Ενότητες', cs: 'Moduly', hu: 'Modulok' },
  modulesHint: {
    en: 'A module that is off is hidden from all staff and parents. Its data is kept.',
    el: 'Μια ανενεργή ενότητα δεν εμφανίζεται στο προσωπικό και στους γονείς. Τα δεδομένα της διατηρούνται.',
    cs: 'Vypnutý modul nevidí zaměstnanci ani rodiče. Jeho data zůstanou zachována.',
    hu: 'A kikapcsolt modult sem a munkatársak, sem a szülők nem látják. Az adatai megmaradnak.',
  },
  billingPauses: {
    en: 'While off, plans and reminders pause',
    el: 'Όσο είναι ανενεργά, σταματούν οι πάγιες χρεώσεις και οι υπενθυμίσεις',
    cs: 'Vypnutí pozastaví plány i upomínky',
    hu: 'Kikapcsolva a díjtervek és az emlékeztetők szünetelnek',
  },
});
