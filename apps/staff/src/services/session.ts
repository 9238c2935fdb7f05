import { accountsApi } from '@rollbook/core/accounts/api';
import type { Profile, Tokens } from '@rollbook/core/accounts/schema';
import { replaceEqualDeep } from '@tanstack/react-query';
import * as z from 'zod';
import { restoreClock, setClockOffset } from '@/src/state/clock';
import { useConnection } from '@/src/state/connection';
import { useSession } from '@/src/state/session';
import { onEvent } from './events';
import { request, setCredentials } from './http';
import { onOtherTabWrite } from './other-tabs';
import { firstPaint } from './paint';
import { queryClient } from './queries';
import { refreshToken } from './refresh-token';
import { readStored, removeStored, wipeCache, writeStored } from './storage';

/** Somebody is signed in on this device exactly while this key exists, whatever cookie the browser still holds. */
const SESSION_KEY = 'session';
/** Exists while the server has not heard of a sign-out. */
const SIGN_OUT_KEY = 'signOutOwed';

/** Only what start-up cannot do without is checked, so that no change to the API signs anybody out offline. */
const storedProfile = z.looseObject({
  user: z.looseObject({ id: z.string() }),
  workspace: z
    .looseObject({
      institution: z.looseObject({ enabledModules: z.array(z.string()) }),
      locations: z.array(z.looseObject({})),
      classes: z.array(z.looseObject({})),
    })
    .nullable(),
});
const storedSession = z.object({
  profile: storedProfile.transform((profile) => profile as unknown as Profile),
  /** Stored here by release 0.1.0. */
  clockOffset: z.number().optional(),
});

let signingIn = false;
let owedSignOut: Promise<void> | undefined;
const reads = { begun: 0, shown: 0 };

const actAs = (userId: string, accessToken?: string) =>
  setCredentials({ userId, accessToken, onExpired: () => void leave() });

function forget() {
  setCredentials(undefined);
  useSession.setState({ profile: null });
  queryClient.clear();
}

/** Wipes the cache. Queued edits stay, under their user. */
async function leave() {
  forget();
  await removeStored(SESSION_KEY);
  await wipeCache();
}

function tellServerOfSignOut() {
  async function tell() {
    if (!(await readStored(SIGN_OUT_KEY, z.literal(true)))) return;
    await request(accountsApi.signOut, { body: { refreshToken: await refreshToken.read() } });
    await refreshToken.keep(undefined);
    await removeStored(SIGN_OUT_KEY);
  }
  return (owedSignOut ??= tell()
    .catch(() => undefined)
    .finally(() => (owedSignOut = undefined)));
}

/** Fetches the account, its locations and its classes. Await it after a change to any of them. */
export async function refreshProfile(): Promise<Profile> {
  const read = ++reads.begun;
  const profile = await request(accountsApi.profile);
  if (read < reads.shown) return profile;
  reads.shown = read;
  setClockOffset(Date.parse(profile.serverTime) - Date.now());
  useSession.setState((held) => ({ profile: replaceEqualDeep(held.profile, profile) }));
  const store = () => writeStored(SESSION_KEY, { profile });
  await store()
    .catch(() => wipeCache().then(store))
    .catch(() => undefined);
  return profile;
}

/** Runs a call that answers with tokens, and makes its user the signed-in one. */
export async function signInWith(getTokens: () => Promise<Tokens>): Promise<Profile> {
  signingIn = true;
  try {
    await tellServerOfSignOut();
    const tokens = await getTokens();
    await removeStored(SIGN_OUT_KEY);
    if (useSession.getState().profile?.user.id !== tokens.userId) await leave();
    await refreshToken.keep(tokens.refreshToken);
    actAs(tokens.userId, tokens.accessToken);
    return await refreshProfile();
  } finally {
    signingIn = false;
  }
}

/** Takes effect at once, offline too. */
export async function signOut() {
  await Promise.all([leave(), writeStored(SIGN_OUT_KEY, true).catch(() => undefined)]);
  void tellServerOfSignOut();
}

async function adoptStoredSession() {
  const stored = await readStored(SESSION_KEY, storedSession);
  if (!stored) return forget();
  await restoreClock(stored.clockOffset);
  if (stored.profile.user.id === useSession.getState().profile?.user.id) return;
  forget();
  actAs(stored.profile.user.id);
  useSession.setState({ profile: stored.profile });
  void firstPaint.then(refreshProfile).catch(() => undefined);
}

/** Opens the stored session without waiting for the network, and keeps it in step with the server and other tabs. */
export async function restoreSession() {
  await adoptStoredSession();
  const catchUp = () => {
    if (signingIn) return;
    void (useSession.getState().profile ? refreshProfile().catch(() => undefined) : tellServerOfSignOut());
  };
  void tellServerOfSignOut();
  onOtherTabWrite((key) => key === SESSION_KEY && void adoptStoredSession());
  onEvent('workspace.changed', catchUp);
  onEvent('resumed', catchUp);
  useConnection.subscribe(({ online }) => online && !useSession.getState().profile && catchUp());
}
