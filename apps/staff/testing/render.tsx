import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import { useEffect, useMemo } from 'react';
import { startSync } from '@/src/features/attendance/sync/start';
import { LanguageProvider, setLanguage } from '@/src/locales/language';
import { queryClient } from '@/src/services/queries';
import { signInWith, signOut } from '@/src/services/session';
import { setOnline } from '@/src/state/connection';
import { useSession } from '@/src/state/session';
import { WorkspaceContext } from '@/src/state/workspace';
import { startStandIn, type StandIn } from './stand-in';

const focusedScreen: any = { isFocused: () => true, addListener: () => () => undefined, setParams: () => undefined };

function SignedIn({ children }) {
  const { user, workspace } = useSession((state) => state.profile);
  const membership = useMemo(() => ({ ...workspace, user }), [user, workspace]);
  useEffect(() => startSync(user.id), [user.id]);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContext value={focusedScreen}>
        <WorkspaceContext value={membership}>
          <LanguageProvider>{children}</LanguageProvider>
        </WorkspaceContext>
      </NavigationContext>
    </QueryClientProvider>
  );
}

/** Signs in to a stand-in through the app's own session code, starts sync and renders a screen. */
export async function renderSignedIn(screen, api: StandIn = startStandIn()) {
  await signInWith(async () => api.tokens());
  render(screen, { wrapper: SignedIn });
  await act(async () => undefined);
  return api;
}

afterEach(async () => {
  cleanup();
  await signOut();
  await setLanguage('en');
  await AsyncStorage.clear();
  setOnline(true);
});
