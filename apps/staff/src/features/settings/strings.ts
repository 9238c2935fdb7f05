import { defineStrings } from '@rollbook/core/shared/strings';

export const settingsStrings = defineStrings('settings', {
  account: { en: 'Account', el: 'Λογαριασμός', cs: 'Účet', hu: 'Fiók' },
  locations: {
    en: 'Locations and closures',
    el: 'Παραρτήματα και αργίες',
    cs: 'Pobočky a zavřené dny',
    hu: 'Telephelyek és zárva tartás',
  },
});
