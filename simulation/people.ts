import { dayList, guestList } from '@rollbook/core/attendance/register/day-list';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { childrenApi } from '@rollbook/core/children/api';
import { staffApi } from '@rollbook/core/staff/api';
import { draftOfMine, draftOfUnsaved } from '../apps/staff/src/features/attendance/sync/engine/remedies';
import { DAYS } from './school';
import type { Tab } from './tablet';
import type { World } from './world';

const VALUES = [
  { status: 'present' },
  { status: 'present' },
  { status: 'absent', reason: 'sick' },
  { status: 'absent', reason: 'holiday' },
  { status: 'absent', reason: 'sick', note: 'Fever' },
  { status: null },
];

function submit(world: World, tab: Tab, draft) {
  const id = world.time.newId();
  tab.editIds.push(id);
  world.count('edit');
  world.oracle.tapped(tab, draft, id, tab.engine.submit(draft));
}

/** A teacher does one thing with what the screen shows. */
export function teach(world: World, tab: Tab) {
  const { time, school, oracle } = world;
  const { conflicts, notSaved } = tab.engine.snapshot().notices;
  // Marking a row again takes its "Not saved" away, and the row says so before the teacher does.
  for (const row of notSaved) oracle.read(row);

  const notice = time.chance(0.2) && time.pick([...conflicts, ...notSaved]);
  if (notice) {
    oracle.read(notice);
    const remedy = time.chance(0.6) && ('conflict' in notice ? draftOfMine(notice) : draftOfUnsaved(notice));
    if (remedy) submit(world, tab, remedy);
    return void tab.engine.dismiss(notice.id);
  }

  const classId = time.pick([...school.classIds, school.classIds[1]]);
  const date = time.pick<any>([...Array(6).fill(DAYS.today), tab.tablet.today, DAYS.yesterday, DAYS.longAgo]);
  const view = tab.engine.snapshot().view(classId, { from: date, to: date });
  const guest =
    view && date === DAYS.today && !tab.tablet.isOld && time.chance(0.4) && time.pick(guestList(view, date));
  if (guest) {
    const edit = time.chance(0.3)
      ? { kind: 'handOver', childIds: [guest.child.id], toClassId: null }
      : { kind: 'wentHome', childId: guest.child.id, wentHome: !guest.mark.wentHome };
    return submit(world, tab, { classId, date, ...edit });
  }
  const rows = view ? dayList(view, date) : [];
  if (rows.length === 0) return;
  const { child, mark, request } = time.pick(rows);
  const day = { classId, date };
  const rest = rows.filter((row) => !row.standing).map((row) => row.child.id);
  const asked = time.pick(view.requests);

  if (rest.length > 0 && time.chance(0.25)) return submit(world, tab, { kind: 'fill', ...day, childIds: rest });
  if (mark?.fillId && mark.classId === classId && time.chance(0.4))
    return submit(world, tab, { kind: 'undoFill', ...day, fillId: mark.fillId });
  if (mark?.status === 'present' && date === DAYS.today && !tab.tablet.isOld && time.chance(0.2)) {
    const toClassId = mark.handedTo ? null : school.classIds.find((id) => id !== classId);
    return submit(world, tab, { kind: 'handOver', ...day, childIds: [child.id], toClassId });
  }
  if (mark?.status === 'present' && time.chance(0.5)) {
    return submit(world, tab, { kind: 'wentHome', ...day, childId: child.id, wentHome: !mark.wentHome });
  }
  if (asked && time.chance(0.3)) {
    const approval = time.pick(['approved', 'rejected']);
    return submit(world, tab, { kind: 'decide', requestId: asked.id, approval, seen: asked.approval });
  }
  const seen = { base: mark?.stamp ?? null, seenRequestId: request?.id ?? null };
  submit(world, tab, { kind: 'mark', ...day, marks: [{ childId: child.id, ...time.pick(VALUES), ...seen }] });
}

/** What the office does meanwhile. Of each class, the first child may move and the others may have a request. */
export function officeOf(world: World) {
  const { time, school, oracle } = world;
  const movers = school.children.filter((_, index) => index % 3 === 0);
  const askers = school.children.filter((child) => !movers.includes(child));
  const takeOne = (children) => children.splice(time.upTo(children.length), 1)[0];

  async function manage(name: string, endpoint, input) {
    const { status, body } = await school.call(school.manager, endpoint, input);
    if (status !== 200) throw new Error(`${name} failed: ${JSON.stringify(body)}`);
    world.count(name);
  }

  return {
    async recordRequest() {
      const child = takeOne(askers);
      const body = { childId: child?.id, from: DAYS.today, to: DAYS.today, reason: 'sick' };
      if (child) await manage('request', requestsApi.create, { body });
    },

    async moveChild() {
      const child = takeOne(movers);
      if (!child) return;
      const classId = school.classIds.find((id) => id !== child.classId);
      await manage('move', childrenApi.move, { body: { childIds: [child.id], classId, from: DAYS.today } });
      oracle.ledger.move(child.id, classId);
    },

    async changeAccess() {
      const teacher = time.pick(school.teachers);
      const held = world.access.get(teacher);
      const gives = held.length < school.classIds.length;
      const classIds = gives ? school.classIds : [time.pick(held)];
      await manage('access', staffApi.update, { params: { id: teacher.memberId }, body: { classIds } });
      world.access.set(teacher, classIds);
    },
  };
}
