import { childFaults, type ContactInput } from '@rollbook/core/children/schema';
import { tidy } from '@rollbook/core/shared/text';
import type { CountryCode } from 'libphonenumber-js';

export type PhoneReader = (typed: string, country: string | null) => string | null;

/** Loads the numbering plans on first use. The reader gives E.164, or null for what cannot be a phone number. */
export async function loadPhoneReader(): Promise<PhoneReader> {
  const { isValidPhoneNumber, parsePhoneNumberFromString } = await import('libphonenumber-js/max');
  return (typed, country) => {
    const text = tidy(typed);
    const phone = parsePhoneNumberFromString(text, {
      defaultCountry: (country ?? undefined) as CountryCode | undefined,
      extract: false,
    });
    if (!phone || phone.isValid()) return phone?.number ?? null;
    // A local number must fit its country's plan, or a foreign one typed without + would get the wrong prefix.
    // One with its prefix may lie in a range that is newer than the plans, unless it is plainly a digit short or long.
    const prefixIsSure = text.startsWith('+') || phone.countryCallingCode === '1';
    const isDigitOff = [`${phone.number}0`, phone.number.slice(0, -1)].some((number) => isValidPhoneNumber(number));
    return prefixIsSure && phone.isPossible() && !isDigitOff ? phone.number : null;
  };
}

/** The contacts with their phones in E.164, or a 422 on the first that is no phone number. Those in `stored` always pass. */
export async function withFullPhones(
  contacts: ContactInput[],
  country: string | null,
  stored: (string | null)[],
): Promise<ContactInput[]> {
  const readPhone = await loadPhoneReader();
  return contacts.map((contact, position) => {
    const phone = contact.phone && (stored.includes(contact.phone) ? contact.phone : readPhone(contact.phone, country));
    if (contact.phone && !phone) throw childFaults.badPhone({ field: `parents.${position}.phone` });
    return { ...contact, phone };
  });
}
