import { chunks } from '@rollbook/core/shared/collections';
import { defineStrings } from '@rollbook/core/shared/strings';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { canMail, queueMail, type Mail } from '#platform/outbox/mail';
import { newSecret } from '#platform/secrets';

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

/** Replaces a parent's link. `makerId` is the manager who gets to see it, or null when it is only mailed. */
export async function makeParentLink(db: WriteScope, app: App, parentId: string, makerId: string | null) {
  const { token, hash } = newSecret();
  await db.update('parents').set({ linkHash: hash, linkMakerId: makerId }).where('id', '=', parentId).execute();
  return { token, url: `${app.publicUrl()}/p/${token}` };
}

/** Mails a fresh link to each of these parents who has an address, and answers how many that was. */
export async function inviteParents(db: WriteScope, app: App, parentIds: string[]): Promise<number> {
  if (!canMail(app)) return 0;
  const institution = (await db.institution()).name;
  const mails: Mail[] = [];
  for (const ids of chunks(parentIds, 500)) {
    const parents = await db
      .from('parents')
      .select(['id', 'name', 'email', 'language'])
      .where('id', 'in', ids)
      .execute();
    for (const { id, name, email, language } of parents) {
      if (!email) continue;
      const t = strings.in(language);
      const values = { name, institution, url: (await makeParentLink(db, app, id, null)).url };
      mails.push({
        topic: 'parentInvite',
        subjectId: id,
        to: email,
        subject: t('subject', values),
        text: t('text', values),
      });
    }
  }
  await queueMail(db, app, mails);
  return mails.length;
}
