import '@/src/services/polyfills';
// A form's messages must be fault codes, whichever schema is loaded first.
import '@rollbook/core/shared/issue-codes';
import { create } from 'zustand';
import { syncEachMember } from '@/src/features/attendance/sync/start';
import { restoreStartPlace } from '@/src/features/frame/start-place';
import { restoreLanguage } from '@/src/locales/language';
import { restoreServer } from '@/src/services/server-choice';
import { restoreSession } from '@/src/services/session';
import { restoreLocation } from '@/src/state/workspace';
import { loadFonts } from '@/src/theme/fonts';

export const useIsRestored = create(() => false);

let restored: Promise<void> | undefined;

/** Reads what the device has stored. None of it waits for the network. */
export const restoreDevice = () =>
  (restored ??= Promise.allSettled([
    loadFonts(),
    restoreLanguage(),
    restoreServer().then(restoreSession).finally(syncEachMember),
    restoreLocation(),
    restoreStartPlace(),
  ]).then(() => useIsRestored.setState(true)));
