import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { ToastHost } from '@/components/ui/Toast';
import { startCrashReports } from '@/src/features/crashes/start';
import { LanguageProvider } from '@/src/locales/language';
import { keepAppOffline } from '@/src/services/offline-app';
import { noteFirstRender } from '@/src/services/paint';
import { queryClient } from '@/src/services/queries';
import { watchReachability } from '@/src/services/reachability';
import { useServerChoice } from '@/src/services/server-choice';
import { colors } from '@/src/theme/tokens';
import { AfterFirstPaint } from './AfterFirstPaint';
import { ServerScreen } from './ServerScreen';
import { restoreDevice, useIsRestored } from './start-up';

function Background() {
  useEffect(() => keepAppOffline(), []);
  useEffect(() => watchReachability(), []);
  useEffect(() => startCrashReports(), []);
  return null;
}

export function RootLayout() {
  const isRestored = useIsRestored();
  const needsServer = useServerChoice((choice) => choice.asking);
  useEffect(() => void restoreDevice().then(noteFirstRender), []);
  if (!isRestored) return null;
  return (
    <LanguageProvider>
      <QueryClientProvider client={queryClient}>
        {needsServer ? (
          <ServerScreen />
        ) : (
          <>
            <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.deepNavy } }} />
            <AfterFirstPaint>
              <Background />
            </AfterFirstPaint>
          </>
        )}
        <ToastHost />
      </QueryClientProvider>
    </LanguageProvider>
  );
}
