import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { create } from 'zustand';
import { submitEdit } from '../sync/hooks';

const HOLD_MS = 1200;

const useHeld = create<{ ids: readonly string[] }>(() => ({ ids: [] }));

/** Requests decided a moment ago. They keep their place, so that a double tap cannot land on whatever moves up. */
export const useJustDecided = () => useHeld((state) => state.ids);

/** Queues a decision. It resolves once the decision is on the device's disk. */
export async function decide(request: AbsenceRequest, approval: 'approved' | 'rejected', note: string | null = null) {
  if (request.approval === 'requested') {
    useHeld.setState(({ ids }) => ({ ids: [...ids, request.id] }));
    setTimeout(() => useHeld.setState(({ ids }) => ({ ids: ids.slice(1) })), HOLD_MS);
  }
  await submitEdit({ kind: 'decide', requestId: request.id, approval, seen: request.approval, note });
}
