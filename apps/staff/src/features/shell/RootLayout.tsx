import '@/src/services/polyfills';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { ToastHost } from '@/components/ui/Toast';
import { startCrashReports } from '@/src/features/crashes/start';
import { restoreLanguage } from '@/src/locales/language';
import { keepAppOffline } from '@/src/services/offline-app';
import { queryClient } from '@/src/services/queries';
import { watchReachability } from '@/src/services/reachability';
import { restoreSession } from '@/src/services/session';
import { restoreLocation } from '@/src/state/workspace';
import { loadFonts } from '@/src/theme/fonts';
import { colors } from '@/src/theme/tokens';

let restored: Promise<unknown> | undefined;

/** Reads what the device has stored. None of it waits for the network. */
const restore = () =>
  (restored ??= Promise.allSettled([loadFonts(), restoreLanguage(), restoreSession(), restoreLocation()]));

export function RootLayout() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void restore()
      .then(() => setReady(true))
      .then(keepAppOffline);
    return watchReachability();
  }, []);
  useEffect(() => startCrashReports(), []);
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.deepNavy } }} />
      <ToastHost />
    </QueryClientProvider>
  );
}
