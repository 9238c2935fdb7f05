import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import { translator } from '@rollbook/core/locales/translator';
import { formatsFor } from '@rollbook/core/shared/format';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { canMail, queueMail } from '#platform/outbox/mail';

/** Tells the parent who asked, in that parent's language, if the parent has an address and is still the child's contact. */
export async function mailDecision(db: WriteScope, app: App, request: AbsenceRequest) {
  if (!request.parentId || !canMail(app)) return;
  const family = await db
    .from('childParents')
    .innerJoin('parents', 'parents.id', 'childParents.parentId')
    .innerJoin('children', 'children.id', 'childParents.childId')
    .select(['email', 'language', 'firstName', 'lastName'])
    .where('childId', '=', request.childId)
    .where('parentId', '=', request.parentId)
    .executeTakeFirst();
  if (!family?.email) return;

  const { email, language } = family;
  const t = translator('decisionMail', language);
  const subject = t(request.approval === 'approved' ? 'approved' : 'rejected', { child: fullName(family) });
  const dates = formatsFor(language).range(request, 'full');
  const paragraphs = [
    subject,
    t('details', { dates, reason: translator('attendanceWords', language)(request.reason) }),
    ...(request.decisionNote ? [t('note', { note: request.decisionNote })] : []),
    (await db.institution()).name,
  ];
  await queueMail(db, app, [
    { topic: 'absenceDecision', subjectId: request.id, to: email, subject, text: paragraphs.join('\n\n') },
  ]);
}
