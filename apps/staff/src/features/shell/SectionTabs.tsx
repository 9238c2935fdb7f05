import menuIcon from '@iconify-icons/mdi/menu';
import { router, Tabs, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/components/layout/Flex';
import { AboveTabBar } from '@/components/layout/Screen';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { menuFor } from '@/src/features/frame/menu';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { colors } from '@/src/theme/tokens';

const MORE = { label: 'more', href: '/more', icon: menuIcon } as const;

function TabBar() {
  const t = useT('menu');
  const pathname = usePathname();
  const { bottom } = useSafeAreaInsets();
  const tabs = menuFor(useWorkspace()).filter((item) => item.tab);
  const current = tabs.find((tab) => tab.href === pathname) ?? MORE;
  return (
    <View role="navigation" aria-label={t('menu')} style={[styles.bar, { paddingBottom: bottom }]}>
      {[...tabs, MORE].map((tab) => {
        const ink = tab === current ? 'brightGold' : 'mist';
        return (
          <Touch key={tab.href} selected={tab === current} onPress={() => router.navigate(tab.href)} style={styles.tab}>
            <Icon icon={tab.icon} color={ink} />
            <Text variant="tag" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(tab.label)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

/** The menu's sections. Their tab bar gives way to the sidebar on a wide screen. */
export function SectionTabs() {
  const wide = useWide();
  return (
    <AboveTabBar value={!wide}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.amber } }}
        tabBar={() => (wide ? null : <TabBar />)}
      />
    </AboveTabBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.deepNavy, borderTopWidth: 1, borderColor: colors.bronze },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
