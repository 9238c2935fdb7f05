import { defineStrings } from '@rollbook/core/shared/strings';

export const deletionStrings = defineStrings('deletion', {
  personalData: { en: 'Personal data', el: 'Προσωπικά δεδομένα', cs: 'Osobní údaje', hu: 'Személyes adatok' },
  request: {
    en: 'Request data deletion',
    el: 'Αίτημα διαγραφής δεδομένων',
    cs: 'Požádat o výmaz údajů',
    hu: 'Adattörlés kérése',
  },
  requestAbout: {
    en: 'Your profile is hidden and you are signed out everywhere at once. Your account, posts, messages and files are erased within 30 days. Marks and grades stay, without your name. This cannot be undone.',
    el: 'Το προφίλ σας κρύβεται και αποσυνδέεστε αμέσως από παντού. Ο λογαριασμός, οι αναρτήσεις, τα μηνύματα και τα αρχεία σας διαγράφονται εντός 30 ημερών. Οι παρουσίες και οι βαθμοί μένουν, χωρίς το όνομά σας. Η ενέργεια δεν αναιρείται.',
    cs: 'Váš profil se ihned skryje a všude vás odhlásíme. Účet, příspěvky, zprávy a soubory se vymažou do 30 dnů. Docházka a známky zůstanou, bez vašeho jména. Tento krok nelze vrátit.',
    hu: 'Profilját azonnal elrejtjük, és mindenhol kijelentkeztetjük. Fiókját, bejegyzéseit, üzeneteit és fájljait 30 napon belül töröljük. A jelenléti adatok és a jegyek az Ön neve nélkül megmaradnak. Ez nem vonható vissza.',
  },
  deleteMine: { en: 'Delete my data', el: 'Διαγραφή των δεδομένων μου', cs: 'Vymazat mé údaje', hu: 'Adataim törlése' },
  requested: {
    en: 'Your data will be erased within 30 days',
    el: 'Τα δεδομένα σας θα διαγραφούν εντός 30 ημερών',
    cs: 'Vaše údaje budou vymazány do 30 dnů',
    hu: 'Adatait 30 napon belül töröljük',
  },
  onlyManager: {
    en: 'You are the only manager.',
    el: 'Είστε το μόνο μέλος της διεύθυνσης.',
    cs: 'Jste jediný člen vedení.',
    hu: 'Ön az egyetlen vezető.',
  },
  successor: {
    en: 'Who takes over?',
    el: 'Ποιος αναλαμβάνει;',
    cs: 'Kdo vedení převezme?',
    hu: 'Ki veszi át a vezetést?',
  },
  eraseInstitution: {
    en: 'Erase the whole institution',
    el: 'Διαγραφή ολόκληρης της μονάδας',
    cs: 'Vymazat celou instituci',
    hu: 'A teljes intézmény törlése',
  },
  eraseInstitutionAbout: {
    en: 'All staff and parents lose access at once. Every class, child and file is erased. Invoices are kept, without names.',
    el: 'Προσωπικό και γονείς χάνουν αμέσως την πρόσβαση. Διαγράφονται όλα τα τμήματα, τα παιδιά και τα αρχεία. Τα τιμολόγια διατηρούνται, χωρίς ονόματα.',
    cs: 'Zaměstnanci i rodiče ihned ztratí přístup. Vymažou se všechny třídy, děti a soubory. Faktury zůstanou, bez jmen.',
    hu: 'A munkatársak és a szülők hozzáférése azonnal megszűnik. Minden csoport, gyermek és fájl törlődik. A számlák nevek nélkül megmaradnak.',
  },

  requests: { en: 'Deletion requests', el: 'Αιτήματα διαγραφής', cs: 'Žádosti o výmaz', hu: 'Törlési kérelmek' },
  empty: {
    en: "No requests yet — record one for a parent or child on the child's page",
    el: 'Κανένα αίτημα ακόμη — για γονέα ή παιδί, καταχωρίστε το στη σελίδα του παιδιού',
    cs: 'Zatím žádné žádosti — za rodiče nebo dítě ji zapíšete na stránce dítěte',
    hu: 'Még nincs kérelem — szülő vagy gyermek kérelmét a gyermek oldalán rögzítheti',
  },
  findChild: { en: 'Find a child', el: 'Εύρεση παιδιού', cs: 'Najít dítě', hu: 'Gyermek keresése' },
  account: { en: 'Staff member', el: 'Μέλος προσωπικού', cs: 'Zaměstnanec', hu: 'Munkatárs' },
  parent: { en: 'Parent', el: 'Γονέας', cs: 'Rodič', hu: 'Szülő' },
  child: { en: 'Child', el: 'Παιδί', cs: 'Dítě', hu: 'Gyermek' },
  institution: { en: 'Institution', el: 'Μονάδα', cs: 'Instituce', hu: 'Intézmény' },
  requestedOn: { en: 'Requested {{date}}', el: 'Αίτημα: {{date}}', cs: 'Podáno {{date}}', hu: 'Kérelem: {{date}}' },
  erasesOn: {
    en: 'Will be erased on {{date}}',
    el: 'Θα διαγραφεί στις {{date}}',
    cs: 'Vymaže se {{date}}',
    hu: 'Törlés napja: {{date}}',
  },
  erasing: { en: 'Being erased', el: 'Διαγράφεται', cs: 'Probíhá výmaz', hu: 'Törlés folyamatban' },
  erased: { en: 'Erased', el: 'Διαγράφηκε', cs: 'Vymazáno', hu: 'Törölve' },
  eraseNow: { en: 'Erase now', el: 'Διαγραφή τώρα', cs: 'Vymazat hned', hu: 'Törlés most' },
  eraseNamed: {
    en: 'Erase now: {{name}}',
    el: 'Διαγραφή τώρα: {{name}}',
    cs: 'Vymazat hned: {{name}}',
    hu: 'Törlés most: {{name}}',
  },
  eraseAbout: {
    en: 'Their records, messages and files are erased for good. Invoices are kept, without the name.',
    el: 'Τα στοιχεία, τα μηνύματα και τα αρχεία του ατόμου διαγράφονται οριστικά. Τα τιμολόγια διατηρούνται, χωρίς το όνομα.',
    cs: 'Záznamy, zprávy a soubory této osoby se natrvalo vymažou. Faktury zůstanou, bez jména.',
    hu: 'A személy adatai, üzenetei és fájljai végleg törlődnek. A számlák név nélkül megmaradnak.',
  },

  record: {
    en: 'Record a deletion request',
    el: 'Καταχώριση αιτήματος διαγραφής',
    cs: 'Zapsat žádost o výmaz',
    hu: 'Törlési kérelem rögzítése',
  },
  whose: { en: 'Whose data?', el: 'Ποιου τα δεδομένα;', cs: 'Čí údaje?', hu: 'Kinek az adatai?' },
  childAbout: {
    en: 'The child leaves every list at once. Attendance, grades, chats, and posts and albums meant for this child alone are erased on day 7. So are contacts who have no other child here. Invoices are kept, without names. This cannot be undone.',
    el: 'Το παιδί αφαιρείται αμέσως από όλες τις λίστες. Παρουσίες, βαθμοί, συνομιλίες, καθώς και αναρτήσεις και άλμπουμ μόνο για αυτό, διαγράφονται την 7η ημέρα. Το ίδιο και οι επαφές που δεν έχουν άλλο παιδί εδώ. Τα τιμολόγια διατηρούνται, χωρίς ονόματα. Η ενέργεια δεν αναιρείται.',
    cs: 'Dítě ihned zmizí ze všech seznamů. Docházka, známky, konverzace a příspěvky a alba určená jen pro ně se vymažou 7. den. Stejně tak kontakty, které tu nemají jiné dítě. Faktury zůstanou, bez jmen. Tento krok nelze vrátit.',
    hu: 'A gyermek azonnal lekerül minden listáról. Jelenléti adatai, jegyei, beszélgetései és a csak neki szóló bejegyzések, albumok a 7. napon törlődnek. Azok a kapcsolattartók is, akiknek nincs itt másik gyermekük. A számlák nevek nélkül megmaradnak. Ez nem vonható vissza.',
  },
  parentAbout: {
    en: 'The parent stops being a contact of all their children, and their link stops working at once. Their details, messages and files are erased on day 7. The children stay. Invoices are kept, without the name. This cannot be undone.',
    el: 'Ο γονέας παύει αμέσως να είναι επαφή όλων των παιδιών του και ο σύνδεσμός του ακυρώνεται. Τα στοιχεία, τα μηνύματα και τα αρχεία του διαγράφονται την 7η ημέρα. Τα παιδιά παραμένουν. Τα τιμολόγια διατηρούνται, χωρίς το όνομα. Η ενέργεια δεν αναιρείται.',
    cs: 'Rodič ihned přestane být kontaktem všech svých dětí a jeho odkaz přestane fungovat. Jeho údaje, zprávy a soubory se vymažou 7. den. Děti zůstanou. Faktury zůstanou, bez jména. Tento krok nelze vrátit.',
    hu: 'A szülő azonnal kikerül minden gyermeke kapcsolattartói közül, és a hivatkozása megszűnik. Adatai, üzenetei és fájljai a 7. napon törlődnek. A gyermekek megmaradnak. A számlák név nélkül megmaradnak. Ez nem vonható vissza.',
  },
  recordIt: { en: 'Hide and erase', el: 'Απόκρυψη και διαγραφή', cs: 'Skrýt a vymazat', hu: 'Elrejtés és törlés' },
});
