import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MENU_GROUPS, menuFor } from '@/src/features/frame/menu';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';

export function MoreScreen() {
  const t = useT('menu');
  const workspace = useWorkspace();
  const items = menuFor(workspace).filter((item) => !item.tab);
  return (
    <StaffScreen ground="dark" narrow title={workspace.institution.name}>
      {MENU_GROUPS.filter((group) => items.some((item) => item.group === group)).map((group) => (
        <Card key={group} hero label={t(group)}>
          {items
            .filter((item) => item.group === group)
            .map(({ href, label, icon }) => (
              <ListRow key={href} inset icon={icon} title={t(label)} onPress={() => router.navigate(href)} />
            ))}
        </Card>
      ))}
    </StaffScreen>
  );
}
