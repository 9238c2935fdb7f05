import { cellOf, createLedger, namedBy, said, Violation } from './ledger';
import { DAYS, START } from './school';
import { CACHE, type Tab, type Tablet } from './tablet';

interface Tap {
  id?: string;
  draft: any;
  user: any;
  tablet: Tablet;
  /** One person on one device. */
  hand: string;
  /** The same hand's edits that were already Pending. */
  follows: Tap[];
  /** When it was tapped, if the server can tell that this was on the day that it is about. */
  time?: number;
  state: 'writing' | 'pending' | 'unwritten';
  applied?: boolean;
  /** What the server's last answer obliges the app to tell the teacher. Undefined until there is one. */
  owed?: string[];
  dismissed: Set<string>;
  /** The marks that the server held for the children that it names, right after it was applied. */
  marks?: any[];
}

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);
const dayRange = (date) => ({ from: date, to: date });

const labelOf = (notice) =>
  notice.conflict ? `${notice.conflict.kind} ${notice.conflict.childId}` : `refused ${notice.childId ?? 'all'}`;

const MARKS = `select "childId", "classId", date, "slotId", "markStatus" as status, "markReason" as reason, "markNote" as note,
  "wentHome", "handedTo", visits, stamp, "userId", "deviceId", "fillId" from "attendanceRecords" where stamp is not null`;

/** Watches the taps, the wire, the database and the screens, and records the first broken promise. */
export function createOracle(world) {
  const { school } = world;
  const ledger = createLedger(school.children);
  const taps = new Map<string, Tap>();
  const memories = new WeakMap<
    Tab,
    { newest: Map<string, number>; replies: { id: string; marks: any[] }[]; shown: unknown[] }
  >();
  let violation: Violation | undefined;

  const fail = (kind: string, detail: unknown) => void (violation ??= new Violation(kind, detail));
  const noticesOf = ({ engine }: Tab) => [
    ...engine.snapshot().notices.conflicts,
    ...engine.snapshot().notices.notSaved,
  ];

  function memoryOf(tab: Tab) {
    if (!memories.has(tab)) memories.set(tab, { newest: new Map(), replies: [], shown: [] });
    return memories.get(tab);
  }

  const readDatabase = async () => ({
    marks: new Map((await school.rows(MARKS)).map((row) => [cellOf(row), row])),
    requests: await school.rows('select id, "childId", "from", approval from "absenceRequests"'),
    history: (await school.rows('select count(*) as lines from "attendanceHistory"'))[0].lines,
  });
  const unchanged = (a, b) => same([[...a.marks], a.requests, a.history], [[...b.marks], b.requests, b.history]);

  function mayBeRefused({ draft, user }: Tap, requests) {
    const request = requests.find((each) => each.id === draft.requestId);
    const classId = draft.classId ?? ledger.placeOn(request.childId, request.from);
    return draft.date > DAYS.today || !world.access.get(user).includes(classId);
  }

  function judge(tap: Tap, body, before, after) {
    if (tap.applied || body.refusal) {
      if (!unchanged(before, after)) fail('applied twice', tap.draft);
      if (!body.refusal) return;
      if (tap.applied || !(tap.owed || mayBeRefused(tap, before.requests)))
        fail('wrongly refused', { draft: tap.draft, body });
      tap.owed = ['refused all'];
      return world.count('refusal');
    }
    if (tap.state === 'unwritten') fail('sent although not saved', tap.draft);
    if (tap.follows.some((earlier) => !earlier.owed)) fail('out of order', tap.draft);
    if ([...taps.values()].some((later) => later.applied && later.follows.includes(tap)))
      fail('out of order', tap.draft);
    tap.applied = true;
    const refused = new Set(body.refused.map(({ childId }) => childId));
    tap.marks = namedBy(tap.draft).flatMap(
      (childId) => (!refused.has(childId) && after.marks.get(cellOf({ childId, date: tap.draft.date }))) || [],
    );
    tap.owed = ledger.judge(tap, before, after).sort();
    const told = [...body.conflicts.map((conflict) => labelOf({ conflict })), ...body.refused.map(labelOf)].sort();
    if (!same(told, tap.owed)) fail('false or missing conflict', { draft: tap.draft, told, owed: tap.owed });
    for (const label of ['applied', ...told]) world.count(label.split(' ')[0]);
  }

  /** Whether the same hand has since had another say on what a conflict was about. */
  function isOvertaken(tap: Tap, label: string, counts: (later: Tap) => boolean) {
    const [kind, childId] = label.split(' ');
    const all = [...taps.values()];
    const sort = ({ kind }) => (kind === 'fill' ? 'mark' : kind);
    const isAbout = ({ draft }: Tap) =>
      draft.kind === 'undoFill'
        ? draft.fillId === tap.id
        : sort(draft) === sort(tap.draft) &&
          draft.requestId === tap.draft.requestId &&
          (draft.requestId || (draft.date === tap.draft.date && namedBy(draft).includes(childId)));
    const isLater = (later: Tap) => all.indexOf(later) > all.indexOf(tap);
    return (
      kind !== 'refused' &&
      all.some((later) => later.hand === tap.hand && isLater(later) && counts(later) && isAbout(later))
    );
  }

  /** A notice is not owed once it is overtaken, or a colleague has stored the very value that it was about. */
  function isMoot(tap: Tap, label: string) {
    const [, childId] = label.split(' ');
    const wanted = said(tap.draft.marks?.find((mark) => mark.childId === childId) ?? { status: 'present' });
    const values = ledger.valuesSince(tap, cellOf({ childId, date: tap.draft.date }));
    return (
      isOvertaken(tap, label, (later) => later.state !== 'unwritten') ||
      (/^(lost|skipped)/.test(label) && values.includes(wanted))
    );
  }

  /** A screen shows only its user's edits, and never goes back to an older mark than it has shown or been sent. */
  function checkScreen(tab: Tab) {
    const queued = tab.engine.snapshot().queue.items;
    for (const entry of [...queued, ...noticesOf(tab).map((notice) => notice.entry)]) {
      if (taps.get(entry.id).user !== tab.user) fail("another's edit", entry.edit);
    }
    const { newest, replies, shown } = memoryOf(tab);
    const views = school.classIds.map((classId) => tab.engine.snapshot().view(classId, dayRange(DAYS.today)));
    if (replies.length === 0 && views.every((view, index) => view === shown[index])) return;
    shown.splice(0, shown.length, ...views);
    const raise = (key: string, stamp: number) => newest.set(key, Math.max(stamp, newest.get(key) ?? 0));
    while (replies.length > 0 && !queued.some((entry) => entry.id === replies[0].id)) {
      const { id, marks } = replies.shift();
      for (const mark of marks) raise(`${taps.get(id).draft.classId} ${cellOf(mark)}`, mark.stamp);
    }
    for (const [index, classId] of school.classIds.entries()) {
      const view = views[index];
      const stamps = new Map(view?.marks.map((mark) => [cellOf(mark), mark.stamp]));
      for (const child of school.children.filter((each) => each.classId === classId)) {
        for (const date of [DAYS.yesterday, DAYS.today]) {
          const cell = cellOf({ childId: child.id, date });
          const key = `${classId} ${cell}`;
          if (!view || date < view.from || ledger.placeOn(child.id, date) !== classId) newest.delete(key);
          else if ((stamps.get(cell) ?? 0) < newest.get(key)) fail('went back in time', { cell });
          else raise(key, stamps.get(cell) ?? 0);
        }
      }
    }
  }

  return {
    ledger,
    fail,
    readDatabase,
    violation: () => violation,

    /** `id` is the one that the engine drew for the edit. */
    tapped(tab: Tab, draft, id: string, saving: Promise<unknown>) {
      const { tablet, user } = tab;
      const hand = `${user.userId} ${world.tablets.indexOf(tablet)}`;
      const follows = [...taps.values()].filter((each) => each.hand === hand && each.state === 'pending');
      const tap: Tap = { id, draft, user, tablet, hand, follows, state: 'writing', dismissed: new Set() };
      const at = world.time.now();
      // An edit that is tried again keeps the time of its first tap.
      const tappedAt = draft.at ? Date.parse(draft.at) - START : at;
      if (!tablet.isOld && draft.date === tablet.today && draft.date <= DAYS.today) tap.time = tappedAt;
      taps.set(id, tap);
      saving.then(
        () => void (tap.state = 'pending'),
        () => {
          tap.state = 'unwritten';
          world.count('unwritten');
          if (!noticesOf(tab).some((notice) => notice.entry.id === id)) fail('vanished', draft);
          if ([...tablet.disk].some(([key, value]) => key.startsWith(CACHE) && value.at < at)) {
            fail('kept cache over an edit', draft);
          }
        },
      );
    },

    /** The teacher has read the notice, and may now make it go. */
    read: (notice) => void taps.get(notice.entry.id).dismissed.add(labelOf(notice)),

    sending(tab: Tab, ids: string[]) {
      for (const id of ids) if (taps.get(id).user !== tab.user) fail("another's edit", taps.get(id).draft);
      if (tab.tablet.tabs.some((other) => other.sending && other.user === tab.user)) fail('two senders', ids);
      tab.sending = true;
    },

    received(tab: Tab, ids: string[], reply) {
      if (reply.results) memoryOf(tab).replies.push(...ids.map((id) => ({ id, marks: taps.get(id).marks ?? [] })));
    },

    served(result, before, after) {
      try {
        judge(taps.get(result.id), result, before, after);
      } catch (error) {
        if (!(error instanceof Violation)) throw error;
        violation ??= error;
      }
    },

    checkScreens() {
      for (const tab of world.tablets.flatMap((tablet) => tablet.tabs)) {
        if (tab.changed) checkScreen(tab);
        tab.changed = false;
      }
    },

    checkWiped(tablet: Tablet, user, keptClassIds: string[] = []) {
      const cached = [...tablet.disk.keys()].filter((key) => key.startsWith(CACHE) && key.includes(user.userId));
      if (cached.some((key) => !keptClassIds.some((id) => key.endsWith(id)))) fail('cache left behind', cached);
    },

    hasUsed: (tablet: Tablet, user) => [...taps.values()].some((tap) => tap.tablet === tablet && tap.user === user),

    /** Once the faults have stopped: every Pending edit is accounted for, and the screen equals the database. */
    async checkSettled(tab: Tab) {
      const shown = noticesOf(tab);
      for (const tap of taps.values()) {
        if (tap.tablet !== tab.tablet || tap.user !== tab.user || tap.state === 'unwritten') continue;
        if (!tap.owed && tap.state === 'pending') fail('vanished', tap.draft);
        const labels = shown.filter((notice) => notice.entry.id === tap.id).map(labelOf);
        const untold = tap.owed?.filter(
          (label) => !labels.includes(label) && !tap.dismissed.has(label) && !isMoot(tap, label),
        );
        // Two tabs that tap at the same moment may queue in either order.
        const surelyFollows = (later: Tap) => later.state === 'pending' && later.follows.includes(tap);
        const outdated = labels.filter((label) => isOvertaken(tap, label, surelyFollows));
        if (outdated.length > 0) fail('outdated notice', { draft: tap.draft, outdated });
        if (untold?.length) fail('not told', { draft: tap.draft, untold });
        if (tap.owed && labels.some((label) => !tap.owed.includes(label)))
          fail('false notice', { ...tap.draft, labels });
      }
      if (tab.engine.snapshot().queue.items.length > 0) fail('stuck', tab.engine.snapshot().queue.items[0]);

      await this.checkEqual(tab);

      // A child whom anybody last saw inside is on the list of the class that has the child.
      const { marks } = await readDatabase();
      for (const { id } of school.children) {
        const cell = cellOf({ childId: id, date: DAYS.today });
        const classId = marks.get(cell)?.handedTo ?? ledger.placeOn(id, DAYS.today);
        if (!ledger.isLastSeenInside(cell) || !world.access.get(tab.user).includes(classId)) continue;
        const view = tab.engine.snapshot().view(classId, dayRange(DAYS.today));
        const mark = view?.marks.find((each) => cellOf(each) === cell);
        if (mark?.status !== 'present' || mark.wentHome || !view.children.some((child) => child.id === id))
          fail('not on the roll call', { id, mark });
      }
    },

    async checkEqual(tab: Tab) {
      const { marks, requests } = await readDatabase();
      for (const classId of school.classIds) {
        for (const date of Object.values(DAYS)) {
          const view = tab.engine.snapshot().view(classId, dayRange(date));
          if (!world.access.get(tab.user).includes(classId)) {
            if (view) fail('cache left behind', classId);
            continue;
          }
          if (!view && date === DAYS.longAgo) continue;
          for (const { id: childId } of school.children.filter((child) => ledger.placeOn(child.id, date) === classId)) {
            const facts = (mark, all) => [
              said(mark),
              Boolean(mark?.wentHome),
              mark?.handedTo ?? null,
              typeof mark?.visits === 'string' ? JSON.parse(mark.visits) : (mark?.visits ?? []),
              all
                ?.filter((each) => each.childId === childId && each.from === date)
                .map((each) => `${each.id} ${each.approval}`)
                .sort(),
            ];
            const onScreen = facts(
              view?.marks.find((mark) => mark.childId === childId && mark.date === date),
              view?.requests,
            );
            const stored = facts(marks.get(cellOf({ childId, date })), requests);
            if (!same(onScreen, stored)) fail('differs from the server', { childId, date, onScreen, stored });
          }
        }
      }
    },
  };
}
