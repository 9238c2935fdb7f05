import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { MENU_GROUPS, menuFor } from './menu';
import { StaffScreen } from './StaffScreen';
import { shellStrings } from './strings';

export function MoreScreen() {
  const t = useT(shellStrings);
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
