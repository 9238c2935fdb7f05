import { randomUUID } from 'node:crypto';
import { childrenApi } from '@rollbook/core/children/api';
import { classesApi } from '@rollbook/core/classes/api';
import { gradebookApi } from '@rollbook/core/gradebook/api';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

async function classroom() {
  const oaks = await server.daycare();
  const { manager, bees } = oaks;
  return {
    ...oaks,
    add: (scale = 'num10', more = {}) =>
      manager.call(gradebookApi.create, {
        body: { classId: bees.id, name: 'Test', date: '2027-02-15', scale, ...more },
      }),
    grade: (assessment, child, body) =>
      manager.attempt(gradebookApi.grade, { params: { assessmentId: assessment.id, childId: child.id }, body }),
    book: (query = {}) => manager.call(gradebookApi.list, { query: { classId: bees.id, ...query } }),
  };
}

it('refuses 11, and averages num10 grades by child and by assessment, skipping blanks', async () => {
  const { add, grade, book, children } = await classroom();
  const [anna, bence, chloe] = children;
  const [first, second] = [await add('num10', { date: '2027-02-01' }), await add('num10', { date: '2027-02-02' })];
  const [letters, words] = [await add('letter'), await add('qualifier', { date: '2027-02-20' })];
  await grade(first, anna, { value: ' 9 ' });
  expect(await grade(first, anna, { value: '11' })).toMatchObject({
    status: 422,
    body: { fields: { value: 'notOneToTen' } },
  });
  await grade(second, anna, { value: '8' });
  await grade(first, bence, { value: '8' });
  await grade(first, chloe, { comment: 'Was away' });
  expect((await grade(letters, anna, { value: 'b' })).body.value).toBe('B');
  expect((await grade(words, chloe, { value: 'needs  SUPPORT' })).body.value).toBe('needsSupport');
  expect((await grade(letters, bence, { value: '9' })).body.code).toBe('notALetter');

  const { items, children: rows } = await book();
  expect(rows.map((row) => row.average)).toEqual(['8.50', '8.00', null]);
  expect(items.map((item) => item.average)).toEqual([null, null, '8.00', '8.50']);
});

it('changes a value and a comment apart, also at the same moment, and forgets an emptied grade', async () => {
  const { add, grade, book, children } = await classroom();
  const [test, anna] = [await add(), children[0]];
  await Promise.all([grade(test, anna, { value: '7' }), grade(test, anna, { comment: 'Counts to 20' })]);
  expect((await book()).items[0].grades).toMatchObject([{ value: '7', comment: 'Counts to 20' }]);
  expect((await grade(test, anna, { value: '' })).body).toMatchObject({ value: null, comment: 'Counts to 20' });
  await grade(test, anna, { comment: null });
  expect((await book()).items[0].grades).toEqual([]);
});

it('adds a retried assessment once, and keeps the scale of one that has grades', async () => {
  const { manager, add, grade, book, children } = await classroom();
  const id = randomUUID();
  await add('letter', { id });
  const test = await add('num10', { id });
  await grade(test, children[0], { value: '7' });
  const edit = (body) => manager.attempt(gradebookApi.update, { params: { id }, body: { ...test, ...body } });
  expect((await edit({ scale: 'letter' })).body.fields).toEqual({ scale: 'scaleInUse' });
  await edit({ name: 'Shapes' });
  expect((await book()).items).toMatchObject([{ name: 'Shapes', scale: 'num10', average: '7.00' }]);
  await manager.call(gradebookApi.remove, { params: { id } });
  expect(await book()).toMatchObject({ items: [], children: [{ average: null }, {}, {}] });
});

it("keeps a moved child's grades with her old class, and grades no child of another class", async () => {
  const { manager, add, grade, book, children, addClass, addChild } = await classroom();
  const [test, anna, owls] = [await add(), children[0], await addClass('Owls')];
  await grade(test, anna, { value: '9' });
  await manager.call(childrenApi.move, { body: { childIds: [anna.id], classId: owls.id, from: '2027-02-10' } });
  expect((await book()).children[0]).toMatchObject({ id: anna.id, left: true, average: '9.00' });
  expect((await book({ classId: owls.id })).children).toMatchObject([{ id: anna.id, left: false, average: null }]);
  expect((await grade(test, anna, { value: '10' })).status).toBe(200);
  expect((await grade(test, await addChild(owls.id), { value: '10' })).status).toBe(403);
});

it('adds no assessment to an archived class', async () => {
  const { manager, add, addClass } = await classroom();
  const owls = await addClass('Owls');
  await manager.call(classesApi.update, { params: owls, body: { archived: true } });
  await expect(add('num10', { classId: owls.id })).rejects.toThrow('classArchived');
});

it("pages the assessments, while a child's average covers them all", async () => {
  const { add, grade, book, children } = await classroom();
  for (let n = 0; n < 13; n++) await grade(await add(), children[0], { value: n ? '10' : '1' });
  const first = await book();
  const second = await book({ cursor: first.next });
  expect(new Set([...first.items, ...second.items].map((item) => item.id)).size).toBe(13);
  expect([first.children[0].average, second.children[0].average, second.next]).toEqual(['9.31', '9.31', undefined]);
});

it('overwrites no grade or comment that the sender has not seen, and takes a repeat', async () => {
  const { add, grade, book, children } = await classroom();
  const test = await add();
  const give = (body) => grade(test, children[0], body);
  await give({ value: '9', comment: 'Quick' });
  expect((await give({ value: '09', seen: { value: null } })).status).toBe(200);
  expect((await give({ value: '5', seen: { value: null } })).body.theirs).toEqual({ value: '9' });
  expect((await give({ comment: 'Slow', seen: { comment: null } })).body.theirs).toEqual({ comment: 'Quick' });
  expect((await book()).items[0].grades).toMatchObject([{ value: '9', comment: 'Quick' }]);
  expect((await give({ value: '5', seen: { value: '9' } })).body).toMatchObject({ value: '5', comment: 'Quick' });
});
