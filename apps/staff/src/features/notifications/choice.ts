import * as z from 'zod';
import { readStored, writeStored } from '@/src/services/storage';

const keyOf = (userId: string) => `notifications/${userId}`;

export const readChoice = (userId: string) => readStored(keyOf(userId), z.boolean());

/** Each user of a device chooses separately. Until a user has chosen, the system's permission decides alone. */
export const wantsNotifications = async (userId: string) => (await readChoice(userId)) ?? true;

export const chooseNotifications = (userId: string, wanted: boolean) => writeStored(keyOf(userId), wanted);
