import { defineFaults } from '@rollbook/core/shared/faults';
import { defineStrings } from '@rollbook/core/shared/strings';

export const mediaStrings = defineStrings('media', {
  camera: { en: 'Camera', el: 'Κάμερα', cs: 'Fotoaparát', hu: 'Kamera' },
  library: { en: 'Library', el: 'Βιβλιοθήκη', cs: 'Knihovna', hu: 'Fotótár' },
  uploading: { en: 'Uploading', el: 'Μεταφόρτωση', cs: 'Nahrávání', hu: 'Feltöltés' },
  failed: { en: 'Failed', el: 'Απέτυχε', cs: 'Nezdařilo se', hu: 'Sikertelen' },
  leftOut: {
    en: {
      one: '{{count}} file was left out, as it is over the limit',
      other: '{{count}} files were left out, as they are over the limit',
    },
    el: {
      one: '{{count}} αρχείο παραλείφθηκε, γιατί ξεπερνά το όριο',
      other: '{{count}} αρχεία παραλείφθηκαν, γιατί ξεπερνούν το όριο',
    },
    cs: {
      one: '{{count}} soubor byl nad limit a nepřidal se',
      few: '{{count}} soubory byly nad limit a nepřidaly se',
      other: '{{count}} souborů bylo nad limit a nepřidalo se',
    },
    hu: '{{count}} fájl kimaradt, mert túllépi a korlátot',
  },
  openSettings: { en: 'Open settings', el: 'Άνοιγμα ρυθμίσεων', cs: 'Otevřít nastavení', hu: 'Beállítások megnyitása' },
  allowInBrowser: {
    en: "Allow it in the browser's site settings, beside the address",
    el: 'Επιτρέψτε την από τις ρυθμίσεις ιστοτόπου, δίπλα στη διεύθυνση',
    cs: 'Povolte ho v nastavení webu vedle adresního řádku',
    hu: 'Engedélyezze a webhely beállításainál, a címsor mellett',
  },
  play: { en: 'Play', el: 'Αναπαραγωγή', cs: 'Přehrát', hu: 'Lejátszás' },
  pause: { en: 'Pause', el: 'Παύση', cs: 'Pozastavit', hu: 'Szünet' },
  position: { en: 'Played so far', el: 'Πρόοδος αναπαραγωγής', cs: 'Průběh přehrávání', hu: 'Lejátszás állása' },
  record: { en: 'Record', el: 'Ηχογράφηση', cs: 'Nahrát', hu: 'Felvétel' },
  recorded: { en: 'Recorded so far', el: 'Πρόοδος ηχογράφησης', cs: 'Délka nahrávky', hu: 'Felvétel hossza' },
  stop: { en: 'Stop', el: 'Διακοπή', cs: 'Zastavit', hu: 'Leállítás' },
  reRecord: { en: 'Re-record', el: 'Νέα ηχογράφηση', cs: 'Nahrát znovu', hu: 'Új felvétel' },
  attach: { en: 'Attach', el: 'Επισύναψη', cs: 'Přiložit', hu: 'Csatolás' },
  previous: { en: 'Previous', el: 'Προηγούμενο', cs: 'Předchozí', hu: 'Előző' },
  next: { en: 'Next', el: 'Επόμενο', cs: 'Další', hu: 'Következő' },
  cannotPlay: {
    en: 'This could not be played. Try again',
    el: 'Η αναπαραγωγή απέτυχε. Δοκιμάστε ξανά',
    cs: 'Přehrání se nezdařilo. Zkuste to znovu',
    hu: 'Nem sikerült lejátszani. Próbálja újra',
  },
  cannotShow: {
    en: 'This photo could not be loaded',
    el: 'Η φωτογραφία δεν φορτώθηκε',
    cs: 'Fotku se nepodařilo načíst',
    hu: 'Nem sikerült betölteni a fényképet',
  },
  audience: { en: 'Audience', el: 'Παραλήπτες', cs: 'Komu', hu: 'Címzettek' },
  wholeClass: { en: 'Whole class', el: 'Όλη η τάξη', cs: 'Celá třída', hu: 'Az egész csoport' },
  chosenChildren: { en: 'Chosen children', el: 'Επιλεγμένα παιδιά', cs: 'Vybrané děti', hu: 'Kiválasztott gyerekek' },
  whichChildren: { en: 'Which children?', el: 'Ποια παιδιά;', cs: 'Které děti?', hu: 'Mely gyerekek?' },
  children: {
    en: { one: '{{count}} child', other: '{{count}} children' },
    el: { one: '{{count}} παιδί', other: '{{count}} παιδιά' },
    cs: { one: '{{count}} dítě', few: '{{count}} děti', other: '{{count}} dětí' },
    hu: '{{count}} gyermek',
  },
  leaver: {
    en: 'A child who has left',
    el: 'Παιδί που έχει αποχωρήσει',
    cs: 'Dítě, které už odešlo',
    hu: 'Már távozott gyermek',
  },
  noChildren: {
    en: 'This class has no children today',
    el: 'Η τάξη δεν έχει παιδιά σήμερα',
    cs: 'V této třídě dnes nejsou žádné děti',
    hu: 'Ebbe a csoportba ma nem jár gyermek',
  },
});

/** A 403 here is a permission that the system's settings can give. */
export const deviceFaults = defineFaults({
  cameraDenied: {
    status: 403,
    en: 'Rollbook may not use the camera. You can still choose from the library',
    el: 'Το Rollbook δεν έχει πρόσβαση στην κάμερα. Μπορείτε να επιλέξετε από τη βιβλιοθήκη',
    cs: 'Rollbook nemá přístup k fotoaparátu. Stále můžete vybírat z knihovny',
    hu: 'A Rollbook nem használhatja a kamerát. A fotótárból továbbra is választhat',
  },
  microphoneDenied: {
    status: 403,
    en: 'Rollbook has no access to the microphone',
    el: 'Το Rollbook δεν έχει πρόσβαση στο μικρόφωνο',
    cs: 'Rollbook nemá přístup k mikrofonu',
    hu: 'A Rollbook nem fér hozzá a mikrofonhoz',
  },
  recordingFailed: {
    status: 422,
    en: 'Nothing was recorded. Check the microphone and try again',
    el: 'Δεν έγινε ηχογράφηση. Ελέγξτε το μικρόφωνο και δοκιμάστε ξανά',
    cs: 'Nic se nenahrálo. Zkontrolujte mikrofon a zkuste to znovu',
    hu: 'Nem készült felvétel. Ellenőrizze a mikrofont, és próbálja újra',
  },
  downloadFailed: {
    status: 0,
    en: 'The file could not be downloaded. Try again',
    el: 'Η λήψη του αρχείου απέτυχε. Δοκιμάστε ξανά',
    cs: 'Soubor se nepodařilo stáhnout. Zkuste to znovu',
    hu: 'Nem sikerült letölteni a fájlt. Próbálja újra',
  },
});
