import { contactsApi } from '@rollbook/core/contacts/api';
import type { ListedContact } from '@rollbook/core/contacts/schema';
import { loadLanguage } from '@rollbook/core/locales/translator';
import { unique } from '@rollbook/core/shared/collections';
import { printHtml } from '@/src/services/print';
import { change } from '@/src/services/queries';

/** Gives each contact one more link, and prints them in this order. No link that works already is ended. */
export async function printSlips(contacts: ListedContact[], title: string, institution: string) {
  const { slipsHtml } = await import('@rollbook/core/contacts/slips-html');
  await Promise.all(unique(contacts.map((contact) => contact.language)).map(loadLanguage));
  const { items } = await change(contactsApi.addLinks, { body: { parentIds: contacts.map((contact) => contact.id) } });
  const urls = new Map(items.map(({ parentId, url }) => [parentId, url]));
  const slips = contacts.map((contact) => ({ ...contact, url: urls.get(contact.id) ?? '' }));
  await printHtml({ html: slipsHtml(title, institution, slips), name: title });
}
