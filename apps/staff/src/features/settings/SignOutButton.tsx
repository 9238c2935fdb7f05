import logout from '@iconify-icons/mdi/logout';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/useConfirm';
import { useT } from '@/src/locales/language';
import { signOut } from '@/src/services/session';
import { useSession } from '@/src/state/session';
import { countUnsent } from './unsent';

/** Works offline, and asks first while unsent marks or posts wait on the device. */
export function SignOutButton() {
  const t = useT('accounts');
  const [confirm, question] = useConfirm();

  async function leave() {
    const { profile } = useSession.getState();
    const unsent = profile?.workspace ? await countUnsent(profile.user.id).catch(() => 0) : 0;
    const warning = {
      title: t('unsent', { count: unsent }),
      text: t('unsentAbout'),
      action: t('signOutAnyway'),
      danger: true,
    };
    if (unsent === 0 || (await confirm(warning))) await signOut();
  }

  return (
    <>
      <Button kind="danger" icon={logout} label={t('signOut')} onPress={() => void leave()} />
      {question}
    </>
  );
}
