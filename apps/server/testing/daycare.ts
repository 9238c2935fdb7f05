import { randomUUID } from 'node:crypto';
import { accountsApi } from '@rollbook/core/accounts/api';
import { childrenApi } from '@rollbook/core/children/api';
import { classesApi } from '@rollbook/core/classes/api';
import { contactsApi } from '@rollbook/core/contacts/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { staffApi } from '@rollbook/core/staff/api';
import { client } from './client';

export const PASSWORD = 'correct horse battery';

const GIVEN =
  'Anna Bence Chloe Daniel Eleni Filip Greta Hugo Iris Jakub Klára Lili Máté Nikos Olga Petr Réka Sofia Tomáš Vera Yannis Zita Zoe Adam'.split(
    ' ',
  );
const FAMILY =
  'Adler Baker Carter Dunn Evans Fischer Green Hill Irving Jones King Lang Moss Novák Oakes Price Quinn Reed Stone Tóth Upton Vance West Young'.split(
    ' ',
  );

export const newEmail = (name = 'user') => `${name}-${randomUUID().slice(0, 8)}@example.com`;

export async function signUp(url, { name = 'Marta Manager', email = newEmail(), ...rest } = {}) {
  const tokens = await client(url).call(accountsApi.signUp, { body: { name, email, password: PASSWORD, ...rest } });
  return { ...client(url, tokens), name, email, userId: tokens.userId };
}

/** Little Oaks, made through the API: a manager, a location, and the class Bees with children who have a parent each. */
export async function daycare(url, { timeZone = 'Europe/Prague', children: count = 3, startsOn = '2026-09-01' } = {}) {
  const manager = await signUp(url);
  const institution = await manager.call(institutionApi.create, {
    body: { name: 'Little Oaks', currency: 'EUR', locationName: 'Vinohrady', timeZone },
  });
  const [location] = (await manager.call(institutionApi.locations)).items;
  let born = 0;

  const addClass = (name, locationId = location.id) => manager.call(classesApi.create, { body: { name, locationId } });

  function addChild(classId, overrides = {}) {
    const n = born++;
    const [firstName, lastName] = [GIVEN[(n + Math.floor(n / 24)) % 24], FAMILY[n % 24]];
    const parents = [{ name: `Pat ${lastName}`, email: newEmail('parent'), phone: `+420601${555000 + n}` }];
    return manager.call(childrenApi.create, {
      body: { classId, firstName, lastName, birthDate: '2022-05-04', startsOn, parents, ...overrides },
    });
  }

  async function addMember(role, classIds, name) {
    const email = newEmail(role);
    const member = await manager.call(staffApi.invite, { body: { email, role, locationIds: [location.id], classIds } });
    return { ...(await signUp(url, { name, email, inviteToken: member.inviteToken } as object)), memberId: member.id };
  }

  /** A client that acts with a parent's private link. */
  async function parentOf(child, position = 0) {
    const parentId = child.parentIds[position];
    const link = await manager.call(contactsApi.link, { params: { id: parentId } });
    return { ...client(url, { accessToken: link.token }), parentId, url: link.url };
  }

  const bees = await addClass('Bees');
  const children = [];
  while (children.length < count) children.push(await addChild(bees.id));

  return {
    manager,
    institution,
    location,
    bees,
    children,
    addClass,
    addChild,
    parentOf,
    addTeacher: (classIds = [bees.id], name = 'Tereza Teacher') => addMember('teacher', classIds, name),
    addManager: (name = 'Milan Manager') => addMember('manager', [], name),
  };
}
