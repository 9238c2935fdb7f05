import type { institutionApi } from '@rollbook/core/institution/api';
import type { Output } from '@rollbook/core/shared/endpoint';
import type { Language } from '@rollbook/core/shared/strings';

const loadAtlas = () => import('countries-and-timezones');

export async function countryOfZone(timeZone: string): Promise<string | null> {
  return (await loadAtlas()).getCountryForTimezone(timeZone)?.id ?? null;
}

export async function listPlaces(language: Language): Promise<Output<typeof institutionApi.places>> {
  const atlas = await loadAtlas();
  const countryOf = (zone: string) => atlas.getCountryForTimezone(zone)?.id ?? null;
  // Intl keeps old spellings (Asia/Calcutta), which get today's. An alias in another country (Europe/Oslo) stays itself.
  const current = (zone: string) => {
    const target = atlas.getTimezone(zone)?.aliasOf;
    return target && countryOf(target) === countryOf(zone) ? target : zone;
  };
  const zones = [...new Set([...Intl.supportedValuesOf('timeZone').map(current), 'UTC'])].sort();
  const names = new Intl.DisplayNames(language, { type: 'region' });
  return {
    timeZones: zones.map((name) => ({ name, country: countryOf(name) })),
    countries: Object.keys(atlas.getAllCountries()).map((code) => ({ code, name: names.of(code) ?? code })),
  };
}
