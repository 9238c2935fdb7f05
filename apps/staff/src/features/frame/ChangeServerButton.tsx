import { Button } from '@/components/ui/Button';
import { useT } from '@/src/locales/language';
import { useServerChoice } from '@/src/services/server-choice';
import { FIXED_SERVER_URL, SERVER_URL } from '@/src/services/server-url';

/** For the sign-in screen. It names the server that gets the password, where the phone has a choice of server. */
export function ChangeServerButton() {
  const t = useT('server');
  if (FIXED_SERVER_URL) return null;
  const label = t('change', { host: SERVER_URL.replace(/^https:\/\//, '') });
  return <Button kind="plain" label={label} onPress={() => useServerChoice.setState({ asking: true })} />;
}
