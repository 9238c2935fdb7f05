import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import { useClass, useLocation } from '@/src/state/workspace';
import type { RegisterView } from '../sync/hooks';

export interface Listed {
  request: AbsenceRequest;
  childName: string;
  /** A change to it is not on the server yet. */
  pending: boolean;
  classId: string | undefined;
}

/** The requests of some classes, soonest first. One that spans a child's move is in two registers, and listed once. */
export function listRequests(registers: readonly RegisterView[]): Listed[] {
  const byId = new Map<string, Listed>();
  for (const { classId, children, requests, pending } of registers) {
    if (requests.length === 0) continue;
    const names = new Map(children.map((child) => [child.id, fullName(child)]));
    for (const request of requests) {
      const childName = names.get(request.childId) ?? '';
      byId.set(request.id, { request, childName, classId, pending: pending.has(request.id) });
    }
  }
  const key = ({ request }: Listed) => `${request.from} ${request.createdAt} ${request.id}`;
  return [...byId.values()].sort((a, b) => (key(a) < key(b) ? -1 : 1));
}

/** The zone in which a request's days and times are read: its class's, whichever location is chosen. */
export function useZoneOf({ classId }: Pick<Listed, 'classId'>): string {
  const chosen = useLocation();
  return (useClass(classId)?.location ?? chosen).timeZone;
}

export const isWaiting = ({ request }: Listed, justDecided: readonly string[]) =>
  request.approval === 'requested' || justDecided.includes(request.id);
