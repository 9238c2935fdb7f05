import { randomUUID } from 'node:crypto';
import { chatApi } from '@rollbook/core/chat/api';
import { deletionApi } from '@rollbook/core/deletion/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { expect, it } from 'vitest';
import { newEmail } from '#testing/daycare';
import { useTestServer } from '#testing/harness';

const server = useTestServer({ DAILY_BACKUPS: '0' });
const [KEPT, GONE] = ['Ask Jan Novák', 'Ask *** ***'];

/** Each of `postTo` and `writeTo` types the name once, and gives a function that reads the text again. */
async function open() {
  const oaks = await server.daycare({ children: 0 });
  const { manager } = oaks;
  return {
    ...oaks,
    owls: await oaks.addClass('Owls'),
    add: (group, firstName, parent = `Parent of ${firstName}`) =>
      oaks.addChild(group.id, { firstName, lastName: 'Novák', parents: [{ name: parent, email: newEmail() }] }),
    async postTo(group) {
      const { id } = await manager.call(postsApi.create, { body: { classId: group.id, type: 'text', body: KEPT } });
      return async () => (await manager.call(postsApi.read, { params: { id } })).body;
    },
    async writeTo(child) {
      const params = { id: (await manager.call(chatApi.start, { body: { childId: child.id } })).id };
      await manager.call(chatApi.send, { params, body: { clientId: randomUUID(), body: KEPT } });
      return async () => (await manager.call(chatApi.messages, { params })).items[0].body;
    },
    async afterErasing(endpoint, id, texts, caller = manager) {
      await caller.call(endpoint, { params: { id } });
      server.setNow('2027-03-09T08:00:00Z');
      await server.runJob('erasure');
      return Promise.all(texts.map((read) => read()));
    },
  };
}

it("takes a child's name out of the child's own class, and leaves it in the namesake's and in any other", async () => {
  const { bees, owls, add, addClass, postTo, writeTo, afterErasing } = await open();
  const [jan, namesake, classmate] = [await add(bees, 'Jan'), await add(owls, 'Jan'), await add(bees, 'Petr')];
  const own = [await postTo(bees), await writeTo(classmate)];
  const others = [await postTo(owls), await writeTo(namesake), await postTo(await addClass('Foxes'))];
  const texts = await afterErasing(deletionApi.recordForChild, jan.id, [...own, ...others]);
  expect(texts).toEqual([GONE, GONE, KEPT, KEPT, KEPT]);
});

it("takes a parent's name out of the own family only, when the namesake's child is in the same class", async () => {
  const { bees, add, postTo, writeTo, afterErasing } = await open();
  const [eva, ida] = [await add(bees, 'Eva', 'Jan Novák'), await add(bees, 'Ida', 'Jan Novák')];
  const texts = [await writeTo(eva), await writeTo(ida), await postTo(bees)];
  expect(await afterErasing(deletionApi.recordForParent, eva.parentIds[0], texts)).toEqual([GONE, KEPT, KEPT]);
});

it('leaves the name of a child who is named after the erased parent', async () => {
  const { bees, add, postTo, writeTo, afterErasing } = await open();
  const son = await add(bees, 'Jan', 'Jan Novák');
  const texts = [await writeTo(son), await postTo(bees)];
  expect(await afterErasing(deletionApi.recordForParent, son.parentIds[0], texts)).toEqual([KEPT, KEPT]);
});

it("takes a teacher's name out of the classes taught, and leaves it to a parent in another", async () => {
  const { bees, owls, add, addTeacher, postTo, afterErasing } = await open();
  const teacher = await addTeacher([bees.id], 'Jan Novák');
  await add(owls, 'Eva', 'Jan Novák');
  const texts = [await postTo(bees), await postTo(owls)];
  expect(await afterErasing(deletionApi.requestOwn, undefined, texts, teacher)).toEqual([GONE, KEPT]);
});
