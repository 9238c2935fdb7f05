import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Doorway } from '@/src/features/accounts/Doorway';
import { RequestDeletionButton } from '@/src/features/deletion/RequestDeletionButton';
import { Landing } from '@/src/features/frame/Landing';
import { SignOutButton } from '@/src/features/settings/SignOutButton';
import { useT } from '@/src/locales/language';
import { useSession } from '@/src/state/session';

export function WelcomeScreen() {
  const t = useT('accounts');
  const profile = useSession((state) => state.profile);
  if (!profile || profile.workspace) return <Landing />;
  return (
    <Doorway label={t('welcome')} title={profile.user.name}>
      <Text variant="long">{t('welcomeAbout')}</Text>
      <Button kind="main" label={t('createInstitution')} onPress={() => router.replace('/setup')} />
      <SignOutButton />
      <RequestDeletionButton />
    </Doorway>
  );
}
