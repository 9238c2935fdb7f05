import { SignOutButton } from '@/src/features/accounts/SignOutButton';
import { DeletionCard } from '@/src/features/deletion/DeletionCard';
import { NotificationsCard } from '@/src/features/notifications/NotificationsCard';
import { StaffScreen } from '@/src/features/shell/StaffScreen';
import { shellStrings } from '@/src/features/shell/strings';
import { useT } from '@/src/locales/language';
import { useIsManager } from '@/src/state/workspace';
import { AccountCard } from './AccountCard';
import { InstitutionCard } from './InstitutionCard';
import { LanguageCard } from './LanguageCard';
import { ModulesCard } from './ModulesCard';
import { SyncCard } from './SyncCard';

export function SettingsScreen() {
  const t = useT(shellStrings);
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
