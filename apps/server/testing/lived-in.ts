import { randomUUID } from 'node:crypto';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { billingSettingsApi } from '@rollbook/core/billing/api';
import { chatApi } from '@rollbook/core/chat/api';
import { closuresApi } from '@rollbook/core/closures/api';
import { eventsApi } from '@rollbook/core/events/api';
import { galleryApi } from '@rollbook/core/gallery/api';
import { gradebookApi } from '@rollbook/core/gradebook/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { staffApi } from '@rollbook/core/staff/api';
import { timetableApi } from '@rollbook/core/timetable/api';
import { absent, deviceOf, march, present, registerWorld } from './attendance';
import { FEES, withBilling } from './billing';
import { samplePdf, upload } from './media';

export const MOTHER = { name: 'Xanthippe Quillfeather', email: 'xq.private@example.com', phone: '+420777913579' };
export const FATHER = { name: 'Barnaby Oxenbridge', email: 'bo.private@example.com', phone: '+420777246802' };

/**
 * A daycare with something in every table. Zebedee has both parents, and his sister Philippa only the mother.
 * Wherever text can be typed, somebody has named the teacher, the mother and Zebedee. The markers `by-…` and `about-…`
 * stand for words and files that must go with a person although they do not name that person.
 */
export async function livedIn(server) {
  const oaks = withBilling(await registerWorld(server, { children: 1 }));
  const { manager, bees, location } = oaks;
  const teacher = await oaks.addTeacher([bees.id], 'Wilhelmina Thistlewood');
  const child = await oaks.addChild(bees.id, {
    firstName: 'Zebedee',
    lastName: 'Vanterpool',
    parents: [MOTHER, FATHER],
  });
  const sister = await oaks.addChild(bees.id, { firstName: 'Philippa', lastName: 'Marchbanks', parents: [MOTHER] });
  const [other] = oaks.children;
  const names = `${teacher.name}, ${MOTHER.name} and Zebedee Vanterpool`;
  const text = `Ask\n${names}: ${teacher.email}, ${MOTHER.email}, ${MOTHER.phone}`;
  const [classId, childId] = [bees.id, child.id];
  const mother = await oaks.parentOf(child);
  const file = async (caller, marker, name = 'notes.pdf') =>
    (await upload(caller, 'document', Buffer.concat([samplePdf(), Buffer.from(`\n%${marker}`)]), name)).id;

  const identity = { issuer: 'https://id.example.com', subject: teacher.email, userId: teacher.userId };
  await server.app.database.unscoped.insertInto('identities').values(identity).execute();
  await manager.call(staffApi.resetLink, { params: { id: teacher.memberId } });
  await manager.call(staffApi.invite, { body: { email: 'invited@example.com', role: 'teacher' } });
  await manager.call(closuresApi.create, {
    body: { locationId: location.id, from: march(29), to: march(29), name: names },
  });

  const phone = deviceOf(teacher, classId);
  await phone.mark([absent(child, 'sick', { note: 'about-child' }), absent(other, 'other', { note: text })]);
  // These lose, which stores the notes in the edit's outcome.
  await oaks.tablet.mark([present(child), present(other), present(sister)]);
  const asked = await mother.call(requestsApi.parentCreate, {
    body: { ...oaks.asking(sister, 3, 3), note: 'by-mother' },
  });
  await phone.decide(asked, 'rejected', { note: text });
  const approved = await mother.call(requestsApi.parentCreate, { body: oaks.asking(child, 4, 4) });
  await phone.decide(approved, 'approved', { note: 'about-child' });
  await manager.call(requestsApi.create, { body: { ...oaks.asking(other, 5, 5), note: text } });

  const post = (caller, body) => caller.call(postsApi.create, { body: { classId, type: 'text', ...body } });
  await post(teacher, { type: 'document', body: 'by-teacher', mediaIds: [await file(teacher, 'by-teacher')] });
  await post(manager, { type: 'document', body: text, mediaIds: [await file(manager, 'kept', `${names}.pdf`)] });
  await post(manager, { body: 'For the two of them', childIds: [childId, sister.id] });
  const aboutChild = { body: 'about-child', childIds: [childId] };
  await post(manager, { ...aboutChild, type: 'document', mediaIds: [await file(manager, 'about-child')] });
  for (const [title, childIds] of [
    ['about-child', [childId]],
    [names, [childId, sister.id]],
  ]) {
    const mediaIds = [(await upload(manager, 'image', undefined, childIds.length === 1 ? 'about-child' : 'kept')).id];
    await manager.call(galleryApi.create, { body: { classId, title, childIds, mediaIds } });
  }

  const lesson = { classId, weekday: 1, startTime: '10:00', endTime: '10:45', teacherId: teacher.memberId };
  const slot = await manager.call(timetableApi.create, { body: { ...lesson, weekday: 2, subject: names } });
  await manager.call(timetableApi.update, { params: slot, body: { ...lesson, subject: names } });
  const times = { start: '2027-03-12T15:00', end: '2027-03-12T17:00' };
  await oaks.addChild(classId, { startsOn: march(22), parents: [] });
  const cancelled = await manager.call(eventsApi.create, { body: { ...times, classIds: [classId], title: names } });
  await manager.call(eventsApi.remove, { params: { id: cancelled.id } });
  const event = await manager.call(eventsApi.create, {
    body: { ...times, classIds: [classId], title: names, place: names, description: text },
  });
  await manager.call(eventsApi.remind, { params: { id: event.id } });
  await mother.call(eventsApi.parentAnswer, { params: { id: event.id }, body: { answer: 'yes' } });
  const test = await teacher.call(gradebookApi.create, {
    body: { classId, name: names, date: march(1), scale: 'num10' },
  });
  for (const [{ id }, comment] of [
    [child, 'about-child'],
    [sister, text],
  ])
    await teacher.call(gradebookApi.grade, {
      params: { assessmentId: test.id, childId: id },
      body: { value: '9', comment },
    });

  const say = (caller, { id }, body, mediaId?) =>
    caller.call(caller === mother ? chatApi.parentSend : chatApi.send, {
      params: { id },
      body: { clientId: randomUUID(), body, mediaId },
    });
  const urgent = await manager.call(chatApi.emergency, { body: { childId, body: 'about-child' } });
  await say(manager, urgent, 'A scan', await file(manager, 'about-child'));
  const thread = await manager.call(chatApi.start, { body: { childId: sister.id } });
  await say(manager, thread, text);
  await say(teacher, thread, 'by-teacher');
  await say(mother, thread, 'by-mother', await file(mother, 'by-mother'));
  await teacher.call(chatApi.markRead, { params: { id: thread.id }, body: { messageId: 1 } });

  await manager.call(billingSettingsApi.update, { body: { prefix: 'INV-', seller: text } });
  const lines = (description) => [{ ...FEES[0], description }];
  const invoice = await oaks.sent({ childId, lines: lines('Zebedee, paid by Xanthippe') });
  await oaks.step('update', invoice, { lines: lines('Fees for Zebedee'), dueDate: invoice.dueDate });
  await oaks.step('remind', invoice);
  await oaks.sent({ childId: sister.id, lines: lines('Discount, with Zebedee') });
  await oaks.sent({ lines: lines(names) });
  await oaks.draft({ childId });
  await oaks.plan({ childId, dayOfMonth: 28, lines: lines(names) });
  await oaks.plan({ childId: sister.id, dayOfMonth: 28, lines: lines(names) });

  return { ...oaks, teacher, mother, child, sister, other };
}
