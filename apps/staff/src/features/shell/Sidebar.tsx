import { usePathname } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { Count } from '@/components/ui/Count';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { MENU_GROUPS, menuFor, sectionOf, type MenuItem } from '@/src/features/frame/menu';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { useCount } from './counts';

function Item({ item, selected, onPress }: { item: MenuItem; selected: boolean; onPress: () => void }) {
  const t = useT('menu');
  const { count, described } = useCount(item.href);
  const ink = selected ? 'navy' : 'white';
  return (
    <Touch
      {...described}
      selected={selected}
      onPress={onPress}
      style={[styles.item, styles.inset, selected && styles.current]}
    >
      <Icon icon={item.icon} color={ink} />
      <Text variant="row" color={ink} style={styles.label}>
        {t(item.label)}
      </Text>
      <Count {...count} onGold={selected} />
    </Touch>
  );
}

/** The menu of a wide screen. It marks the section that the open screen belongs to. */
export function Sidebar({ onOpen }: { onOpen: (href: string) => void }) {
  const t = useT('menu');
  const workspace = useWorkspace();
  const items = menuFor(workspace);
  const pathname = usePathname();
  const section = sectionOf(pathname);

  return (
    <View role="navigation" aria-label={t('menu')} style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="title" color="brightGold" style={styles.inset}>
          {workspace.institution.name}
        </Text>
        {MENU_GROUPS.map((group) => (
          <Column key={group} gap="xs">
            <Text variant="label" color="gold" style={styles.inset}>
              {t(group)}
            </Text>
            {items
              .filter((item) => item.group === group)
              .map((item) => (
                <Item
                  key={item.href}
                  item={item}
                  selected={item.href === section}
                  onPress={() => item.href === pathname || onOpen(item.href)}
                />
              ))}
          </Column>
        ))}
      </ScrollView>
      <Text color="mist" numberOfLines={1} style={styles.user}>
        {workspace.user.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebar, backgroundColor: colors.navy, borderRightWidth: 1, borderColor: colors.glassOnDark },
  content: { padding: space.md, paddingTop: space.xxl, gap: space.lg },
  inset: { paddingHorizontal: space.md },
  item: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
  current: { backgroundColor: colors.gold },
  user: { padding: space.xxl },
});
