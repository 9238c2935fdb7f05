import { defineStrings } from '@rollbook/core/shared/strings';

export const feedStrings = defineStrings('newsfeed', {
  newPost: { en: 'New post', el: 'Νέα ανάρτηση', cs: 'Nový příspěvek', hu: 'Új bejegyzés' },
  editPost: { en: 'Edit post', el: 'Επεξεργασία ανάρτησης', cs: 'Upravit příspěvek', hu: 'Bejegyzés szerkesztése' },
  deletePost: { en: 'Delete post', el: 'Διαγραφή ανάρτησης', cs: 'Smazat příspěvek', hu: 'Bejegyzés törlése' },
  empty: {
    en: 'No posts yet — share the first one with the parents',
    el: 'Δεν υπάρχουν αναρτήσεις — μοιραστείτε την πρώτη με τους γονείς',
    cs: 'Zatím žádné příspěvky — napište rodičům první',
    hu: 'Még nincs bejegyzés — ossza meg az elsőt a szülőkkel',
  },
  writeFirst: { en: 'Write a post', el: 'Γράψτε μια ανάρτηση', cs: 'Napsat příspěvek', hu: 'Bejegyzés írása' },
  noClass: {
    en: 'Posts go to a class, and you have none at this location yet',
    el: 'Οι αναρτήσεις απευθύνονται σε τάξη και δεν έχετε ακόμη καμία σε αυτό το παράρτημα',
    cs: 'Příspěvky patří třídám a na této pobočce zatím žádnou nemáte',
    hu: 'A bejegyzések csoportoknak szólnak, de ezen a telephelyen még nincs csoportja',
  },
  toClasses: { en: 'Open Classes', el: 'Μετάβαση στις τάξεις', cs: 'Přejít na třídy', hu: 'Csoportok megnyitása' },
  publish: { en: 'Publish', el: 'Δημοσίευση', cs: 'Zveřejnit', hu: 'Közzététel' },
  message: { en: 'Message', el: 'Μήνυμα', cs: 'Zpráva', hu: 'Üzenet' },
  address: { en: 'Web address', el: 'Διεύθυνση ιστοσελίδας', cs: 'Webová adresa', hu: 'Webcím' },
  readMore: { en: 'Read more', el: 'Περισσότερα', cs: 'Číst dál', hu: 'Tovább' },
  beingDeleted: {
    en: 'Parents see this post until its deletion reaches the server',
    el: 'Οι γονείς βλέπουν την ανάρτηση μέχρι να φτάσει η διαγραφή στον διακομιστή',
    cs: 'Rodiče příspěvek uvidí, dokud se smazání neodešle na server',
    hu: 'A szülők addig látják a bejegyzést, amíg a törlés el nem jut a szerverre',
  },
  notPublished: {
    en: 'Not published. {{cause}}',
    el: 'Δεν δημοσιεύτηκε. {{cause}}',
    cs: 'Nezveřejněno. {{cause}}',
    hu: 'Nem jelent meg. {{cause}}',
  },
  notChanged: {
    en: 'Your change was not saved. {{cause}}',
    el: 'Η αλλαγή σας δεν αποθηκεύτηκε. {{cause}}',
    cs: 'Vaše úprava se neuložila. {{cause}}',
    hu: 'A módosítás mentése nem sikerült. {{cause}}',
  },
  notDeleted: {
    en: 'Not deleted. {{cause}}',
    el: 'Δεν διαγράφηκε. {{cause}}',
    cs: 'Nesmazáno. {{cause}}',
    hu: 'A törlés nem sikerült. {{cause}}',
  },
  deleteTitle: {
    en: 'Delete this post?',
    el: 'Να διαγραφεί η ανάρτηση;',
    cs: 'Smazat tento příspěvek?',
    hu: 'Törli ezt a bejegyzést?',
  },
  deleteText: {
    en: 'Parents will no longer see it or its files.',
    el: 'Οι γονείς δεν θα βλέπουν πια την ανάρτηση και τα αρχεία της.',
    cs: 'Rodiče už neuvidí příspěvek ani jeho soubory.',
    hu: 'A szülők többé nem látják sem a bejegyzést, sem a fájljait.',
  },
  chooseFile: { en: 'Choose a file', el: 'Επιλογή αρχείου', cs: 'Vybrat soubor', hu: 'Fájl kiválasztása' },
});
