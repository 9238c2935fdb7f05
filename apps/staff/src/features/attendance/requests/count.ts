import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { useToday } from '@/src/state/clock';
import { useClasses, useLocation, useModule } from '@/src/state/workspace';
import { useEngine } from '../sync/store';
import { remembered } from '../today/remembered';

const waitingIds = remembered((requests: AbsenceRequest[]) =>
  requests.filter((request) => request.approval === 'requested').map((request) => request.id),
);

/** A request that spans a child's move is in two registers, and counts once. */
export const waitingCountOf = (registers: readonly { requests: AbsenceRequest[] }[]): number =>
  new Set(registers.flatMap((register) => waitingIds(register.requests))).size;

/** How many requests wait at the chosen location, by the device's copies. It renders again only when the number changes. */
export function useWaitingRequestCount(): number {
  const classes = useClasses();
  const today = useToday(useLocation().timeZone);
  const enabled = useModule('attendance');
  return useEngine(({ snapshot }) =>
    enabled ? waitingCountOf(classes.flatMap(({ id }) => snapshot?.view(id, { from: today, to: today }) ?? [])) : 0,
  );
}
