import { SignOutButton } from '@/src/features/accounts/SignOutButton';
import { StaffScreen } from '@/src/features/shell/StaffScreen';
import { shellStrings } from '@/src/features/shell/strings';
import { useT } from '@/src/locales/language';
import { AccountCard } from './AccountCard';
import { LanguageCard } from './LanguageCard';

export function SettingsScreen() {
  const t = useT(shellStrings);
  return (
    <StaffScreen narrow title={t('settings')}>
      <AccountCard />
      <LanguageCard />
      <SignOutButton />
    </StaffScreen>
  );
}
