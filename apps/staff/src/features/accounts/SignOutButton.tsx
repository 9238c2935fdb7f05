import logout from '@iconify-icons/mdi/logout';
import { Button } from '@/components/ui/Button';
import { useT } from '@/src/locales/language';
import { signOut } from '@/src/services/session';
import { accountStrings } from './strings';

export function SignOutButton() {
  const t = useT(accountStrings);
  return <Button kind="danger" icon={logout} label={t('signOut')} onPress={() => void signOut()} />;
}
