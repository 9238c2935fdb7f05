import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

/** Keys under this prefix are copies of server data: sign-out wipes them, and full storage may drop them. */
export const CACHE_PREFIX = 'cache/';

/** Stored data is checked when it is read. What does not fit counts as missing. */
export async function readStored<Schema extends z.ZodType>(
  key: string,
  schema: Schema,
): Promise<z.output<Schema> | undefined> {
  try {
    return schema.safeParse(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null')).data;
  } catch {
    return undefined;
  }
}

export const writeStored = (key: string, value: unknown) => AsyncStorage.setItem(key, JSON.stringify(value));

export const removeStored = (key: string) => AsyncStorage.removeItem(key);

export async function wipeCache() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(CACHE_PREFIX)));
}
