import { defineStrings } from '@rollbook/core/shared/strings';

export const settingsStrings = defineStrings('settings', {
  account: { en: 'Account', el: 'Λογαριασμός', cs: 'Účet', hu: 'Fiók' },
});
