import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MAX_REGISTER_DAYS } from '@rollbook/core/attendance/api';
import type { EditReply } from '@rollbook/core/attendance/edit-schema';
import type { Register, RegisterChild } from '@rollbook/core/attendance/schema';
import type { ClassChanges, Wanted } from '@rollbook/core/attendance/sync/api';
import { packMarks } from '@rollbook/core/attendance/sync/packed-marks';
import { addDays, dateIn, END_OF_TIME, latest } from '@rollbook/core/shared/dates';
import type { Role } from '@rollbook/core/staff/schema';
import { visibleClasses } from '#features/classes/access';
import { reloadVersion } from '#features/classes/versions';
import { isAmong } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { loadRowsSince } from '../records/queries';
import { marksOf } from '../records/rows';
import { loadRegister } from '../register/queries';

const classesOpenTo = (role: Role) =>
  prepared((db, args: { memberId: string; classIds: string }) =>
    visibleClasses(db, { role, memberId: args.memberId })
      .innerJoin('locations', 'locations.id', 'classes.locationId')
      .select(['classes.id', 'version', reloadVersion.as('reloadVersion')])
      .select(['locationId', 'timeZone', 'openWeekdays', 'earlierWeekdays'])
      .where(isAmong(db, 'classes.id', args.classIds)),
  );
const CLASSES_BY_ROLE = { manager: classesOpenTo('manager'), teacher: classesOpenTo('teacher') };

const loadClasses = (db: Scope, { role, memberId }: Staff, wanted: Wanted[]) =>
  CLASSES_BY_ROLE[role](db, { memberId, classIds: JSON.stringify(wanted.map(({ classId }) => classId)) });

type VersionedClass = Awaited<ReturnType<typeof loadClasses>>[number];

const packed = (register: Register) => ({ ...register, marks: packMarks(register.marks) });

/** The class's version was read before the rest, so an answer never claims to be newer than it is. */
async function changesOf(db: Scope, group: VersionedClass, wanted: Wanted, now: Date): Promise<ClassChanges> {
  const { version, heldFrom = wanted.from } = wanted;
  const today = dateIn(group.timeZone, now);
  // A device's clock may be far out, so the first day is limited instead of refused.
  const from = wanted.to ? wanted.from : latest([wanted.from, addDays(today, -MAX_REGISTER_DAYS)]);
  const period = { from, to: wanted.to ?? END_OF_TIME };
  if (version === undefined || version < (group.reloadVersion ?? 0) || version > group.version) {
    return { kind: 'full', register: packed(await loadRegister(db, { ...group, today }, period)) };
  }
  const written = version < group.version ? marksOf(await loadRowsSince(db, group.id, period, version)) : [];
  if (from >= heldFrom) {
    return version < group.version
      ? { kind: 'marks', version: group.version, marks: packMarks(written) }
      : { kind: 'unchanged' };
  }
  const register = await loadRegister(db, { ...group, today }, period);
  const isHeld = ({ spans }: RegisterChild) =>
    spans.length > 0 && spans.every(({ to }) => to === null || to >= heldFrom);
  const marks = [
    ...register.marks.filter(({ date }) => date < heldFrom),
    ...written.filter(({ date }) => date >= heldFrom),
  ];
  return {
    kind: 'earlier',
    register: packed({ ...register, marks, children: register.children.filter((child) => !isHeld(child)) }),
  };
}

/**
 * After most taps a device lacks only what its own edit wrote, which that edit's reply holds already. The reply is that of
 * a day's edit. Such an edit changes marks alone, unless it concerns several classes.
 */
export function changesIn({ versions, marks }: EditReply, wanted: Wanted[]): ClassChanges[] | undefined {
  const [copy] = wanted;
  if (copy?.version === undefined || wanted.length > 1 || copy.to || copy.heldFrom) return undefined;
  const version = copy.version + 1;
  if (versions[copy.classId] !== version || Object.keys(versions).length > 1) return undefined;
  return [{ kind: 'marks', version, marks: packMarks(marks.filter(({ date }) => date >= copy.from)) }];
}

/** What a device lacks of each thing that it wants. A class that does not exist looks like somebody else's. */
export async function loadChanges(db: Scope, caller: Staff, wanted: Wanted[], now: Date): Promise<ClassChanges[]> {
  if (wanted.length === 0) return [];
  const classes = new Map((await loadClasses(db, caller, wanted)).map((group) => [group.id, group]));
  const answers: ClassChanges[] = [];
  for (const each of wanted) {
    const group = classes.get(each.classId);
    const changes = group ? await changesOf(db, group, each, now) : ({ kind: 'forbidden' } as const);
    answers.push(changes);
    if ('register' in changes && answers.length < wanted.length) await letOthersRun();
  }
  return answers;
}
