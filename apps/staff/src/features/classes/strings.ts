import { defineStrings } from '@rollbook/core/shared/strings';

export const classStrings = defineStrings('classes', {
  empty: {
    en: 'No classes yet — add your first class',
    el: 'Δεν υπάρχουν ακόμη τάξεις — προσθέστε την πρώτη',
    cs: 'Zatím žádné třídy — přidejte první',
    hu: 'Még nincs csoport — adja hozzá az elsőt',
  },
  noneOfYours: {
    en: 'You have no class here yet — ask your manager to give you one',
    el: 'Δεν έχετε ακόμη τάξη εδώ — ζητήστε από τη διεύθυνση να σας αναθέσει μία',
    cs: 'Zatím tu nemáte žádnou třídu — požádejte vedení, ať vám ji přidělí',
    hu: 'Itt még nincs csoportja — kérje a vezetőt, hogy rendeljen Önhöz egyet',
  },
  add: { en: 'Add class', el: 'Προσθήκη τάξης', cs: 'Přidat třídu', hu: 'Új csoport' },
  edit: { en: 'Edit class', el: 'Επεξεργασία τάξης', cs: 'Upravit třídu', hu: 'Csoport szerkesztése' },
  name: { en: 'Class name', el: 'Όνομα τάξης', cs: 'Název třídy', hu: 'Csoport neve' },
  import: {
    en: 'Import a class list',
    el: 'Εισαγωγή λίστας τάξης',
    cs: 'Importovat seznam dětí',
    hu: 'Névsor importálása',
  },
  childCount: {
    en: { one: '{{count}} child', other: '{{count}} children' },
    el: { one: '{{count}} παιδί', other: '{{count}} παιδιά' },
    cs: { one: '{{count}} dítě', few: '{{count}} děti', other: '{{count}} dětí' },
    hu: '{{count}} gyermek',
  },
  archive: { en: 'Archive class', el: 'Αρχειοθέτηση τάξης', cs: 'Archivovat třídu', hu: 'Csoport archiválása' },
  archiveHint: {
    en: 'An archived class stays in reports and can be restored',
    el: 'Μια αρχειοθετημένη τάξη μένει στις αναφορές και μπορεί να επανέλθει',
    cs: 'Archivovaná třída zůstává v přehledech a lze ji obnovit',
    hu: 'Az archivált csoport a kimutatásokban megmarad, és visszaállítható',
  },
  archived: { en: 'Archived', el: 'Στο αρχείο', cs: 'V archivu', hu: 'Archiválva' },
  restore: { en: 'Restore class', el: 'Επαναφορά τάξης', cs: 'Obnovit třídu', hu: 'Csoport visszaállítása' },
});
