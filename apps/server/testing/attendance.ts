import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { childrenApi } from '@rollbook/core/children/api';
import { closuresApi } from '@rollbook/core/closures/api';
import { reportsApi } from '@rollbook/core/reports/api';
import { loadChildHistory } from '#features/attendance/history/log';

/** A day of March 2027, whose first is a Monday. */
export const march = (day: number) => `2027-03-${String(day).padStart(2, '0')}`;

export const present = (child, more = {}) => ({ childId: child.id, status: 'present', ...more });
export const absent = (child, reason, more = {}) => ({ childId: child.id, status: 'absent', reason, ...more });
export const cleared = (child, more = {}) => ({ childId: child.id, status: null, ...more });

/** One person on one device. Edits are for `classId` on 1 March unless they say otherwise. */
export function deviceOf(member, classId) {
  const deviceId = randomUUID();
  const draft = (fields) => ({ id: randomUUID(), deviceId, classId, date: march(1), ...fields });
  const send = (body) => member.call(attendanceApi.edit, { body });
  return {
    member,
    draft,
    send,
    attempt: (fields) => member.attempt(attendanceApi.edit, { body: draft(fields) }),
    mark: (marks, more = {}) => send(draft({ kind: 'mark', marks, ...more })),
    fill: (children, more = {}) => send(draft({ kind: 'fill', childIds: children.map(({ id }) => id), ...more })),
    decide: ({ id }, approval, more = {}) => send(draft({ kind: 'decide', requestId: id, approval, ...more })),
  };
}

/** Little Oaks with the manager's tablet, and short ways to ask, move, close and read. */
export async function registerWorld(server, options?) {
  const oaks = await server.daycare(options);
  const { manager, bees, location } = oaks;
  const { database } = server.app;
  const db = database.read(oaks.institution.id);
  const asking = (child, from, to, reason = 'sick') => ({
    childId: child.id,
    from: march(from),
    to: march(to),
    reason,
  });

  async function addSlot(weekday, classId = bees.id) {
    const slot = {
      id: randomUUID(),
      classId,
      weekday,
      startTime: '09:00',
      endTime: '09:45',
      subject: 'Music',
      removed: 0,
    };
    await database.write(oaks.institution.id, (writing) => writing.insert('slots', [slot]));
    return slot.id;
  }

  return {
    ...oaks,
    db,
    addSlot,
    asking,
    tablet: deviceOf(manager, bees.id),
    colleague: async (name = 'Gábor', classId = bees.id) => deviceOf(await oaks.addTeacher([classId], name), classId),
    phone: (child, from, to, reason?, approveNow = false) =>
      manager.call(requestsApi.create, { body: { ...asking(child, from, to, reason), approveNow } }),
    move: (child, classId, from) =>
      manager.call(childrenApi.move, { body: { childIds: [child.id], classId, from: march(from) } }),
    close: (from, to) =>
      manager.call(closuresApi.create, {
        body: { locationId: location.id, from: march(from), to: march(to), name: 'Closed' },
      }),
    records: async (from = 1, to = from, classId = bees.id) =>
      (await manager.call(attendanceApi.records, { query: { classId, from: march(from), to: march(to) } })).items,
    register: (from = 1, to = from, classId = bees.id) =>
      manager.call(attendanceApi.register, { params: { classId }, query: { from: march(from), to: march(to) } }),
    requests: async (query = {}) => (await manager.call(requestsApi.list, { query })).items,
    async rates(query = {}, classId = bees.id) {
      const { items } = await manager.call(reportsApi.attendance, { query });
      return items.find((item) => item.classId === classId);
    },
    history: (child, caller: any = { role: 'manager' }) =>
      loadChildHistory(db, caller, child.id, { offset: 0, limit: 99 }),
  };
}
