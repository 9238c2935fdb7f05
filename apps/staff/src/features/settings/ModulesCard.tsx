import { settingsApi } from '@rollbook/core/settings/api';
import { MODULES, type ModuleName } from '@rollbook/core/shared/modules';
import { Grid } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { changeWorkspace } from '@/src/features/institution/change-workspace';
import { useT } from '@/src/locales/language';
import { useModule } from '@/src/state/workspace';

function ModuleSwitch({ name }: { name: ModuleName }) {
  const t = useT('settings');
  const label = useT('menu')(name);
  const { run, failure } = useAction();
  const save = (enabled: boolean) => changeWorkspace(settingsApi.switchModule, { params: { name }, body: { enabled } });
  return (
    <>
      <Checkbox
        label={label}
        detail={name === 'billing' ? t('billingPauses') : undefined}
        value={useModule(name)}
        onChange={(enabled) => run(() => save(enabled))}
      />
      {failure}
    </>
  );
}

export function ModulesCard() {
  const t = useT('settings');
  return (
    <Card label={t('modules')}>
      <Text>{t('modulesHint')}</Text>
      <Grid>
        {MODULES.map((name) => (
          <ModuleSwitch key={name} name={name} />
        ))}
      </Grid>
    </Card>
  );
}
