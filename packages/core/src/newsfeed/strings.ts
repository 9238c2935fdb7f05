import { defineStrings } from '../shared/strings';

/** The words that the app and the parent's page share. Each post type has its name here. */
export const postWords = defineStrings('postWords', {
  text: { en: 'Text', el: 'Κείμενο', cs: 'Text', hu: 'Szöveg' },
  link: { en: 'Link', el: 'Σύνδεσμος', cs: 'Odkaz', hu: 'Link' },
  audio: { en: 'Audio', el: 'Ήχος', cs: 'Nahrávka', hu: 'Hang' },
  document: { en: 'Document', el: 'Έγγραφο', cs: 'Dokument', hu: 'Dokumentum' },
  video: { en: 'Video', el: 'Βίντεο', cs: 'Video', hu: 'Videó' },
  photo: { en: 'Photo', el: 'Φωτογραφία', cs: 'Fotka', hu: 'Fotó' },
  event: { en: 'Event', el: 'Εκδήλωση', cs: 'Akce', hu: 'Esemény' },
  feedback: { en: 'Feedback', el: 'Αξιολόγηση', cs: 'Zpětná vazba', hu: 'Visszajelzés' },
  lessonLive: { en: 'Lesson live', el: 'Ζωντανό μάθημα', cs: 'Výuka začala', hu: 'Élő óra' },
  join: { en: 'Join the lesson', el: 'Είσοδος στο μάθημα', cs: 'Připojit se k výuce', hu: 'Csatlakozás az órához' },
  openEvent: { en: 'Open the event', el: 'Άνοιγμα εκδήλωσης', cs: 'Otevřít akci', hu: 'Esemény megnyitása' },
  edited: { en: 'edited', el: 'τροποποιήθηκε', cs: 'upraveno', hu: 'szerkesztve' },
  onlyFor: { en: 'For {{names}}', el: 'Για: {{names}}', cs: 'Pro: {{names}}', hu: 'Címzett: {{names}}' },
});
