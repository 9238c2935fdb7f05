import { defineStrings } from '@rollbook/core/shared/strings';

export const absenceStrings = defineStrings('parentAbsences', {
  title: { en: 'Absences', el: 'Απουσίες', cs: 'Omluvenky', hu: 'Hiányzások' },
  ask: { en: 'Report an absence', el: 'Δήλωση απουσίας', cs: 'Omluvit dítě', hu: 'Hiányzás bejelentése' },
  who: { en: 'Who will be away?', el: 'Ποιο παιδί θα λείψει;', cs: 'Kdo bude chybět?', hu: 'Ki fog hiányozni?' },
  send: { en: 'Send request', el: 'Αποστολή αιτήματος', cs: 'Odeslat omluvenku', hu: 'Kérelem elküldése' },
  sent: {
    en: 'Your request was sent. The answer will appear on this page.',
    el: 'Το αίτημά σας στάλθηκε. Η απάντηση θα εμφανιστεί σε αυτή τη σελίδα.',
    cs: 'Omluvenka byla odeslána. Odpověď uvidíte na této stránce.',
    hu: 'Kérelmét elküldtük. A válasz ezen az oldalon jelenik meg.',
  },
  noChildren: {
    en: 'None of your children is enrolled at the moment.',
    el: 'Αυτή τη στιγμή δεν είναι εγγεγραμμένο κανένα παιδί σας.',
    cs: 'Žádné z vašich dětí teď není zapsáno.',
    hu: 'Jelenleg egyik gyermeke sincs beíratva.',
  },
  yours: { en: 'Your requests', el: 'Τα αιτήματά σας', cs: 'Vaše omluvenky', hu: 'Az Ön kérelmei' },
  seeAnswers: {
    en: 'See requests and answers',
    el: 'Αιτήματα και απαντήσεις',
    cs: 'Omluvenky a odpovědi',
    hu: 'Kérelmek és válaszok',
  },
  noneYet: {
    en: 'None yet. What you send appears here, with the answer.',
    el: 'Κανένα ακόμη. Ό,τι στέλνετε εμφανίζεται εδώ, μαζί με την απάντηση.',
    cs: 'Zatím žádné. Co odešlete, uvidíte tady i s odpovědí.',
    hu: 'Még nincs. Amit elküld, itt jelenik meg a válasszal együtt.',
  },
  older: { en: 'Earlier requests', el: 'Παλαιότερα αιτήματα', cs: 'Starší omluvenky', hu: 'Korábbi kérelmek' },
  answer: { en: 'Answer: {{note}}', el: 'Απάντηση: {{note}}', cs: 'Odpověď: {{note}}', hu: 'Válasz: {{note}}' },
  withdraw: { en: 'Withdraw', el: 'Απόσυρση', cs: 'Vzít zpět', hu: 'Visszavonás' },
  withdrawAll: {
    en: 'Withdraw this request? Your child will be expected on these days.',
    el: 'Να αποσυρθεί το αίτημα; Θα περιμένουμε το παιδί σας αυτές τις ημέρες.',
    cs: 'Vzít omluvenku zpět? V těchto dnech budeme s vaším dítětem počítat.',
    hu: 'Visszavonja a kérelmet? Ezeken a napokon várjuk a gyermekét.',
  },
  withdrawRest: {
    en: 'Withdraw the days after today? The days so far stay approved.',
    el: 'Να αποσυρθούν οι ημέρες από αύριο; Οι ημέρες έως σήμερα παραμένουν εγκεκριμένες.',
    cs: 'Vzít zpět dny od zítřka? Dosavadní dny zůstanou schválené.',
    hu: 'Visszavonja a holnaptól hátralévő napokat? Az eddigiek jóváhagyva maradnak.',
  },
  confirm: { en: 'Yes, withdraw', el: 'Ναι, απόσυρση', cs: 'Ano, vzít zpět', hu: 'Igen, visszavonom' },
  withdrawn: {
    en: 'The days were withdrawn.',
    el: 'Οι ημέρες αποσύρθηκαν.',
    cs: 'Omluvené dny byly vzaty zpět.',
    hu: 'A napokat visszavonta.',
  },
});
