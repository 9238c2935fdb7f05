import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { chunks, unique } from '@rollbook/core/shared/collections';
import type { App } from '#platform/app';
import type { NewRow, WriteScope } from '#platform/database/scope';
import { canMail, queueMail, type Mail } from '#platform/outbox/mail';
import { after, DAY } from '#platform/time';
import { newLink, PARENTS_PER_QUERY } from './links';

const MAILED_LINK_DAYS = 90;

export interface ParentMail extends Omit<Mail, 'to' | 'subject' | 'text' | 'subjectId'> {
  parentId: string;
  /** The record that the outbox files the mail under. It defaults to the parent. */
  subjectId?: string;
  /** Where the link opens: one of `places`. */
  place: string;
  /** The link and the institution's name are added below the text. */
  write: (language: Language, reader: { name: string; institution: string }) => { subject: string; text: string };
}

async function readersOf(db: WriteScope, parentIds: string[]) {
  const readers = [];
  for (const ids of chunks(unique(parentIds), PARENTS_PER_QUERY)) {
    readers.push(
      ...(await db
        .from('parents')
        .leftJoin('parentSettings', 'parentSettings.parentId', 'parents.id')
        .select(['parents.id', 'name', 'email', 'language', 'revoked'])
        .where('parents.id', 'in', ids)
        .execute()),
    );
  }
  return new Map(readers.map((reader) => [reader.id, reader]));
}

/**
 * Mails parents in their languages, each mail with a link of its own. A parent whose links were revoked gets the mail
 * without one. Answers the mails that were queued: none without an SMTP server, and none to a parent with no address.
 */
export async function mailParents(db: WriteScope, app: App, mails: ParentMail[]): Promise<ParentMail[]> {
  if (!canMail(app) || mails.length === 0) return [];
  const institution = (await db.institution()).name;
  const readers = await readersOf(
    db,
    mails.map((mail) => mail.parentId),
  );
  const expiresAt = after(app.clock(), MAILED_LINK_DAYS * DAY);
  const links: NewRow<'parentLinks'>[] = [];
  const letters: Mail[] = [];
  const queued: ParentMail[] = [];
  for (const mail of mails) {
    const { parentId, subjectId = parentId, place, write, ...filing } = mail;
    const reader = readers.get(parentId);
    if (!reader?.email) continue;
    const t = translator('parentMail', reader.language);
    const { subject, text } = write(reader.language, { name: reader.name, institution });
    const link = reader.revoked ? undefined : newLink(app);
    if (link) links.push({ hash: link.hash, parentId, makerId: null, expiresAt });
    const opening = link ? t('link', { url: link.url + place, days: MAILED_LINK_DAYS }) : t('noLink');
    letters.push({ ...filing, subjectId, to: reader.email, subject, text: [text, opening, institution].join('\n\n') });
    queued.push(mail);
  }
  await db.insert('parentLinks', links);
  await queueMail(db, app, letters);
  return queued;
}
