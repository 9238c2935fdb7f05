import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { attendanceWords } from '@rollbook/core/attendance/strings';
import { fullName } from '@rollbook/core/children/names';
import { formatsFor } from '@rollbook/core/shared/format';
import { defineStrings } from '@rollbook/core/shared/strings';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { canMail, queueMail } from '#platform/outbox/mail';

const strings = defineStrings('decisionMail', {
  approved: {
    en: 'Absence approved: {{child}}',
    el: 'Η απουσία εγκρίθηκε: {{child}}',
    cs: 'Nepřítomnost schválena: {{child}}',
    hu: 'Hiányzás jóváhagyva: {{child}}',
  },
  rejected: {
    en: 'Absence not approved: {{child}}',
    el: 'Η απουσία δεν εγκρίθηκε: {{child}}',
    cs: 'Nepřítomnost nebyla schválena: {{child}}',
    hu: 'A hiányzást nem hagyták jóvá: {{child}}',
  },
  details: {
    en: 'When: {{dates}}\nReason: {{reason}}',
    el: 'Πότε: {{dates}}\nΑιτία: {{reason}}',
    cs: 'Kdy: {{dates}}\nDůvod: {{reason}}',
    hu: 'Időpont: {{dates}}\nOk: {{reason}}',
  },
  note: {
    en: 'Note from the staff: {{note}}',
    el: 'Σημείωση από το προσωπικό: {{note}}',
    cs: 'Vzkaz od nás: {{note}}',
    hu: 'Üzenet az intézménytől: {{note}}',
  },
});

/** Tells the parent who asked, in her language, if she has an address and is still the child's contact. */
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
  const t = strings.in(language);
  const subject = t(request.approval === 'approved' ? 'approved' : 'rejected', { child: fullName(family) });
  const dates = formatsFor(language).range(request, 'full');
  const paragraphs = [
    subject,
    t('details', { dates, reason: attendanceWords.in(language)(request.reason) }),
    ...(request.decisionNote ? [t('note', { note: request.decisionNote })] : []),
    (await db.institution()).name,
  ];
  await queueMail(db, app, [
    { topic: 'absenceDecision', subjectId: request.id, to: email, subject, text: paragraphs.join('\n\n') },
  ]);
}
