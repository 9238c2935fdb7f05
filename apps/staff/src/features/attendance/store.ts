import { tallyOf, type DayRow, type Tally } from '@rollbook/core/attendance/day-list';
import type { Lesson, Pupil, Reason, Register, Status } from '@rollbook/core/attendance/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { useRegister } from '@/src/features/sync/hooks';

export interface Row extends DayRow {
  /** The `pendingKey` of this child, date and slot. */
  key: string;
  saving: 'pending' | 'notSaved' | null;
  /** Somebody else on the list has the same name. */
  namesake: boolean;
}

export type Filter = 'all' | 'notMarked' | Status;

/** The day on screen, as plain data. */
export interface Sheet {
  date: LocalDate;
  today: LocalDate;
  slotId: string | null;
  loaded: boolean;
  slots: Lesson[];
  formerSlotIds: string[];
  /** Null on an open day. A weekday that is never open has no name. */
  closed: { name: string | undefined } | null;
  children: Pupil[];
  rows: Record<string, Row>;
  tally: Tally;
  /** What the request cards show: the requests, and the ids of those whose decision is unsent. */
  requests: { all: Register['requests']; pending: string[] };
}

interface State extends Sheet {
  query: ReturnType<typeof useRegister>;
  /** Null follows today over midnight. */
  chosenDate: LocalDate | null;
  chosenSlotId: string | null;
  /** Null while the search box is put away. */
  search: string | null;
  filter: Filter;
  /** Who matched when the filter was chosen. They stay listed when marked, so that rows hold still. */
  matched: ReadonlySet<string> | null;
  /** The row to scroll into view. It is a new object at each call. */
  revealed: { childId: string } | null;
  /** The last mark tapped, until it is on disk. Its button answers at once; "Pending" waits for the disk. */
  tapped: { key: string; status: Status | null } | null;
  /** The fill that Undo takes back. */
  fillId: string | null;
  /** Set while the dialog for a phoned request is open. */
  phoned: { childId?: string; reason?: Reason } | null;
}

const matching = (rows: Sheet['rows'], filter: Filter) =>
  filter === 'all'
    ? null
    : new Set(Object.keys(rows).filter((childId) => (rows[childId]?.standing?.status ?? 'notMarked') === filter));

/** One screen's state. Each part subscribes to its own slice, so that a tap renders only its row and the totals. */
export function createRegisterStore(classId: string, start: Pick<State, 'today' | 'chosenDate' | 'chosenSlotId'>) {
  let sheet: Sheet = {
    date: start.chosenDate ?? start.today,
    today: start.today,
    slotId: null,
    loaded: false,
    slots: [],
    formerSlotIds: [],
    closed: null,
    children: [],
    rows: {},
    tally: tallyOf([]),
    requests: { all: [], pending: [] },
  };
  const store = createStore<State>(() => ({
    ...sheet,
    ...start,
    query: { data: undefined, error: undefined, isFetching: true, refetch: () => undefined },
    search: null,
    filter: 'all',
    matched: null,
    fillId: null,
    phoned: null,
    tapped: null,
    revealed: null,
  }));

  return {
    ...store,
    classId,
    /** The mounted rows, to focus and to scroll to. */
    views: new Map<string, View>(),

    /** What has not changed keeps its identity. */
    show(next: Sheet, query: State['query']) {
      const moved = next.date !== sheet.date || next.slotId !== sheet.slotId || next.loaded !== sheet.loaded;
      sheet = replaceEqualDeep(sheet, next);
      store.setState(({ filter }) => ({
        ...sheet,
        query,
        ...(moved && { matched: matching(sheet.rows, filter), fillId: null }),
      }));
    },

    goTo: (date: LocalDate, chosenSlotId: string | null = null) =>
      store.setState(({ today }) => ({ chosenDate: date === today ? null : date, chosenSlotId })),

    filterBy: (filter: Filter) => store.setState(({ rows }) => ({ filter, matched: matching(rows, filter) })),

    reveal: (childId: string) => store.setState({ revealed: { childId } }),

    showEveryone: () => store.setState({ search: null, filter: 'all', matched: null }),
  };
}

export type RegisterStore = ReturnType<typeof createRegisterStore>;

export const RegisterContext = createContext<RegisterStore | null>(null);

export function useRegisterStore(): RegisterStore {
  const store = use(RegisterContext);
  if (!store) throw new Error('This part belongs inside a RegisterProvider');
  return store;
}

export const useSheet = <Slice>(select: (state: State) => Slice): Slice => useStore(useRegisterStore(), select);

export const useIsFuture = () => useSheet((state) => state.date > state.today);
