import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { childrenApi } from '@rollbook/core/children/api';
import { classesApi } from '@rollbook/core/classes/api';
import { rosterImportApi } from '@rollbook/core/roster-import/api';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';

const fixture = (name) => readFileSync(join(import.meta.dirname, 'fixtures', name));
const expected = JSON.parse(fixture('expected.json').toString());
const server = useTestServer();
const HEADER = 'First name,Last name,Date of birth,Class\n';

async function daycare(timeZone = 'Europe/Prague') {
  const oaks = await server.daycare({ timeZone, children: 0 });
  function attempt(file, fields = {}) {
    const body = new FormData();
    for (const [name, value] of Object.entries({ locationId: oaks.location.id, ...fields }))
      body.set(name, String(value));
    body.set('file', new Blob([file]), 'list');
    return oaks.manager.attempt(rosterImportApi.run, { body });
  }
  async function roll(date?) {
    const children = [];
    for (const { id, name } of (await oaks.manager.call(classesApi.list)).items) {
      const { items } = await oaks.manager.call(childrenApi.list, { query: { classId: id, date } });
      children.push(...items.map((child) => ({ ...child, className: name })));
    }
    return children;
  }
  return { ...oaks, attempt, roll, run: async (file, fields?) => (await attempt(file, fields)).body };
}

const brief = ({ firstName, lastName, birthDate, className, parents }) =>
  [firstName, lastName, birthDate, className, ...parents.flatMap((p) => [p.name, p.email, p.phone])].join('|');

describe.each(Object.entries<any>(expected))('%s', (name, { timeZone, answers, problemRows, children }) => {
  it('asks what is ambiguous, then stores the right children', async () => {
    const { run, roll } = await daycare(timeZone);
    const asks = Object.keys(answers);
    const preview = await run(fixture(name), { commit: asks.length > 0 });
    expect(preview.questions.map(({ field }) => field)).toEqual(asks);
    expect(await roll()).toEqual([]);

    const result = await run(fixture(name), { ...answers, commit: true });
    expect(result.children).toEqual(children);
    expect(result.problems.map(({ row }) => row)).toEqual(problemRows);
    expect((await roll()).map(brief).sort()).toEqual(children.map(brief).sort());
  });
});

it('adds nobody the second time, shares parents between siblings and invites nobody', async () => {
  const { run, roll, institution } = await daycare();
  const fields = { encoding: 'windows-1250', commit: true };
  const first = await run(fixture('czech-excel.csv'), fields);
  expect(first).toMatchObject({ stored: { added: 4 }, newClasses: ['Včelky', 'Sovičky'] });
  expect(first.stored.parentIds).toHaveLength(2);
  const second = await run(fixture('czech-excel.csv'), fields);
  expect(second).toMatchObject({ stored: { added: 0 }, known: [0, 1, 2, 3], newClasses: [] });
  expect(second.stored.parentIds.sort()).toEqual(first.stored.parentIds.sort());
  expect(await roll()).toHaveLength(4);
  const parents = await server.app.database.read(institution.id).from('parents').select('linkHash').execute();
  expect(parents).toEqual([{ linkHash: null }, { linkHash: null }]);
});

const FAMILIES = 'First name,Last name,Date of birth,Class,Parent name,Parent email,Parent phone\n';
const listed = ({ problems }) => problems.map(({ row, code, value }) => `${row} ${code} ${value}`);

it("names a sibling's phone or email that gives way to the contact's own, in the preview too", async () => {
  const { run, roll } = await daycare();
  const first = `${FAMILIES}Anna,Adler,2022-01-03,Bees,Eva Adler,eva@example.com,601555100
Ben,Adler,2023-01-03,Bees,Eva Adler,eva@example.com,602555200`;
  const second = `${FAMILIES}Cora,Adler,2024-01-03,Bees,Eva Adler,work@example.com,601555100`;
  for (const commit of [false, true])
    expect(listed(await run(first, { commit }))).toEqual(['3 contactDiffers Eva Adler: +420602555200']);
  for (const commit of [false, true])
    expect(listed(await run(second, { commit }))).toEqual(['2 contactDiffers Eva Adler: work@example.com']);
  const eva = { parents: [{ email: 'eva@example.com', phone: '+420601555100' }] };
  expect(await roll()).toMatchObject([eva, eva, eva]);
});

it('names what a later list says differently of children who are already here', async () => {
  const { run, roll, manager } = await daycare();
  const file = `${FAMILIES}Anna,Adler,2022-01-03,Bees,Eva Adler,eva@example.com,601555100
Ben,Baker,2023-01-03,Bees,Mark Baker,mark@example.com,
Cora,Cole,2023-02-03,Bees,,,`;
  await run(file, { commit: true, startsOn: '2026-09-01' });
  expect(listed(await run(file.toUpperCase()))).toEqual([]);
  const cora = (await roll()).find(({ firstName }) => firstName === 'Cora');
  await manager.call(childrenApi.move, { body: { childIds: [cora.id], classId: null, from: '2027-02-01' } });
  const before = await roll();

  const later = file.replace('2022-01-03,Bees', '2022-01-03,Owls').replace('mark@example.com,', '$&602555200');
  expect(listed(await run(later, { commit: true }))).toEqual([
    '2 knownInOtherClass Anna Adler: Owls',
    '3 knownWithoutContact Ben Baker: Mark Baker · mark@example.com · +420602555200',
    '4 knownButLeft Cora Cole',
  ]);
  expect(await roll()).toEqual(before);
});

it('adds no child or class twice when two imports run at once', async () => {
  const { run, roll, manager } = await daycare();
  const rows = Array.from({ length: 1500 }, (_, n) => `Child,Number ${n},2022-01-${10 + (n % 20)},Room ${n % 3}`);
  const files = [HEADER + rows.join('\n'), HEADER + rows.reverse().join('\n').toUpperCase()];
  const results = await Promise.all(files.map((file) => run(file, { commit: true })));
  expect(results[0].stored.added + results[1].stored.added).toBe(1500);
  expect(await roll()).toHaveLength(1500);
  expect((await manager.call(classesApi.list)).items).toHaveLength(4);
});

it('takes a mapping, a class and a start date for a list that has none', async () => {
  const { run, roll, bees } = await daycare();
  const mapping = JSON.stringify({ '0.0': 'lastName', '0.1': 'firstName' });
  const file = 'Adler\tAnna\t2022-01-03\tnuts';
  expect((await run(file, { mapping, commit: true })).questions).toEqual([{ field: 'classId' }]);
  await run(file, { mapping, classId: bees.id, startsOn: '2026-09-01', commit: true });
  expect((await roll('2026-09-01')).map(brief)).toEqual(['Anna|Adler|2022-01-03|Bees']);
  expect(await roll('2026-08-31')).toEqual([]);
});

it.each([
  ['listTooLarge', 413, () => Buffer.alloc(10 * 2 ** 20 + 1, 'a')],
  ['listTooLong', 413, () => HEADER + 'A,B,2022-01-01,C\n'.repeat(20_001)],
  ['listUnpacksTooLarge', 413, () => zipSync({ 'xl/sharedStrings.xml': new Uint8Array(65 * 2 ** 20) }, { level: 1 })],
  ['notAList', 422, () => fixture('hungarian-guardians.xlsx').subarray(0, 3000)],
])('refuses with %s', async (code, status, file) => {
  const { attempt } = await daycare();
  expect(await attempt(file(), { commit: true })).toMatchObject({ status, body: { code } });
});

it('names a bad field', async () => {
  const { run } = await daycare();
  const { fields } = await run(HEADER, { encoding: 'klingon', mapping: '{', dateOrder: 'soon' });
  expect(Object.keys(fields).sort()).toEqual(['dateOrder', 'encoding', 'mapping']);
});

it('answers 413 to a client that is still sending', async () => {
  const { manager } = await daycare();
  const upload = request(`${server.url}/api/roster-imports`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${manager.tokens.accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
      connection: 'keep-alive',
    },
  });
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n');
  upload.write(Buffer.alloc(12 * 2 ** 20, 'a'));
  const response = await new Promise<any>((resolve, reject) => upload.on('response', resolve).on('error', reject));
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

it('asks about one address under many families, and it joins none of them', async () => {
  const { run, roll } = await daycare();
  const rows = ['Adler', 'Baker', 'Carter', 'Dunn', 'Evans'].map(
    (name) => `Kim,${name},25.3.2022,Bees,office@example.com`,
  );
  const file = HEADER.replace('\n', ',Mother email\n') + rows.join('\n');
  expect(await run(file, { commit: true })).toMatchObject({ questions: [{ field: 'sharedAddress' }], stored: null });
  const dropped = await run(file, { sharedAddress: 'drop' });
  expect([dropped.children.flatMap(({ parents }) => parents), dropped.problems.length]).toEqual([[], 5]);
  await run(file, { commit: true, sharedAddress: 'keep' });
  expect(new Set((await roll()).flatMap(({ parentIds }) => parentIds)).size).toBe(5);
});

it('asks whether a corrected name is the same child, and knows both apostrophes', async () => {
  const { run, roll } = await daycare();
  const listOf = (...names) =>
    HEADER.replace('\n', ',Parent,Email,Days,Care note\n') +
    names.map((name) => `${name},25.3.2022,Bees,Una,una@example.com,Mon/Wed,Nuts`).join('\n');
  await run(listOf("Niamh,O'Brien"), { commit: true });
  expect(await roll()).toMatchObject([{ bookedDays: [1, 3], careNote: 'Nuts' }]);
  expect(await run(listOf('Niamh,O’Brien', 'Twin,O’Brien'))).toMatchObject({ known: [0], questions: [], problems: [] });

  const corrected = listOf("Neve,O'Brien");
  const preview = await run(corrected, { commit: true });
  expect(preview).toMatchObject({
    questions: [{ field: 'sameChild' }],
    lookalikes: [{ firstName: 'Niamh' }],
    stored: null,
  });
  const answer = (same) =>
    run(corrected, { commit: true, sameChild: JSON.stringify({ [preview.lookalikes[0].id]: same }) });
  expect(await answer(true)).toMatchObject({ stored: { added: 0 }, problems: [{ code: 'knownByOtherName' }] });
  expect((await answer(false)).stored.added).toBe(1);
});
