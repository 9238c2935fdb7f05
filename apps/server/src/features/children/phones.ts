import type { CountryCode } from 'libphonenumber-js';

export type PhoneReader = (typed: string, country: string | null) => string | null;

/** Loads the numbering plans on first use. The reader gives E.164, or null for what cannot be a phone number. */
export async function loadPhoneReader(): Promise<PhoneReader> {
  const { parsePhoneNumberFromString } = await import('libphonenumber-js/min');
  return (typed, country) => {
    const phone = parsePhoneNumberFromString(typed, {
      defaultCountry: (country ?? undefined) as CountryCode | undefined,
      extract: false,
    });
    return phone?.isPossible() ? phone.number : null;
  };
}
