import type { MarkValue, Reason, RegisterChild } from '@rollbook/core/attendance/schema';
import { isHereNow } from '@rollbook/core/attendance/visits';
import { namesakesIn, sortedByName } from '@rollbook/core/children/names';
import type { LocalDate } from '@rollbook/core/shared/dates';
import type { Formats } from '@rollbook/core/shared/format';
import memoizeOne from 'memoize-one';
import { createContext, use, useState, useSyncExternalStore } from 'react';
import type { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Snapshot } from '../sync/engine/engine';
import type { NotSaved } from '../sync/engine/notices';
import type { RegisterView } from '../sync/engine/view';
import { useEngine } from '../sync/store';
import { sheetOf, type Row, type Sheet } from './sheet';
import { totalsOf, type Tapped, type Totals } from './totals';

export const FILTERS = ['all', 'hereNow', 'wentHome', 'present', 'absent', 'notMarked'] as const;
export type Filter = (typeof FILTERS)[number];

function matches({ mark, standing, booked }: Row, filter: Filter) {
  if (filter === 'hereNow') return isHereNow(mark);
  if (filter === 'wentHome') return Boolean(mark?.wentHome);
  return standing ? standing.status === filter : filter === 'notMarked' && booked;
}

/** What the person has chosen or just done on this screen. The register itself is never copied in here. */
interface Choices {
  /** Null follows today over midnight. */
  chosenDate: LocalDate | null;
  chosenSlotId: string | null;
  /** Null while the search box is put away. */
  search: string | null;
  filter: Filter;
  /** The row to scroll into view. It is a new object at each call. */
  revealed: { childId: string } | null;
  tapped: Tapped | null;
  /** The fill that Undo takes back. */
  fill: { id: string; date: LocalDate; slotId: string | null } | null;
  /** The absence that the last tap replaced, while Undo is on offer. */
  replaced: { childId: string; key: string; value: MarkValue } | null;
  /** The children who are not booked, while their fold is open. They stay in it when marked, so that rows hold still. */
  unfolded: string[] | null;
  handingOver: boolean;
  /** Set while the dialog for a phoned request is open. */
  phoned: { childId?: string; reason?: Reason } | null;
}

export const createChoices = (start: Pick<Choices, 'chosenDate' | 'chosenSlotId' | 'filter' | 'search'>) =>
  createStore<Choices>(() => ({
    ...start,
    replaced: null,
    unfolded: null,
    handingOver: false,
    fill: null,
    phoned: null,
    tapped: null,
    revealed: null,
  }));

interface Surroundings {
  classId: string;
  timeZone: string;
  today: LocalDate;
  formats: Formats;
  timetable: boolean;
}

const NONE: never[] = [];

/** One register screen: its choices, and the sheet that follows from them and from the engine's snapshot. */
export function createRegisterStore(
  choices: StoreApi<Choices>,
  views: Map<string, View>,
  { classId, timeZone, today, formats, timetable }: Surroundings,
) {
  let last: Sheet | undefined;
  const listOf = memoizeOne((children: RegisterChild[]) => ({
    sorted: sortedByName(children, formats),
    namesakes: namesakesIn(children),
  }));
  const registerIn = memoizeOne((snapshot: Snapshot | undefined, date: LocalDate) =>
    snapshot?.view(classId, { from: date, to: date }),
  );
  const sheetFor = memoizeOne(
    (register: RegisterView | undefined, notSaved: NotSaved[], date: LocalDate, chosenSlotId: string | null) => {
      const setting = { date, today, chosenSlotId, timetable, notSaved, ...listOf(register?.children ?? NONE) };
      return (last = sheetOf(register, setting, last));
    },
  );
  const totalsFor = memoizeOne(totalsOf);
  const register = () => registerIn(useEngine.getState().snapshot, choices.getState().chosenDate ?? today);
  function sheet() {
    const { chosenDate, chosenSlotId } = choices.getState();
    const notSaved = useEngine.getState().snapshot?.notices.notSaved ?? NONE;
    return sheetFor(register(), notSaved, chosenDate ?? today, chosenSlotId);
  }

  return {
    ...choices,
    classId,
    timeZone,
    /** The mounted rows, to focus and to scroll to. */
    views,
    register,
    sheet,
    totals: () => totalsFor(sheet().rows, choices.getState().tapped),
    /** Calls the listener whenever the sheet may have changed. */
    subscribeToSheet(listener: () => void) {
      const subscriptions = [useEngine.subscribe(listener), choices.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    goTo: (date: LocalDate, chosenSlotId: string | null = null) =>
      choices.setState({ chosenDate: date === today ? null : date, chosenSlotId, unfolded: null, filter: 'all' }),
    reveal: (childId: string) => choices.setState({ revealed: { childId } }),
    showEveryone: () => choices.setState({ search: null, filter: 'all' }),
  };
}

export type RegisterStore = ReturnType<typeof createRegisterStore>;

export const RegisterContext = createContext<RegisterStore | null>(null);

export function useRegisterStore(): RegisterStore {
  const store = use(RegisterContext);
  if (!store) throw new Error('This part belongs inside a RegisterProvider');
  return store;
}

/** Each part subscribes to its own slice, so that a tap renders only its row and the totals. */
export function useSheet<Slice>(select: (sheet: Sheet) => Slice): Slice {
  const store = useRegisterStore();
  return useSyncExternalStore(store.subscribeToSheet, () => select(store.sheet()));
}

export function useTotals<Slice>(select: (totals: Totals, sheet: Sheet) => Slice): Slice {
  const store = useRegisterStore();
  return useSheet((sheet) => select(store.totals(), sheet));
}

export const useChoices = <Slice>(select: (choices: Choices) => Slice): Slice => useStore(useRegisterStore(), select);

export const useIsFuture = () => useSheet((sheet) => sheet.date > sheet.today);

/** The ids of the rows that pass a test. The result changes only when they do. */
export function useRowIds(passes: (row: Row) => boolean): string[] {
  return useSheet(
    useShallow((sheet) => sheet.children.flatMap(({ id }) => (sheet.rows[id] && passes(sheet.rows[id]) ? id : []))),
  );
}

/** Who has matched since the filter or the day was chosen. They stay listed when marked, so that rows hold still. */
export function useMatched(): ReadonlySet<string> | null {
  const filter = useChoices((choices) => choices.filter);
  const view = useSheet(({ date, slotId }) => `${date} ${slotId} ${filter}`);
  const matching = useRowIds((row) => filter !== 'all' && matches(row, filter));
  const [seen, setSeen] = useState({ view, ids: new Set(matching) });
  if (seen.view !== view) setSeen({ view, ids: new Set(matching) });
  else if (matching.some((id) => !seen.ids.has(id))) setSeen({ view, ids: new Set([...seen.ids, ...matching]) });
  return filter === 'all' ? null : seen.ids;
}
