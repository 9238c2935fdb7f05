import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as uuid } from 'uuid';
import { serverNow } from '@/src/state/clock';
import { CACHE_PREFIX } from '../storage';
import type { Device } from './device';
import { lock } from './lock';

/** The platform's storage, lock and clock, for every lane. */
export const device: Device = {
  disk: {
    keys: () => AsyncStorage.getAllKeys(),
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  },
  cachePrefix: CACHE_PREFIX,
  lock,
  now: serverNow,
  newId: () => uuid(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
