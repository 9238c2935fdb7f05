import type { Profile } from '@rollbook/core/accounts/schema';
import * as z from 'zod';
import { CACHE_PREFIX, readStored, removeStored, writeStored } from '@/src/services/storage';
import { useSession } from '@/src/state/session';
import { homeFor, menuFor } from './menu';

const SECTION_KEY = `${CACHE_PREFIX}section`;
/** Stored, because signing in with a provider leaves the page and comes back. */
const WANTED_KEY = 'wantedAddress';
/** Long enough to sign in, and too short to meet the next person at a shared tablet. */
const WANTED_FOR_MS = 10 * 60_000;

const wantedSchema = z.object({ href: z.string().regex(/^\/\w/), at: z.number() });

/** The item of the menu that was open last. A sign-out forgets it. */
let section: string | undefined;
let wanted: z.output<typeof wantedSchema> | undefined;

const ignore = () => undefined;

export async function restoreStartPlace() {
  [section, wanted] = await Promise.all([readStored(SECTION_KEY, z.string()), readStored(WANTED_KEY, wantedSchema)]);
}

useSession.subscribe((now, before) => {
  if (before.profile && !now.profile) section = undefined;
});

export function rememberSection(href: string) {
  if (href === section) return;
  section = href;
  writeStored(SECTION_KEY, href).catch(ignore);
}

/** The address that somebody opened before signing in. */
const wantedAddress = () => (wanted && Date.now() - wanted.at < WANTED_FOR_MS ? wanted.href : undefined);

export function rememberWantedAddress(href: string) {
  wanted = { href, at: Date.now() };
  writeStored(WANTED_KEY, wanted).catch(ignore);
}

export function forgetWantedAddress() {
  if (wanted) removeStored(WANTED_KEY).catch(ignore);
  wanted = undefined;
}

/** Where the app's own address leads: to sign-in, Create institution, the address that was opened, or a section. */
export function landingAddress(profile: Profile | null): string {
  if (!profile) return '/sign-in';
  const { workspace } = profile;
  if (!workspace) return '/welcome';
  return wantedAddress() ?? menuFor(workspace).find((item) => item.href === section)?.href ?? homeFor(workspace);
}
