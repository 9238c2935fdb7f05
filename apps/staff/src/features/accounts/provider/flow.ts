import { accountsApi } from '@rollbook/core/accounts/api';
import { oidcFaults } from '@rollbook/core/accounts/oidc';
import { language } from '@rollbook/core/shared/fields';
import { Platform } from 'react-native';
import * as z from 'zod';
import { currentLanguage } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { change } from '@/src/services/queries';
import { readStored, removeStored, writeStored } from '@/src/services/storage';
import { useSession } from '@/src/state/session';
import { enter, pickedLanguage } from '../sign-in';
import { visitProvider } from './visit';

/** On the disk, as a browser unloads the app meanwhile and a phone may. */
const KEY = 'providerAttempt';

const begunSchema = z.object({
  attempt: z.string(),
  inviteToken: z.string().optional(),
  /** The account that is connecting the provider. Without one it is a sign-in. */
  userId: z.string().optional(),
  language: language.optional(),
});
export type Begun = z.output<typeof begunSchema>;

export async function takeBegun(): Promise<Begun | undefined> {
  const begun = await readStored(KEY, begunSchema);
  await removeStored(KEY);
  return begun;
}

export async function finish(begun: Begun | undefined, answer: string) {
  if (!begun || !answer || begun.userId !== useSession.getState().profile?.user.id) throw oidcFaults.signInExpired();
  const { attempt, inviteToken, userId } = begun;
  if (userId) return change(accountsApi.connectIdentity, { body: { attempt, answer } });
  const body = { provider: 'oidc' as const, attempt, answer, inviteToken, language: begun.language };
  await enter(() => request(accountsApi.signIn, { body }));
}

/** Signs in with the provider, or connects it to the signed-in account. False when it goes on at `/provider`. */
export async function goToProvider(inviteToken?: string): Promise<boolean> {
  const device = Platform.OS === 'web' ? 'web' : 'phone';
  const { url, attempt } = await request(accountsApi.startOidc, { body: { device } });
  const userId = useSession.getState().profile?.user.id;
  // An invitation usually makes a new account, which starts in the language on screen.
  await writeStored(KEY, {
    attempt,
    inviteToken,
    userId,
    language: inviteToken ? currentLanguage() : pickedLanguage(),
  });
  const answer = await visitProvider(url).catch(async (error: unknown) => {
    await removeStored(KEY);
    throw error;
  });
  if (answer === undefined) return false;
  await finish(await takeBegun(), answer);
  return true;
}
