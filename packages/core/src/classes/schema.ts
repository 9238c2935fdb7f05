import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { id, line } from '../shared/fields';

export const classFaults = defineFaults({
  classNotEmpty: {
    status: 409,
    en: 'This class still has children. Move them, or mark them as left, before you archive it',
    el: 'Η τάξη έχει ακόμη παιδιά. Μεταφέρετέ τα ή δηλώστε την αποχώρησή τους πριν την αρχειοθετήσετε',
    cs: 'Ve třídě jsou ještě děti. Před archivací je přesuňte nebo zapište jejich odchod',
    hu: 'A csoportban még vannak gyermekek. Archiválás előtt helyezze át őket, vagy rögzítse a távozásukat',
  },
  classHasPast: {
    status: 409,
    en: 'This class has past registers here, which must not change. Add a class at the other location and move the children to it',
    el: 'Η τάξη έχει εδώ παλαιότερα παρουσιολόγια, που δεν πρέπει να αλλάξουν. Προσθέστε τάξη στο άλλο παράρτημα και μεταφέρετε εκεί τα παιδιά',
    cs: 'Třída tu má minulou docházku, která se nesmí změnit. Přidejte třídu v druhé pobočce a děti do ní přesuňte',
    hu: 'A csoportnak itt korábbi jelenléti ívei vannak, amelyek nem változhatnak. Vegyen fel csoportot a másik telephelyen, és helyezze át oda a gyermekeket',
  },
  classArchived: {
    status: 409,
    en: 'This class is archived. Restore it first',
    el: 'Η τάξη είναι αρχειοθετημένη. Επαναφέρετέ την πρώτα',
    cs: 'Třída je archivovaná. Nejdřív ji obnovte',
    hu: 'Ez a csoport archiválva van. Előbb állítsa vissza',
  },
});

export const classSchema = z.object({
  id,
  locationId: id,
  name: z.string(),
  /** Member ids. */
  teacherIds: z.array(id),
  archived: z.boolean(),
  /** Children enrolled today. */
  childCount: z.int(),
});
export type Class = z.output<typeof classSchema>;

export const newClassSchema = z.object({ name: line(), locationId: id });

export const classChangeSchema = newClassSchema.extend({ archived: z.boolean() }).partial();
export type ClassChange = z.output<typeof classChangeSchema>;
