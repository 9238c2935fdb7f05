import { MAX_EDITS_PER_SYNC, syncApi } from '@rollbook/core/attendance/sync/api';
import { unpackMarks } from '@rollbook/core/attendance/sync/packed-marks';
import { expect, it } from 'vitest';
import { absent, march, present, registerWorld } from '#testing/attendance';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

async function world() {
  const oaks = await registerWorld(server);
  const sync = (body) => oaks.manager.call(syncApi.sync, { body });
  const changes = async (more = {}): Promise<any> =>
    (await sync({ wanted: [{ classId: oaks.bees.id, from: march(1), ...more }] })).changes[0];
  return { ...oaks, sync, changes };
}

it('answers with a full copy, then only with the marks since, until anything else changes', async () => {
  const { changes, tablet, children, phone } = await world();
  await tablet.mark([present(children[0])]);
  const { version } = (await changes()).register;
  expect(await changes({ version })).toEqual({ kind: 'unchanged' });

  const { marks } = await tablet.mark([absent(children[1], 'sick', { note: 'Πυρετός' })]);
  const since = await changes({ version });
  expect([since.kind, since.version, unpackMarks(since.marks)]).toEqual(['marks', version + 1, marks]);

  await phone(children[2], 2, 2);
  expect(await changes({ version: version + 1 })).toMatchObject({
    kind: 'full',
    register: { requests: [{ from: march(2) }] },
  });
  expect((await changes({ version: version + 99 })).kind).toBe('full');
});

it("answers an edit with what a later read gives, also after a colleague's mark and for a hand-over", async () => {
  const { sync, changes, tablet, colleague, children, bees, addClass } = await world();
  const [gabor, owls] = [await colleague(), await addClass('Owls')];
  async function kindOfAnswer(edit, meanwhile = async () => undefined as unknown) {
    const { version } = (await changes()).register;
    await meanwhile();
    const answer = await sync({ edits: [tablet.draft(edit)], wanted: [{ classId: bees.id, from: march(1), version }] });
    const read = await changes({ version });
    expect(answer.changes).toEqual([read]);
    return read.kind;
  }
  expect(await kindOfAnswer({ kind: 'mark', marks: [present(children[0])] })).toBe('marks');
  expect(await kindOfAnswer({ kind: 'mark', marks: [present(children[0])], date: '2027-02-26' })).toBe('marks');
  const marksToo = () => gabor.mark([absent(children[1], 'sick')]);
  expect(await kindOfAnswer({ kind: 'mark', marks: [present(children[2])] }, marksToo)).toBe('marks');
  expect(await kindOfAnswer({ kind: 'handOver', childIds: [children[0].id], toClassId: owls.id })).toBe('full');
});

it('sends earlier days without the children and marks that the device holds', async () => {
  const { changes, tablet, children, move } = await world();
  await tablet.fill(children, { date: '2027-02-25' });
  await move(children[2], null, 1);
  await tablet.fill(children.slice(0, 2));
  const { version } = (await changes()).register;
  const { kind, register } = await changes({ version, from: '2027-02-15', heldFrom: march(1) });
  expect([kind, register.children.map(({ id }) => id)]).toEqual(['earlier', [children[2].id]]);
  expect(unpackMarks(register.marks).map(({ date }) => date)).toEqual(Array(3).fill('2027-02-25'));
});

it('applies a batch in order and once, and a bad edit holds up no other', async () => {
  const { sync, tablet, children, records, history } = await world();
  const marking = (mark) => tablet.draft({ kind: 'mark', marks: [mark] });
  const edits = [
    marking(present(children[0])),
    marking(absent(children[1], null)),
    tablet.draft({ kind: 'nap' }),
    marking(absent(children[0], 'sick')),
  ];
  for (let attempt = 0; attempt < 2; attempt++) {
    const { results } = await sync({ edits });
    expect(results.map(({ refusal }) => refusal)).toEqual([undefined, 'chooseReason', 'badValue', undefined]);
  }
  expect(await records()).toMatchObject([{ reason: 'sick' }]);
  expect(await history(children[0])).toHaveLength(2);
});

it('refuses an oversized batch and an outdated app, and applies nothing of either', async () => {
  const { manager, tablet, children, records } = await world();
  const edit = () => tablet.draft({ kind: 'mark', marks: [present(children[0])] });
  const answer = async (body) => {
    const { status, body: fault } = await manager.attempt(syncApi.sync, { body });
    return [status, fault.code];
  };
  expect(await answer({ edits: Array.from({ length: MAX_EDITS_PER_SYNC + 1 }, edit) })).toEqual([413, 'tooManyEdits']);
  expect(await answer({ edits: [{ ...edit(), padding: 'x'.repeat(2 ** 20) }] })).toEqual([413, 'tooLarge']);
  expect(await answer({ protocol: 0, edits: [edit()] })).toEqual([426, 'updateApp']);
  expect(await records()).toEqual([]);
});
