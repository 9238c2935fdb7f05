import { accountsApi } from '@rollbook/core/accounts/api';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/components/ui/useAction';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { accountStrings } from '../strings';
import { goToProvider } from './flow';

/** Connects the provider to the signed-in account. Shows nothing on a server without one. */
export function ProviderRow() {
  const t = useT(accountStrings);
  const { providerName: provider, connected } = useApi(accountsApi.identity).data ?? {};
  const { run, busy, failure } = useAction();
  if (!provider) return null;
  if (connected) return <Notice tone="good" text={t('connected', { provider })} />;
  return (
    <>
      <Button kind="secondary" label={t('connect', { provider })} busy={busy} onPress={() => run(goToProvider)} />
      {failure}
    </>
  );
}
