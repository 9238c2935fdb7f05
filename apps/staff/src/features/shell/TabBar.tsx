import menuIcon from '@iconify-icons/mdi/menu';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Count } from '@/components/ui/Count';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { menuFor, type MenuItem } from '@/src/features/frame/menu';
import { goToSection } from '@/src/features/frame/navigation';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { colors } from '@/src/theme/tokens';
import { useCount } from './counts';

const MORE = { label: 'more', href: '/more', icon: menuIcon } as const;
/** The narrowest screen on which five labels fit at their full size, in every language. */
const FULL_SIZE_WIDTH = 380;

function Tab({ tab, selected, onPress }: { tab: MenuItem | typeof MORE; selected: boolean; onPress: () => void }) {
  const t = useT('menu');
  const { width } = useWindowDimensions();
  const { count, described } = useCount(tab.href);
  const ink = selected ? 'brightGold' : 'mist';
  return (
    <Touch {...described} selected={selected} onPress={onPress} style={styles.tab}>
      <View>
        <Icon icon={tab.icon} color={ink} />
        <Count {...count} style={styles.count} />
      </View>
      <Text
        variant="tag"
        color={ink}
        numberOfLines={1}
        // Large text grows a label only as far as the screen has room.
        maxFontSizeMultiplier={Math.max(1, width / FULL_SIZE_WIDTH)}
        style={[styles.label, width < FULL_SIZE_WIDTH && styles.tight]}
      >
        {t(tab.label)}
      </Text>
    </Touch>
  );
}

/** The menu of a phone, under the screen of the section at `href`. */
export function TabBar({ href }: { href: string }) {
  const t = useT('menu');
  const { bottom } = useSafeAreaInsets();
  const tabs = menuFor(useWorkspace()).filter((item) => item.tab);
  const current = tabs.find((tab) => tab.href === href) ?? MORE;
  return (
    <View role="navigation" aria-label={t('menu')} style={[styles.bar, { paddingBottom: bottom }]}>
      {[...tabs, MORE].map((tab) => (
        <Tab
          key={tab.href}
          tab={tab}
          selected={tab === current}
          onPress={() => tab.href === href || goToSection(tab.href)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.deepNavy, borderTopWidth: 1, borderColor: colors.bronze },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: 2 },
  count: { position: 'absolute', top: -4, left: 15 },
  label: { maxWidth: '100%' },
  tight: { fontSize: 11 },
});
