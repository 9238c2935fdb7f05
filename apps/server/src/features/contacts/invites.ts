import { translator } from '@rollbook/core/locales/translator';
import { chunks } from '@rollbook/core/shared/collections';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { canMail, queueMail } from '#platform/outbox/mail';
import { addLinks, INVITE_TOPIC, newLink, PARENTS_PER_QUERY, replaceLinks } from './links';

/**
 * Mails a link that does not expire to each of these parents who has an address, and answers how many that was.
 * Their earlier links keep working, unless `keepLinks` is false.
 */
export async function inviteParents(db: WriteScope, app: App, parentIds: string[], keepLinks = true): Promise<number> {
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
    await (keepLinks ? addLinks : replaceLinks)(db, invites, null);
    const mails = invites.map(({ id, name, email, language, url }) => {
      const t = translator('parentInvite', language);
      const values = { name, institution, url };
      return { topic: INVITE_TOPIC, subjectId: id, to: email, subject: t('subject', values), text: t('text', values) };
    });
    await queueMail(db, app, mails);
    mailed += mails.length;
  }
  return mailed;
}
