import { usePathname } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { MENU_GROUPS, menuFor } from '@/src/features/frame/menu';
import { goToSection, leaveFor } from '@/src/features/frame/navigation';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { colors, radii, sizes, space } from '@/src/theme/tokens';

export function Sidebar() {
  const t = useT('menu');
  const workspace = useWorkspace();
  const items = menuFor(workspace);
  const pathname = usePathname();
  // A screen that is not in the menu keeps the section from which it was opened.
  const [section, setSection] = useState<string>();
  const inMenu = items.some((item) => item.href === pathname);
  if (inMenu && pathname !== section) setSection(pathname);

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
              .map(({ href, label, icon }) => {
                const ink = href === section ? 'navy' : 'white';
                return (
                  <Touch
                    key={href}
                    selected={href === section}
                    onPress={() => (inMenu ? goToSection(href) : leaveFor(href))}
                    style={[styles.item, styles.inset, href === section && styles.current]}
                  >
                    <Icon icon={icon} color={ink} />
                    <Text variant="row" color={ink}>
                      {t(label)}
                    </Text>
                  </Touch>
                );
              })}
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
  current: { backgroundColor: colors.gold },
  user: { padding: space.xxl },
});
