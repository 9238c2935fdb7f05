import type { DateRange, LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Loadable } from '@/components/ui/Loaded';
import { ApiError, isOffline } from '@/src/services/api-error';
import { useOnline } from '@/src/state/connection';
import { usePostBacklog } from '@/src/state/post-backlog';
import { keysOf, type EditDraft } from './engine/entry';
import type { NotSaved } from './engine/notices';
import { claimsPresence, disputesPresence } from './engine/remedies';
import type { RegisterView } from './engine/view';
import { holdChanges, useEngine } from './store';

export type { EditDraft } from './engine/entry';
export type { RegisterView } from './engine/view';

const NONE: never[] = [];
const OFFLINE = new ApiError(0, { code: 'offline' });

/** Keeps these classes fetched and current for these days. */
export function useWatch(classIds: readonly string[], { from, to }: DateRange) {
  const engine = useEngine((state) => state.engine);
  useEffect(() => engine?.watch(classIds, { from, to }), [engine, classIds, from, to]);
}

/** Those of the classes that the device holds, or has fetched, for these days. */
export function useViews(classIds: readonly string[], range: DateRange): Loadable<RegisterView[]> {
  const ids = useShallow((latest: readonly string[]) => latest)(classIds);
  const online = useOnline();
  useWatch(ids, range);

  const views = useEngine(useShallow(({ snapshot }) => ids.flatMap((classId) => snapshot?.view(classId, range) ?? [])));
  // A copy on screen is no failure: the pill says when it may be out of date.
  const { error, isFetching } = useEngine(
    useShallow(({ snapshot }) => {
      const missing = ids.flatMap((classId) => snapshot?.sourceFor(classId, range) ?? []).filter((each) => !each.copy);
      const failure = missing.find((source) => source.error !== undefined)?.error;
      const fetching = missing.some((source) => source.error === undefined || source.fetching);
      return {
        error: failure ?? (fetching && !online && !snapshot?.isLoading ? OFFLINE : undefined),
        isFetching: fetching,
      };
    }),
  );

  return useMemo(() => {
    const data = views.length > 0 || ids.length === 0 ? views : undefined;
    const refetch = () => useEngine.getState().engine?.refetch([...ids]);
    return { data, error: (data && isOffline(error) ? null : error) ?? null, isFetching, refetch };
  }, [ids, views, error, isFetching]);
}

/** A class with the queued edits replayed over it. No data and an offline error means that the days are not cached. */
export function useRegister(classId: string, range: DateRange): Loadable<RegisterView> {
  const query = useViews([classId], range);
  return useMemo(() => ({ ...query, data: query.data?.[0] }), [query]);
}

/** Those of the classes that the device holds for that day. */
export const useRegisters = (classIds: readonly string[], date: LocalDate) =>
  useViews(classIds, { from: date, to: date });

/**
 * Starts the write at once, and resolves with the edit's id when it is on disk and the screens know of it. If it cannot
 * be written it rejects, and is listed as "Not saved".
 */
export function submitEdit(draft: EditDraft): Promise<string> {
  const { engine } = useEngine.getState();
  if (!engine) return Promise.reject(faults.unauthorized());
  const announced = holdChanges();
  return engine.submit(draft).finally(() => announced);
}

export const useUnsent = () => useEngine(({ snapshot }) => snapshot?.queue.items ?? NONE);

export const useConflicts = () => useEngine(({ snapshot }) => snapshot?.notices.conflicts ?? NONE);

export function useNotSaved(): NotSaved[] {
  const refused = useEngine(({ snapshot }) => snapshot?.notices.notSaved ?? NONE);
  const unreadable = useEngine(useShallow(({ snapshot }) => snapshot?.queue.unreadable ?? NONE));
  return useMemo(
    () => [...refused, ...unreadable.map((id) => ({ id, entry: null, childId: null, code: 'unreadableEdit' }))],
    [refused, unreadable],
  );
}

/** `pendingCount` counts posts, and rows as the register shows them: a reason and then a note for one child are one. */
export function useSyncState() {
  const unsent = useUnsent();
  const posts = usePostBacklog(useShallow((backlog) => backlog));
  const pendingRows = useMemo(
    () => new Set(unsent.flatMap((entry) => (keysOf(entry).length > 0 ? keysOf(entry) : entry.id))).size,
    [unsent],
  );
  const lastSyncAt = useEngine(({ snapshot }) => snapshot?.lastSyncAt ?? null);
  const isBehind = useEngine(({ snapshot }) => snapshot?.isBehind ?? true);
  const mustUpdate = useEngine(({ snapshot }) => snapshot?.mustUpdate ?? false);
  const pendingCount = pendingRows + posts.pending;
  return {
    online: useOnline(),
    pendingCount,
    posts,
    lastSyncAt,
    isBehind,
    mustUpdate,
    conflicts: useConflicts(),
    notSaved: useNotSaved(),
  };
}

/** The children whose presence on that day is the subject of a notice that the teacher has not yet answered. */
export function useDisputed(date: LocalDate): ReadonlySet<string> {
  const conflicts = useConflicts();
  const notSaved = useNotSaved();
  return useMemo(() => {
    const isThatDay = ({ entry }: Pick<NotSaved, 'entry'>) => entry?.days?.from === date;
    const lost = conflicts.filter((notice) => isThatDay(notice) && disputesPresence(notice));
    const unsaved = notSaved.filter((row) => isThatDay(row) && claimsPresence(row));
    return new Set([
      ...lost.map((notice) => notice.conflict.childId),
      ...unsaved.flatMap(({ childId, entry }) => childId ?? entry?.children.map(({ id }) => id) ?? []),
    ]);
  }, [conflicts, notSaved, date]);
}
