import { accountsApi } from '@rollbook/core/accounts/api';
import type { Tokens } from '@rollbook/core/accounts/schema';
import type { Language } from '@rollbook/core/locales/languages';
import { useRef } from 'react';
import { setLanguage } from '@/src/locales/language';
import { ApiError } from '@/src/services/api-error';
import { request } from '@/src/services/http';
import { signInWith } from '@/src/services/session';

let picked: Language | undefined;

/** A language that is picked on the way in becomes the account's. Without one, the device takes the account's. */
export const pickForSignIn = (language: Language) => void (picked = language);
export const pickedLanguage = () => picked;

export async function enter(getTokens: () => Promise<Tokens>) {
  await signInWith(getTokens);
  picked = undefined;
  await request(accountsApi.language)
    .then(({ language }) => setLanguage(language))
    .catch(() => undefined);
}

export const requestSession = (email: string, password: string) =>
  request(accountsApi.signIn, { body: { provider: 'password', email, password, language: picked } });

/**
 * For a call that sets a password and uses up a link or an address. If an earlier attempt worked and only its reply was
 * lost, the call is refused, and that password already signs in.
 */
export function useEnterOnce() {
  const unanswered = useRef(false);
  return (getTokens: () => Promise<Tokens>, { email, password }: { email: string; password: string }) =>
    enter(async () => {
      const isRepeat = unanswered.current;
      unanswered.current = true;
      try {
        return await getTokens();
      } catch (error) {
        if (!(error instanceof ApiError) || !['linkDead', 'emailTaken'].includes(error.code)) throw error;
        unanswered.current = isRepeat;
        if (!isRepeat) throw error;
        return requestSession(email, password).catch(() => Promise.reject(error));
      }
    });
}
