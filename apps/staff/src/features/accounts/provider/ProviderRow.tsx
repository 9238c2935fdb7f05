import { accountsApi } from '@rollbook/core/accounts/api';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useAction } from '@/components/ui/useAction';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { goToProvider } from './flow';

/** Connects the provider to the signed-in account. Shows nothing on a server without one. */
export function ProviderRow() {
  const t = useT('accounts');
  const { providerName: provider, connected } = useApi(accountsApi.identity).data ?? {};
  const { run, busy, failure } = useAction();
  if (!provider) return null;
  if (connected) return <Callout tone="good" text={t('connected', { provider })} />;
  return (
    <>
      <Button kind="secondary" label={t('connect', { provider })} busy={busy} onPress={() => run(goToProvider)} />
      {failure}
    </>
  );
}
