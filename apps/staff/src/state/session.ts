import type { Profile } from '@rollbook/core/accounts/schema';
import { create } from 'zustand';

/** The signed-in account as the server last described it. Parts that did not change keep their identity. */
export const useSession = create<{ profile: Profile | null }>(() => ({ profile: null }));
