import { accountsApi } from '@rollbook/core/accounts/api';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/components/ui/useAction';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { useOnline } from '@/src/state/connection';
import { goToProvider } from './flow';

/** Shows nothing on a server without a provider. */
export function ProviderButton({ inviteToken, onDone }: { inviteToken?: string; onDone?: () => void }) {
  const t = useT('accounts');
  const provider = useApi(accountsApi.options, undefined, { enabled: useOnline() }).data?.providerName;
  const { run, busy, failure } = useAction();
  if (!provider) return null;
  const signIn = () => goToProvider(inviteToken).then((done) => done && onDone?.());
  return (
    <>
      <Button label={t('continueWith', { provider })} busy={busy} onPress={() => run(signIn)} />
      {failure}
    </>
  );
}
