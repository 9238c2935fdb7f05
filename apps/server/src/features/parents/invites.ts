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
    en: 'Hello {{name}},\n\n{{institution}} uses Rollbook. On your private page you can report an absence and see the answer:\n\n{{url}}\n\nKeep this link to yourself: anyone who has it can act for your family.',
    el: 'Γεια σας, {{name}},\n\n{{institution}}: χρησιμοποιούμε το Rollbook. Στην προσωπική σας σελίδα μπορείτε να δηλώσετε μια απουσία και να δείτε την απάντηση:\n\n{{url}}\n\nΜην κοινοποιείτε τον σύνδεσμο: όποιος τον έχει μπορεί να ενεργεί για την οικογένειά σας.',
    cs: 'Dobrý den,\n\n{{institution}} používá Rollbook. Na své soukromé stránce ({{name}}) můžete omluvit dítě a uvidíte tam i odpověď:\n\n{{url}}\n\nOdkaz nikomu nedávejte: kdo ho má, může jednat za vaši rodinu.',
    hu: 'Kedves {{name}}!\n\n{{institution}} a Rollbookot használja. Személyes oldalán bejelentheti a hiányzást, és ott látja a választ is:\n\n{{url}}\n\nA hivatkozást ne adja tovább: akinél megvan, eljárhat a családja nevében.',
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
