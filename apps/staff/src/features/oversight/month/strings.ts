import { defineStrings } from '@rollbook/core/shared/strings';

export const monthStrings = defineStrings('month', {
  print: { en: 'Print or PDF', el: 'Εκτύπωση ή PDF', cs: 'Tisk nebo PDF', hu: 'Nyomtatás' },
  csv: { en: 'Save CSV', el: 'Λήψη CSV', cs: 'Uložit CSV', hu: 'CSV-fájl' },
  empty: {
    en: 'No child was in this class that month. Choose another month',
    el: 'Η τάξη δεν είχε παιδιά εκείνον τον μήνα. Επιλέξτε άλλον μήνα',
    cs: 'V tomto měsíci ve třídě nebylo žádné dítě. Vyberte jiný měsíc',
    hu: 'Ebben a hónapban nem volt gyermek a csoportban. Válasszon másik hónapot',
  },
});
