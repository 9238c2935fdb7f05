import {
  CommonActions,
  useNavigationState,
  usePreventRemoveContext,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from '@/components/layout/Flex';
import { AboveTabBar } from '@/components/layout/Screen';
import { goToSection, leaveFor } from '@/src/features/frame/navigation';
import { rememberSection } from '@/src/features/frame/start-place';
import { colors } from '@/src/theme/tokens';
import { UnderBanners } from './UnderBanners';
import { useBrowserHistory } from './browser-history';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

/*
 * Every screen behind sign-in is a step on one stack, the menu's sections too. So the browser's Back, Android's Back
 * and the header's Back all retrace the same way.
 */

/** A tablet stays open for weeks. Past this many steps the older half is forgotten. */
const MOST_STEPS = 120;

/** The address of a route in the folder of sections. Undefined for any other route. */
const sectionAt = (routeName: string) => /^\(tabs\)(\/.+)/.exec(routeName)?.[1];

/** The keys of the screens that hold typed text. */
function useUnsavedSteps() {
  const { preventedRoutes } = usePreventRemoveContext();
  return Object.keys(preventedRoutes).filter((key) => preventedRoutes[key]?.preventRemove);
}

/** A screen from before the latest section does no work and holds no memory. Back builds it again from its address. */
function Step({ route, children }: { route: { key: string; name: string }; children: ReactNode }) {
  const wide = useWide();
  const isPast = useNavigationState(({ routes }) => {
    const place = routes.findIndex(({ key }) => key === route.key);
    return place >= 0 && routes.slice(place + 1).some(({ name }) => sectionAt(name));
  });
  const unsaved = useUnsavedSteps().includes(route.key);
  if (isPast && !unsaved) return null;
  const tabBarAt = wide ? undefined : sectionAt(route.name);
  return (
    <AboveTabBar value={tabBarAt !== undefined}>
      {children}
      {tabBarAt && <TabBar href={tabBarAt} />}
    </AboveTabBar>
  );
}

interface FrameProps {
  state: NavigationState;
  navigation: { dispatch: (action: NavigationAction) => void };
  banners: ReactNode;
  children: ReactNode;
}

function Frame({ state, navigation, banners, children }: FrameProps) {
  const wide = useWide();
  const top = state.routes[state.index];
  const unsavedStep = useUnsavedSteps().find((key) => key === top?.key);
  useBrowserHistory(navigation, unsavedStep);

  const section = top && sectionAt(top.name);
  useEffect(() => void (section && section !== '/more' && rememberSection(section)), [section]);

  useEffect(() => {
    if (state.routes.length <= MOST_STEPS) return;
    const routes = state.routes.slice(-MOST_STEPS / 2);
    // Under its old key, a shorter stack would send the browser that many steps back.
    const shorter = { ...state, key: `stack-${routes[0]?.key}`, routes, index: routes.length - 1 };
    // The newest step first gets its entry in the browser's history.
    const timer = setTimeout(() => navigation.dispatch(CommonActions.reset(shorter)), 100);
    return () => clearTimeout(timer);
  }, [state, navigation]);

  return (
    <View style={styles.frame}>
      {wide && <Sidebar onOpen={unsavedStep ? leaveFor : goToSection} />}
      <UnderBanners banners={banners}>{children}</UnderBanners>
    </View>
  );
}

/** The screens behind sign-in with their menu. `banners` stand above whichever screen is open. */
export function StaffStack({ banners }: { banners?: ReactNode }) {
  return (
    <Stack
      layout={({ state, navigation, children }) => (
        <Frame state={state} navigation={navigation} banners={banners}>
          {children}
        </Frame>
      )}
      screenLayout={({ route, children }) => <Step route={route}>{children}</Step>}
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: sectionAt(route.name) ? 'none' : 'slide_from_right',
        gestureEnabled: !sectionAt(route.name),
        contentStyle: styles.ground,
      })}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  ground: { backgroundColor: colors.amber },
});
