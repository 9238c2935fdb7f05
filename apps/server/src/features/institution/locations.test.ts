import { institutionApi } from '@rollbook/core/institution/api';
import { expect, it } from 'vitest';
import { signUp } from '#testing/daycare';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

it('offers zones and countries, by their current names, to an account with no institution', async () => {
  const { timeZones, countries } = await (
    await signUp(server.url)
  ).call(institutionApi.places, { query: { language: 'cs' } });
  const countryOf = new Map(timeZones.map(({ name, country }) => [name, country]));
  const zones = ['Europe/Bratislava', 'Europe/Kyiv', 'Asia/Kolkata', 'UTC', 'Asia/Calcutta'];
  expect(zones.map((zone) => countryOf.get(zone))).toEqual(['SK', 'UA', 'IN', null, undefined]);
  expect(countries).toContainEqual({ code: 'GR', name: 'Řecko' });
});

it("reads local phone numbers by the zone's country, until another is chosen", async () => {
  const { manager, addClass, addChild } = await server.daycare({ children: 0 });
  const buda = await manager.call(institutionApi.addLocation, { body: { name: 'Buda', timeZone: 'Europe/Budapest' } });
  expect(buda).toMatchObject({ country: 'HU', openWeekdays: [1, 2, 3, 4, 5] });
  const { id } = await addClass('Owls', buda.id);
  const stored = async (phone) => (await addChild(id, { parents: [{ name: 'Réka', phone }] })).parents[0].phone;
  expect(await stored('06 20 123 4567')).toBe('+36201234567');
  await manager.call(institutionApi.updateLocation, { params: { id: buda.id }, body: { ...buda, country: 'sk' } });
  expect(await stored('0912 123 456')).toBe('+421912123456');
});

it('refuses an unknown zone or country, and a week with no open day', async () => {
  const { manager, location } = await server.daycare({ children: 0 });
  const fields = async (change) =>
    (await manager.attempt(institutionApi.addLocation, { body: { ...location, ...change } })).body.fields;
  expect(await fields({ timeZone: 'Europe/Brno' })).toEqual({ timeZone: 'badTimeZone' });
  expect(await fields({ country: 'XX' })).toEqual({ country: 'badValue' });
  expect(await fields({ openWeekdays: [] })).toEqual({ openWeekdays: 'chooseOne' });
  expect((await manager.call(institutionApi.locations)).items).toEqual([location]);
});
