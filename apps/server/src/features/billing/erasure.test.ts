import { deletionApi } from '@rollbook/core/deletion/api';
import { expect, it } from 'vitest';
import { FEES, withBilling } from '#testing/billing';
import { newEmail } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { allRows } from '#testing/traces';

const server = useTestServer({ DAILY_BACKUPS: '0' });
const lines = (...descriptions) => descriptions.map((description) => ({ ...FEES[0], description }));

async function open() {
  const oaks = withBilling(await server.daycare({ children: 1 }));
  return {
    ...oaks,
    said: async (invoice) => (await oaks.detail(invoice)).lines.map(({ description }) => description),
    request: (name, id) => oaks.manager.call(deletionApi[name], { params: { id } }),
    async erase() {
      server.setNow('2027-03-09T08:00:00Z');
      await server.runJob('erasure');
    },
  };
}

it("takes out a payer's name with the request, and no month or daughter", async () => {
  const oaks = await open();
  const parents = [{ name: 'Maria Papadaki', email: newEmail(), phone: '+420777123456' }];
  const child = await oaks.addChild(oaks.bees.id, { firstName: 'Eleni', lastName: 'Papadaki', parents });
  const kept = ['Tuition for March', 'Eleni Papadaki'];
  const own = await oaks.sent({
    childId: child.id,
    dueDate: '2027-03-03',
    lines: lines(...kept, 'Ask Maria, 777 123 456'),
  });
  await oaks.request('recordForParent', child.parentIds[0]);
  for (const step of [() => server.setNow('2027-03-04T08:00:00Z'), oaks.erase]) {
    await step();
    expect(await oaks.said(own)).toEqual([...kept, 'Ask ***, ***']);
    expect(await oaks.detail(own)).toMatchObject({ childName: 'Eleni Papadaki', payerName: null, remindersSent: 0 });
  }
});

it("takes out a child's name in every form, and leaves the sister's and a namesake's", async () => {
  const oaks = await open();
  const parents = [{ name: 'Eva Malá', email: newEmail() }];
  const add = (firstName, lastName, contacts) =>
    oaks.addChild(oaks.bees.id, { firstName, lastName, parents: contacts });
  const [jan, jana] = [await add('Jan', 'Novák', parents), await add('Jana', 'Nováková', parents)];
  const other = await oaks.addChild((await oaks.addClass('Owls')).id, { firstName: 'Jan', lastName: 'Novák' });
  const namesake = await oaks.sent({ childId: other.id, lines: lines('Jan Novák, obědy') });
  const own = await oaks.sent({ childId: jan.id, lines: lines('Jan, plavání') });
  await oaks.step('update', own, {
    lines: lines('Školné za Jana Nováka', 'Sleva, Jana Nováková'),
    dueDate: '2027-03-03',
  });
  const sisters = await oaks.sent({ childId: jana.id, lines: lines('Jana Nováková', 'Jana, obědy', 'Výlet s Janem') });
  const strangers = await oaks.sent({ lines: lines('Dárek, Jan Novák') });
  await oaks.step('update', strangers, { lines: lines('Jan Malý'), dueDate: strangers.dueDate });
  await oaks.draft({ childId: jan.id });

  await oaks.request('recordForChild', jan.id);
  server.setNow('2027-03-04T08:00:00Z');
  expect(await oaks.detail(own)).toMatchObject({
    number: 'INV-0002',
    total: '600.00',
    childName: null,
    remindersSent: 0,
  });
  expect(await oaks.said(own)).toEqual(['Školné za *** ***', 'Sleva, Jana Nováková']);
  expect(await oaks.invoices({ status: 'draft' })).toEqual([]);
  await oaks.erase();
  expect(await oaks.said(sisters)).toEqual(['Jana Nováková', 'Jana, obědy', 'Výlet s ***']);
  expect([await oaks.said(strangers), await oaks.said(namesake)]).toEqual([['Jan Malý'], ['Jan Novák, obědy']]);
  expect(JSON.stringify((await allRows(server.app)).invoiceLog)).not.toMatch(/Jan[ ,]/);
});
