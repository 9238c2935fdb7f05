import { defineStrings } from '@rollbook/core/shared/strings';

export const parentStrings = defineStrings('parents', {
  title: {
    en: 'Private link: {{name}}',
    el: 'Προσωπικός σύνδεσμος: {{name}}',
    cs: 'Soukromý odkaz: {{name}}',
    hu: 'Személyes hivatkozás: {{name}}',
  },
  about: {
    en: "The link opens this parent's own page, with no password. Anyone who has it can act for the family.",
    el: 'Ο σύνδεσμος ανοίγει τη σελίδα του γονέα, χωρίς κωδικό. Όποιος τον έχει μπορεί να ενεργεί για την οικογένεια.',
    cs: 'Odkaz otevře stránku rodiče bez hesla. Kdo ho má, může jednat za celou rodinu.',
    hu: 'A hivatkozás jelszó nélkül megnyitja a szülő oldalát. Akinél megvan, eljárhat a család nevében.',
  },
  active: { en: 'Link works', el: 'Ενεργός σύνδεσμος', cs: 'Odkaz platí', hu: 'A hivatkozás él' },
  inactive: { en: 'No link', el: 'Χωρίς σύνδεσμο', cs: 'Bez odkazu', hu: 'Nincs hivatkozás' },
  accepted: { en: 'Invite accepted', el: 'Αποδεκτή πρόσκληση', cs: 'Pozvánka přijata', hu: 'Meghívó elfogadva' },
  pending: { en: 'Not opened yet', el: 'Δεν έχει ανοιχτεί', cs: 'Zatím neotevřeno', hu: 'Még nem nyitotta meg' },
  noMailServer: {
    en: 'This server is not set up to send email. Make a link and pass it on yourself.',
    el: 'Ο διακομιστής δεν έχει ρυθμιστεί για αποστολή email. Δημιουργήστε σύνδεσμο και δώστε τον εσείς.',
    cs: 'Server nemá nastavené odesílání e-mailů. Vytvořte odkaz a předejte ho sami.',
    hu: 'A szerveren nincs beállítva az e-mail-küldés. Készítsen hivatkozást, és adja át Ön.',
  },
  noAddress: {
    en: 'This contact has no email address. Make a link and pass it on yourself.',
    el: 'Η επαφή δεν έχει email. Δημιουργήστε σύνδεσμο και δώστε τον εσείς.',
    cs: 'Kontakt nemá e-mailovou adresu. Vytvořte odkaz a předejte ho sami.',
    hu: 'A kapcsolattartónak nincs e-mail-címe. Készítsen hivatkozást, és adja át Ön.',
  },
  link: { en: 'Private link', el: 'Προσωπικός σύνδεσμος', cs: 'Soukromý odkaz', hu: 'Személyes hivatkozás' },
  shownOnce: {
    en: 'Copy it now: it is shown only once. It stops working if you are removed from the staff.',
    el: 'Αντιγράψτε τον τώρα: εμφανίζεται μόνο μία φορά. Παύει να ισχύει αν αφαιρεθείτε από το προσωπικό.',
    cs: 'Zkopírujte ho hned: zobrazí se jen jednou. Přestane platit, pokud vás odeberou ze zaměstnanců.',
    hu: 'Másolja ki most: csak egyszer látható. Érvényét veszti, ha Önt eltávolítják a munkatársak közül.',
  },
  make: { en: 'Make a new link', el: 'Νέος σύνδεσμος', cs: 'Vytvořit nový odkaz', hu: 'Új hivatkozás' },
  mail: {
    en: 'Email a new link',
    el: 'Νέος σύνδεσμος με email',
    cs: 'Poslat nový odkaz e-mailem',
    hu: 'Új hivatkozás e-mailben',
  },
  replaces: {
    en: 'With a new link, earlier links stop working.',
    el: 'Με νέο σύνδεσμο, οι προηγούμενοι παύουν να ισχύουν.',
    cs: 'S novým odkazem přestanou ty dřívější platit.',
    hu: 'Új hivatkozás készítésekor a korábbiak érvényüket vesztik.',
  },
  replaceTitle: {
    en: 'Replace the link?',
    el: 'Αντικατάσταση συνδέσμου;',
    cs: 'Nahradit odkaz?',
    hu: 'Lecseréli a hivatkozást?',
  },
  replace: { en: 'Replace', el: 'Αντικατάσταση', cs: 'Nahradit', hu: 'Csere' },
  revoke: { en: 'Revoke the link', el: 'Ανάκληση συνδέσμου', cs: 'Zrušit odkaz', hu: 'Hivatkozás visszavonása' },
  revokeTitle: {
    en: 'Revoke the link?',
    el: 'Ανάκληση συνδέσμου;',
    cs: 'Zrušit odkaz?',
    hu: 'Visszavonja a hivatkozást?',
  },
  stopsAtOnce: {
    en: 'The link that {{name}} has now stops working at once.',
    el: '{{name}}: ο τωρινός σύνδεσμος παύει να ισχύει αμέσως.',
    cs: 'Odkaz, který teď má {{name}}, ihned přestane platit.',
    hu: '{{name}} jelenlegi hivatkozása azonnal érvényét veszti.',
  },
});
