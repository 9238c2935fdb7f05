import { defineStrings } from '@rollbook/core/shared/strings';

export const galleryStrings = defineStrings('gallery', {
  noAlbums: {
    en: 'No albums yet — add your first album',
    el: 'Δεν υπάρχουν ακόμη άλμπουμ — προσθέστε το πρώτο',
    cs: 'Zatím žádná alba — přidejte první',
    hu: 'Még nincs album — hozza létre az elsőt',
  },
  noItems: {
    en: 'Nothing here yet — add photos or videos from the camera or library',
    el: 'Το άλμπουμ είναι άδειο — προσθέστε φωτογραφίες ή βίντεο από την κάμερα ή τη βιβλιοθήκη',
    cs: 'Album je zatím prázdné — přidejte fotky nebo videa z fotoaparátu či knihovny',
    hu: 'Az album még üres — adjon hozzá fényképet vagy videót a kamerából vagy a fotótárból',
  },
  newAlbum: { en: 'New album', el: 'Νέο άλμπουμ', cs: 'Nové album', hu: 'Új album' },
  editAlbum: { en: 'Edit album', el: 'Επεξεργασία άλμπουμ', cs: 'Upravit album', hu: 'Album szerkesztése' },
  deleteAlbum: { en: 'Delete album', el: 'Διαγραφή άλμπουμ', cs: 'Smazat album', hu: 'Album törlése' },
  older: { en: 'Older albums', el: 'Παλαιότερα άλμπουμ', cs: 'Starší alba', hu: 'Korábbi albumok' },
  title: { en: 'Title', el: 'Τίτλος', cs: 'Název', hu: 'Cím' },
  cover: { en: 'Cover', el: 'Εξώφυλλο', cs: 'Titulní fotka', hu: 'Borítókép' },
  coverHint: {
    en: 'Without one, the first photo is the cover',
    el: 'Αν δεν επιλέξετε, εξώφυλλο γίνεται η πρώτη φωτογραφία',
    cs: 'Když žádnou nevyberete, použije se první fotka',
    hu: 'Ha nem választ, az első fénykép lesz a borító',
  },
  makeCover: { en: 'Use as cover', el: 'Ως εξώφυλλο', cs: 'Dát jako titulní', hu: 'Legyen borító' },
  filled: {
    en: '{{held}} of {{most}}',
    el: '{{held}} από {{most}}',
    cs: '{{held}} ze {{most}}',
    hu: '{{held}} / {{most}}',
  },
  waiting: {
    en: { one: '{{count}} more is waiting', other: '{{count}} more are waiting' },
    el: { one: 'Περιμένει ακόμη {{count}}', other: 'Περιμένουν ακόμη {{count}}' },
    cs: { one: 'Čeká ještě {{count}}', few: 'Čekají ještě {{count}}', other: 'Čeká ještě {{count}}' },
    hu: 'Még {{count}} várakozik',
  },
  leaveOut: { en: 'Leave out {{name}}', el: 'Παράλειψη: {{name}}', cs: 'Vynechat {{name}}', hu: '{{name}} kihagyása' },
  deleteTitle: {
    en: 'Delete “{{title}}” and everything in it?',
    el: 'Διαγραφή του «{{title}}» με όλο το περιεχόμενό του;',
    cs: 'Smazat album „{{title}}“ i s obsahem?',
    hu: 'Törli a teljes tartalmával együtt: „{{title}}”?',
  },
  deleteItem: {
    en: 'Delete this from the album?',
    el: 'Διαγραφή από το άλμπουμ;',
    cs: 'Smazat z alba?',
    hu: 'Törli az albumból?',
  },
  deleteText: {
    en: 'Parents will no longer see it. This cannot be undone.',
    el: 'Οι γονείς δεν θα το βλέπουν πια. Η διαγραφή δεν αναιρείται.',
    cs: 'Rodiče to už neuvidí. Smazání nelze vrátit.',
    hu: 'A szülők többé nem látják. A törlés nem vonható vissza.',
  },
});
