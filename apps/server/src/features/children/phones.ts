import { childFaults, type ContactInput } from '@rollbook/core/children/schema';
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
    // A local number must fit its country's plan, or a foreign one typed without + would get the wrong prefix.
    const prefixIsSure = typed.trim().startsWith('+') || phone?.countryCallingCode === '1';
    return phone && (prefixIsSure ? phone.isPossible() : phone.isValid()) ? phone.number : null;
  };
}

/** The contacts with their phones in E.164, or a 422 on the first that is no phone number. */
export async function withFullPhones(contacts: ContactInput[], country: string | null): Promise<ContactInput[]> {
  const readPhone = await loadPhoneReader();
  return contacts.map((contact, position) => {
    const phone = contact.phone && readPhone(contact.phone, country);
    if (contact.phone && !phone) throw childFaults.badPhone({ field: `parents.${position}.phone` });
    return { ...contact, phone };
  });
}
