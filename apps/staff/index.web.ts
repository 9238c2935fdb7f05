// Fast Refresh needs this to be the first import.
import '@expo/metro-runtime';
// This makes `import()` work, which fetches the language.
import 'expo';
import { storedCopiesRead } from '@/src/features/attendance/sync/start';
import { landingAddress } from '@/src/features/frame/start-place';
import { restoreDevice } from '@/src/features/shell/start-up';
import { useSession } from '@/src/state/session';

/** The router starts once the device's data is at hand, so that its first render is the finished screen. */
async function start() {
  await restoreDevice();
  await storedCopiesRead();
  if (location.pathname === '/') history.replaceState(null, '', landingAddress(useSession.getState().profile));
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would make it a file of its own.
  require('expo-router/entry');
}

void start();
