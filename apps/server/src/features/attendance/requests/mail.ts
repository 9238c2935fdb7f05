import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import { places } from '@rollbook/core/contacts/places';
import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { formatsFor } from '@rollbook/core/shared/format';
import { mailParents } from '#features/contacts/mail';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { isContactOf } from './queries';

/** Tells the parent who asked, if that is still one of the child's contacts. */
export async function mailDecision(db: WriteScope, app: App, request: AbsenceRequest) {
  const { parentId, childId, decisionNote } = request;
  if (!parentId || !(await isContactOf(db, parentId, childId))) return;
  const child = await db
    .from('children')
    .select(['firstName', 'lastName'])
    .where('id', '=', childId)
    .executeTakeFirstOrThrow();
  function write(language: Language) {
    const t = translator('decisionMail', language);
    const subject = t(request.approval === 'approved' ? 'approved' : 'rejected', { child: fullName(child) });
    const dates = formatsFor(language).range(request, 'full');
    const details = t('details', { dates, reason: translator('attendanceWords', language)(request.reason) });
    return {
      subject,
      text: [subject, details, ...(decisionNote ? [t('note', { note: decisionNote })] : [])].join('\n\n'),
    };
  }
  await mailParents(db, app, [
    { parentId, topic: 'absenceDecision', subjectId: request.id, place: places.absences, write },
  ]);
}
