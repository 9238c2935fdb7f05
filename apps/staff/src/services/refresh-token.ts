import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';

/** Where the refresh token lives: on a phone, in the keychain. */
export const refreshToken = {
  headers: {} as Record<string, string>,
  read: async (): Promise<string | undefined> => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  async keep(token: string | undefined) {
    // Overwriting an item would keep the accessibility that it has.
    await SecureStore.deleteItemAsync(KEY);
    // No backup carries the token to another device, and a locked phone can still finish syncing.
    const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (token) await SecureStore.setItemAsync(KEY, token, { keychainAccessible });
  },
};
