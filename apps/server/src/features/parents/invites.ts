import { chunks } from '@rollbook/core/shared/collections';
import { defineStrings } from '@rollbook/core/shared/strings';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { canMail, queueMail } from '#platform/outbox/mail';
import { INVITE_TOPIC, newLink, PARENTS_PER_QUERY, replaceLinks } from './links';

const strings = defineStrings('parentInvite', {
  subject: {
    en: 'Your private page at {{institution}}',
    el: 'Η προσωπική σας σελίδα: {{institution}}',
    cs: 'Vaše soukromá stránka: {{institution}}',
    hu: 'Az Ön személyes oldala: {{institution}}',
  },
  text: {
    en: 'Hello {{name}},\n\n{{institution}} uses Rollbook. On your private page you can read what we send you and get in touch with us, for example about an absence:\n\n{{url}}\n\nKeep this link to yourself: anyone who has it can act for your family.',
    el: 'Γεια σας, {{name}},\n\n{{institution}}: χρησιμοποιούμε το Rollbook. Στην προσωπική σας σελίδα μπορείτε να διαβάζετε όσα σας στέλνουμε και να επικοινωνείτε μαζί μας, π.χ. για μια απουσία:\n\n{{url}}\n\nΜην κοινοποιείτε τον σύνδεσμο: όποιος τον έχει μπορεί να ενεργεί για την οικογένειά σας.',
    cs: 'Dobrý den,\n\n{{institution}} používá Rollbook. Na své soukromé stránce ({{name}}) najdete, co vám posíláme, a můžete se nám ozvat, třeba omluvit dítě:\n\n{{url}}\n\nOdkaz nikomu nedávejte: kdo ho má, může jednat za vaši rodinu.',
    hu: 'Kedves {{name}}!\n\n{{institution}} a Rollbookot használja. Személyes oldalán elolvashatja, amit Önnek küldünk, és üzenhet nekünk, például hiányzás esetén:\n\n{{url}}\n\nA hivatkozást ne adja tovább: akinél megvan, eljárhat a családja nevében.',
  },
});

/** Mails a fresh link to each of these parents who has an address, and answers how many that was. */
export async function inviteParents(db: WriteScope, app: App, parentIds: string[]): Promise<number> {
  if (!canMail(app)) return 0;
  const institution = (await db.institution()).name;
  let mailed = 0;
  for (const ids of chunks([...parentIds].sort(), PARENTS_PER_QUERY)) {
    const parents = await db
      .from('parents')
      .select(['id', 'name', 'email', 'language'])
      .where('id', 'in', ids)
      .execute();
    const invites = parents.flatMap(({ email, ...parent }) => (email ? { ...parent, email, ...newLink(app) } : []));
    await replaceLinks(db, invites, null);
    const mails = invites.map(({ id, name, email, language, url }) => {
      const t = strings.in(language);
      const values = { name, institution, url };
      return { topic: INVITE_TOPIC, subjectId: id, to: email, subject: t('subject', values), text: t('text', values) };
    });
    await queueMail(db, app, mails);
    mailed += mails.length;
  }
  return mailed;
}
