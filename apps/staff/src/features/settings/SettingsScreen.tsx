import { DeletionCard } from '@/src/features/deletion/DeletionCard';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { NotificationsCard } from '@/src/features/notifications/NotificationsCard';
import { useT } from '@/src/locales/language';
import { useIsManager } from '@/src/state/workspace';
import { AccountCard } from './AccountCard';
import { InstitutionCard } from './InstitutionCard';
import { LanguageCard } from './LanguageCard';
import { ModulesCard } from './ModulesCard';
import { SignOutButton } from './SignOutButton';
import { SyncCard } from './SyncCard';

export function SettingsScreen() {
  const t = useT('menu');
  const isManager = useIsManager();
  return (
    <StaffScreen narrow title={t('settings')}>
      <AccountCard />
      <LanguageCard />
      <NotificationsCard />
      {isManager && <InstitutionCard />}
      {isManager && <ModulesCard />}
      <SyncCard />
      <DeletionCard />
      <SignOutButton />
    </StaffScreen>
  );
}
