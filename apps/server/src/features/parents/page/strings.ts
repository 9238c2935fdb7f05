import { defineStrings } from '@rollbook/core/shared/strings';

export const pageStrings = defineStrings('parentPage', {
  sections: { en: 'Sections', el: 'Ενότητες', cs: 'Části stránky', hu: 'Az oldal részei' },
  language: { en: 'Language', el: 'Γλώσσα', cs: 'Jazyk', hu: 'Nyelv' },
  keepPrivate: {
    en: 'This page is private. Do not share its address: anyone who has it can act for your family.',
    el: 'Η σελίδα είναι προσωπική. Μην κοινοποιείτε τη διεύθυνσή της: όποιος την έχει μπορεί να ενεργεί για την οικογένειά σας.',
    cs: 'Tato stránka je soukromá. Její adresu nikomu nedávejte: kdo ji má, může jednat za vaši rodinu.',
    hu: 'Ez az oldal személyes. A címét ne adja tovább: akinél megvan, eljárhat a családja nevében.',
  },
  nothingHere: {
    en: 'There is nothing on this page at the moment. Please contact the school directly.',
    el: 'Προς το παρόν δεν υπάρχει κάτι σε αυτή τη σελίδα. Επικοινωνήστε απευθείας με το σχολείο.',
    cs: 'Na této stránce teď nic není. Obraťte se prosím přímo na školu.',
    hu: 'Ezen az oldalon jelenleg nincs semmi. Kérjük, forduljon közvetlenül az intézményhez.',
  },
  notSent: {
    en: 'Not sent. {{cause}}',
    el: 'Δεν στάλθηκε. {{cause}}',
    cs: 'Neodesláno. {{cause}}',
    hu: 'Nem lett elküldve. {{cause}}',
  },
  deadTitle: {
    en: 'This link no longer works',
    el: 'Ο σύνδεσμος δεν ισχύει πια',
    cs: 'Tento odkaz už neplatí',
    hu: 'Ez a hivatkozás már nem érvényes',
  },
  deadText: {
    en: 'It may have been replaced by a newer one. Look for a later email from your school, or ask them for a new link. What you sent before is safe.',
    el: 'Ίσως αντικαταστάθηκε από νεότερο. Αναζητήστε ένα πιο πρόσφατο email από το σχολείο ή ζητήστε νέο σύνδεσμο. Ό,τι στείλατε νωρίτερα δεν έχει χαθεί.',
    cs: 'Možná ho nahradil novější. Podívejte se po pozdějším e-mailu ze školy, nebo ji požádejte o nový odkaz. Co jste poslali dříve, se neztratilo.',
    hu: 'Lehet, hogy újabb váltotta fel. Keressen későbbi e-mailt az intézménytől, vagy kérjen tőlük új hivatkozást. Amit korábban elküldött, az megvan.',
  },
  failedText: {
    en: 'Go back and try again. If it is urgent, phone the school.',
    el: 'Επιστρέψτε και δοκιμάστε ξανά. Αν είναι επείγον, τηλεφωνήστε στο σχολείο.',
    cs: 'Vraťte se a zkuste to znovu. Pokud to spěchá, zavolejte do školy.',
    hu: 'Lépjen vissza, és próbálja újra. Ha sürgős, telefonáljon az intézménybe.',
  },
});
