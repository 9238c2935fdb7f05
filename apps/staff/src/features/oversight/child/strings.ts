import { defineStrings } from '@rollbook/core/shared/strings';

export const childPageStrings = defineStrings('childPage', {
  since: { en: 'from {{date}}', el: 'από {{date}}', cs: 'od {{date}}', hu: 'kezdés: {{date}}' },
  lastYear: {
    en: 'Last 12 months: {{rate}} (present\u00a0{{present}}, absent\u00a0{{absent}})',
    el: 'Τελευταίοι 12 μήνες: {{rate}} (παρουσίες\u00a0{{present}}, απουσίες\u00a0{{absent}})',
    cs: 'Posledních 12 měsíců: {{rate}} (přítomnost\u00a0{{present}}, absence\u00a0{{absent}})',
    hu: 'Az elmúlt 12 hónap: {{rate}} (jelenlét\u00a0{{present}}, hiányzás\u00a0{{absent}})',
  },
  requests: { en: 'Absence requests', el: 'Αιτήματα απουσίας', cs: 'Omluvenky', hu: 'Hiányzási kérelmek' },
  noRequests: {
    en: 'No absence has been asked for',
    el: 'Δεν έχει ζητηθεί απουσία',
    cs: 'Zatím žádná omluvenka',
    hu: 'Még nem érkezett hiányzási kérelem',
  },
  history: { en: 'History of changes', el: 'Ιστορικό αλλαγών', cs: 'Historie změn', hu: 'Változások' },
  noHistory: {
    en: 'Nothing has been marked yet',
    el: 'Δεν έχει γίνει ακόμη καταχώριση',
    cs: 'Zatím nebylo nic zaznamenáno',
    hu: 'Még nincs bejegyzés',
  },
  earlier: { en: 'Show earlier', el: 'Παλαιότερα', cs: 'Zobrazit starší', hu: 'Korábbiak' },
  lesson: { en: 'lesson', el: 'μάθημα', cs: 'hodina', hu: 'foglalkozás' },
  request: { en: 'Request', el: 'Αίτημα', cs: 'Omluvenka', hu: 'Kérelem' },
  lost: {
    en: 'Not applied: a colleague was first',
    el: 'Δεν εφαρμόστηκε: πρόλαβε συνάδελφος',
    cs: 'Nepoužito: kolega byl rychlejší',
    hu: 'Nem lépett életbe: egy kolléga megelőzte',
  },
  erased: { en: 'Removed account', el: 'Διαγραμμένος λογαριασμός', cs: 'Smazaný účet', hu: 'Törölt fiók' },
});
