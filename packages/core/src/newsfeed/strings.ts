import { dateIn } from '../shared/dates';
import { formatsFor } from '../shared/format';
import { defineStrings, type Language } from '../shared/strings';
import type { Post } from './schema';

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

/** When it was posted at its location, with the year in place of the time for an earlier year, and whether it was edited. */
export function postTime(post: Pick<Post, 'createdAt' | 'editedAt' | 'timeZone'>, language: Language, now: Date) {
  const { createdAt, editedAt, timeZone } = post;
  const formats = formatsFor(language);
  const date = dateIn(timeZone, new Date(createdAt));
  const thisYear = date.slice(0, 4) === dateIn(timeZone, now).slice(0, 4);
  const when = thisYear ? formats.instant(createdAt, 'dateTime', timeZone) : formats.date(date);
  return editedAt ? `${when} · ${postWords.in(language)('edited')}` : when;
}
