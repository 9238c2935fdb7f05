import { accountsApi } from '@rollbook/core/accounts/api';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { Doorway } from '@/src/features/accounts/Doorway';
import { RequestDeletionButton } from '@/src/features/deletion/RequestDeletionButton';
import { Landing } from '@/src/features/frame/Landing';
import { SignOutButton } from '@/src/features/settings/SignOutButton';
import { StrandedWork } from '@/src/features/unsent/StrandedWork';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { useSession } from '@/src/state/session';

function NextStep() {
  const t = useT('accounts');
  const query = useApi(accountsApi.standing);
  if (!query.data) return <LoadState query={query} />;
  const { mayFound, removedFrom } = query.data;
  return (
    <>
      {removedFrom ? (
        <Callout text={t('removedFrom', { institution: removedFrom })} />
      ) : (
        <Text variant="long">{t(mayFound ? 'welcomeAbout' : 'joinByLink')}</Text>
      )}
      {mayFound && (
        <Button
          kind={removedFrom ? 'secondary' : 'main'}
          label={t('createInstitution')}
          onPress={() => router.replace('/setup')}
        />
      )}
    </>
  );
}

export function WelcomeScreen() {
  const t = useT('accounts');
  const profile = useSession((state) => state.profile);
  if (!profile || profile.workspace) return <Landing />;
  return (
    <Doorway label={t('welcome')} title={profile.user.name}>
      <NextStep />
      <StrandedWork userId={profile.user.id} />
      <SignOutButton />
      <RequestDeletionButton />
    </Doorway>
  );
}
