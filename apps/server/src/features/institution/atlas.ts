import type { institutionApi } from '@rollbook/core/institution/api';
import { institutionFaults, type LocationInput } from '@rollbook/core/institution/schema';
import type { Language } from '@rollbook/core/locales/languages';
import type { Output } from '@rollbook/core/shared/endpoint';
import { faults } from '@rollbook/core/shared/faults';

const loadAtlas = () => import('countries-and-timezones');

export async function countryOfZone(timeZone: string): Promise<string | null> {
  return (await loadAtlas()).getCountryForTimezone(timeZone)?.id ?? null;
}

/** A blank country becomes the time zone's, and an unknown one is refused. */
export async function withCountry<Input extends LocationInput>(location: Input): Promise<Input> {
  if (!location.country) return { ...location, country: await countryOfZone(location.timeZone) };
  if (!(await loadAtlas()).getCountry(location.country)) throw faults.badValue({ field: 'country' });
  return location;
}

const currencyCodes = () => Intl.supportedValuesOf('currency');

export function requireCurrency(code: string) {
  if (!currencyCodes().includes(code)) throw institutionFaults.badCurrency({ field: 'currency' });
}

export async function listAtlas(language: Language): Promise<Output<typeof institutionApi.places>> {
  const atlas = await loadAtlas();
  const countryOf = (zone: string) => atlas.getCountryForTimezone(zone)?.id ?? null;
  // Intl keeps old spellings (Asia/Calcutta), which get today's. An alias in another country (Europe/Oslo) stays itself.
  const current = (zone: string) => {
    const target = atlas.getTimezone(zone)?.aliasOf;
    return target && countryOf(target) === countryOf(zone) ? target : zone;
  };
  const zones = [...new Set([...Intl.supportedValuesOf('timeZone').map(current), 'UTC'])].sort();
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const currencyNames = new Intl.DisplayNames(language, { type: 'currency' });
  return {
    currencies: currencyCodes().map((code) => ({ code, name: currencyNames.of(code) ?? code })),
    timeZones: zones.map((name) => ({ name, country: countryOf(name) })),
    countries: Object.keys(atlas.getAllCountries()).map((code) => ({ code, name: names.of(code) ?? code })),
  };
}
