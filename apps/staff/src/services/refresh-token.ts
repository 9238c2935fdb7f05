import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';

/** Where the refresh token lives: on a phone, in the keychain. */
export const refreshToken = {
  headers: {} as Record<string, string>,
  read: async (): Promise<string | undefined> => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  keep: (token: string | undefined) =>
    token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY),
};
