import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MONDAY_MORNING } from '../apps/server/testing/harness';
import { openTablet } from '../simulation/plain-tablet';
import { classesOf, deviceOf, LANES, openLane, screenOf, withoutNetwork } from './reading';

async function until(isSo: () => unknown) {
  for (let tries = 0; !isSo(); tries++) {
    if (tries > 500) throw new Error(`This never came true: ${isSo}`);
    await sleep(20);
  }
}

/** Online, the device caches its class, and gets a notice for a mark that lost. */
async function useOnline(disk, { teacher, bees, sister }) {
  const engine = openTablet(teacher, deviceOf(disk));
  await engine.setClasses(classesOf(bees.id));
  await until(() => screenOf(engine, bees.id).marks);
  const marks = [{ childId: sister.id, status: 'absent', reason: 'sick' } as const];
  await engine.submit({ kind: 'mark', classId: bees.id, date: '2027-03-01', marks });
  await until(() => engine.snapshot().notices.conflicts.length > 0 && engine.snapshot().queue.items.length === 0);
  await engine.stop({ wipeCache: false });
}

/** Offline, it queues an edit of each kind. Gives what its screen then shows. */
async function useOffline(disk, { teacher, bees, neighbour, child, sister }) {
  const engine = openTablet(withoutNetwork(teacher), deviceOf(disk));
  const [classId, childId] = [bees.id, sister.id];
  await engine.setClasses(classesOf(classId));
  await until(() => screenOf(engine, classId).marks);
  const submit = (edit) => engine.submit({ classId, ...edit });
  const [friday, today] = ['2027-02-26', '2027-03-01'];
  const marks = [{ childId: child.id, status: 'absent', reason: 'sick', note: 'Πυρετός' }];
  await submit({ kind: 'mark', date: friday, marks });
  await submit({ kind: 'fill', date: friday, childIds: [childId] });
  const fillId = await submit({ kind: 'fill', date: '2027-02-25', childIds: [childId] });
  await submit({ kind: 'undoFill', date: '2027-02-25', fillId });
  await submit({ kind: 'visit', date: today, childId, index: 0, arrivedAt: `${today}T06:30:00.000Z` });
  await submit({ kind: 'handOver', date: today, childIds: [childId], toClassId: neighbour.id });
  await submit({ kind: 'wentHome', date: today, childId, wentHome: true, collectedBy: 'Babička' });
  const requestId = await submit({ kind: 'ask', childId, from: '2027-03-15', to: '2027-03-17', reason: 'holiday' });
  await submit({ kind: 'decide', requestId, approval: 'approved' });
  await submit({ kind: 'lastDay', requestId, to: '2027-03-16' });
  const screen = screenOf(engine, classId);
  await engine.stop({ wipeCache: false });
  return screen;
}

function laneItemsOf({ bees: { id: classId }, child }): Record<keyof typeof LANES, object> {
  const post = { id: randomUUID(), classId, type: 'text', body: 'Příští týden', url: null, wholeClass: true };
  const cell = { classId, assessmentId: randomUUID(), childId: child.id, label: 'Zebedee, Reading' };
  const file = { id: randomUUID(), kind: 'image', name: 'Výlet.jpg', mime: 'image/jpeg', sizeBytes: 9 };
  const unchanged = { files: [], change: null, deletes: false };
  return {
    posts: { at: MONDAY_MORNING, post: { ...post, childIds: [] }, publishes: true, ...unchanged },
    grades: { ...cell, field: 'value', text: '9', seen: null },
    uploads: { albumId: randomUUID(), albumTitle: 'Spring', file: { ...file, durationSec: null } },
  };
}

/** A teacher's device with a cached register, a notice, and something waiting in each queue. */
export async function recordDevice(oaks) {
  const disk = new Map<string, string>();
  await useOnline(disk, oaks);
  const screen = await useOffline(disk, { ...oaks, neighbour: await oaks.addClass('Owls') });
  const lanes = laneItemsOf(oaks);
  for (const name of Object.keys(lanes) as (keyof typeof LANES)[])
    await openLane(name, disk, oaks.teacher.userId).append({ format: 1, id: randomUUID(), ...lanes[name] });
  return { stored: Object.fromEntries(disk), expected: { userId: oaks.teacher.userId, screen, lanes } };
}
