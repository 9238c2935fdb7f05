import '@/src/services/polyfills';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { use, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ToastHost } from '@/components/ui/Toast';
import { startCrashReports } from '@/src/features/crashes/start';
import { restoreStartPlace } from '@/src/features/frame/start-place';
import { LanguageProvider, restoreLanguage } from '@/src/locales/language';
import { keepAppOffline } from '@/src/services/offline-app';
import { queryClient } from '@/src/services/queries';
import { watchReachability } from '@/src/services/reachability';
import { restoreServer, useServerChoice } from '@/src/services/server-choice';
import { restoreSession } from '@/src/services/session';
import { restoreLocation } from '@/src/state/workspace';
import { loadFonts } from '@/src/theme/fonts';
import { colors } from '@/src/theme/tokens';
import { ServerScreen } from './ServerScreen';

let restored: Promise<unknown> | undefined;

/** Reads what the device has stored. None of it waits for the network. */
const restore = () =>
  (restored ??= Promise.allSettled([
    loadFonts(),
    restoreLanguage(),
    restoreServer().then(restoreSession),
    restoreLocation(),
    restoreStartPlace(),
  ]));

/** On the web React holds lazy routes back for 300 ms. Restoring inside that wait spares the routes below a second one. */
const SUSPENDS = Platform.OS === 'web';

export function RootLayout() {
  if (SUSPENDS) use(restore());
  const [ready, setReady] = useState(SUSPENDS);
  const needsServer = useServerChoice((choice) => choice.asking);
  const hasServer = ready && !needsServer;
  useEffect(() => {
    void restore()
      .then(() => setReady(true))
      .then(keepAppOffline);
  }, []);
  useEffect(() => (hasServer ? watchReachability() : undefined), [hasServer]);
  useEffect(() => (hasServer ? startCrashReports() : undefined), [hasServer]);
  if (!ready) return null;
  return (
    <LanguageProvider>
      <QueryClientProvider client={queryClient}>
        {needsServer ? (
          <ServerScreen />
        ) : (
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.deepNavy } }} />
        )}
        <ToastHost />
      </QueryClientProvider>
    </LanguageProvider>
  );
}
