import { childrenApi } from '@rollbook/core/children/api';
import { closuresApi } from '@rollbook/core/closures/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { addDays } from '@rollbook/core/shared/dates';
import { appIsKept, button, expect, expectAccessible, field, shown, signIn, test, today } from './support';

const dialog = (page) => page.getByRole('dialog').last();
const group = (page, name) => page.getByRole('group', { name, exact: true });

async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}: `))
    .last()
    .click();
  await button(dialog(page), option).click();
}

test('a manager adds a class and a child, edits her, moves several children and archives a class', async ({
  page,
  product,
}) => {
  const { manager, bees } = await product.daycare();
  await signIn(page, manager);
  await button(page, 'Classes').click();
  await button(page, 'Add class').click();
  await field(page, 'Class name').fill('Owls');
  await button(page, 'Save').click();
  await expect(button(page, 'Owls 0 children')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Owls 0 children').click();
  await expect(button(page, 'Import a class list')).toBeVisible();
  await button(page, 'Add child').click();
  await field(page, 'First name').fill('Ema');
  await field(page, 'Last name').fill('Mala');
  await field(page, 'Date of birth').fill('4. 5. 2022');
  await button(page, 'Add a parent or contact').click();
  await field(page, 'Full name').fill('Jana Malá');
  await field(page, 'Email').fill('jana@example.com');
  await field(page, 'Phone').fill('601');
  await button(page, 'Save').click();
  await expect(shown(page, /This is not a phone number/)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Phone').fill('601 123 456');
  await button(page, 'Save').click();
  await expect(shown(dialog(page), 'jana@example.com · +420601123456')).toBeVisible();
  await expect(shown(dialog(page), 'Not emailed')).toBeVisible();
  await expect(button(page, 'Private link: Jana Malá')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, 'Ema Mala').click();
  await button(page, 'Edit').click();
  await field(page, 'Last name').fill('Malá');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Ema Malá' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Ema Malá')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Edit: Bees').click();
  await button(page, 'Archive class').click();
  await expect(shown(page, /This class still has children/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Bees 3 children').click();
  await button(page, 'Choose several').click();
  await button(page, 'Anna Adler').click();
  await button(page, 'Left').click();
  await button(page, 'Save').click();
  await expect(button(group(page, 'Have left'), /^Anna Adler Last day/)).toBeVisible();
  await button(page, 'Choose several').click();
  await button(group(page, '2 children'), 'Select all').click();
  await expectAccessible(page);
  await button(page, 'Move to class').click();
  await choose(page, 'Class', 'Owls');
  await button(page, 'Save').click();
  await expect(group(page, '2 children')).toHaveCount(0);
  await button(page, 'Back').click();

  await button(page, 'Edit: Bees').click();
  await button(page, 'Archive class').click();
  await expect(shown(page, 'ARCHIVED')).toBeVisible();
  await expect(button(page, 'Owls 3 children')).toBeVisible();
  const yesterday = await manager.call(childrenApi.list, { query: { classId: bees.id, date: addDays(today(), -1) } });
  expect(yesterday.items).toHaveLength(3);
  await button(page, 'Edit: Bees').click();
  await button(page, 'Restore class').click();
  await expect(button(page, 'Bees 0 children')).toBeVisible();
});

test('a manager adds a location with a closure, and the switcher filters the classes', async ({ page, product }) => {
  const { manager } = await product.daycare({ children: 1 });
  await signIn(page, manager);
  await page.goto('/location');
  await button(page, 'Add location').click();
  await field(page, 'Location name').fill('Plaka');
  await button(page, /^Time zone: /).click();
  await field(page, 'Search').fill('greece');
  await button(page, 'Europe/Athens · Greece').click();
  await expect(button(page, 'Country: Greece')).toBeVisible();
  await button(page, 'Sat').click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, /^Plaka/).click();
  await expect(shown(page, 'Mon, Tue, Wed, Thu, Fri, Sat')).toBeVisible();
  await button(page, 'Add closure').click();
  await field(page, 'Name').fill('Independence Day');
  await field(page, 'First closed day').fill('25/3/2099');
  await button(page, 'Save').click();
  await expect(button(page, 'Independence Day 25 Mar 2099')).toBeVisible();
  await expectAccessible(page);
  const plaka = (await manager.call(institutionApi.locations)).items.find(({ name }) => name === 'Plaka');
  const { items } = await manager.call(closuresApi.list, { query: { locationId: plaka.id } });
  expect(items).toMatchObject([{ from: '2099-03-25', to: '2099-03-25' }]);
  await button(page, /^Independence Day/).click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(shown(page, /^No closures ahead/)).toBeVisible();

  await page.goto('/classes');
  await expect(shown(page, 'No classes yet — add your first class')).toBeVisible();
  await choose(page, 'Location', 'Vinohrady');
  await expect(button(page, 'Bees 1 child')).toBeVisible();
});

test('a teacher reads her class with the server down, with namesakes told apart', async ({ page, product }) => {
  const { bees, addChild, addClass, addTeacher } = await product.daycare({ children: 1 });
  await addClass('Owls');
  await addChild(bees.id, { firstName: 'Anna', lastName: 'Adler', birthDate: '2023-01-02' });
  await addChild(bees.id, { firstName: 'Ota', lastName: 'Late', startsOn: '2099-03-02' });
  await signIn(page, await addTeacher());
  await page.goto(`/class/${bees.id}`);
  await expect(button(page, 'Anna Adler Born 2 Jan 2023')).toBeVisible();
  await appIsKept(page);
  await product.stop();

  await page.goto('/classes');
  await expect(button(page, 'Bees 2 children')).toBeVisible();
  await expect(button(page, /Owls|Add class|^Edit/)).toHaveCount(0);
  await button(page, 'Bees 2 children').click();
  await expect(button(page, 'Anna Adler Born 4 May 2022')).toBeVisible();
  await expect(button(group(page, 'Starting later'), 'Ota Late From 2 Mar 2099')).toBeVisible();
  await expect(shown(page, 'Children who have left show when you are online')).toBeVisible();
  await expect(button(page, /Add child|Choose several|^Edit/)).toHaveCount(0);
  await expectAccessible(page);
});
