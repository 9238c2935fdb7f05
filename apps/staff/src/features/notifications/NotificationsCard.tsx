import { useEffect, useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { useAction } from '@/components/ui/useAction';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { chooseNotifications, wantsNotifications } from './choice';
import { askPermission, readPermission } from './device';
import type { Permission } from './shape';

function DeniedBanner() {
  const t = useT('notifications');
  const label = useT('media')('openSettings');
  // A page cannot open the browser's settings.
  if (Platform.OS === 'web') return <Callout text={t('deniedInBrowser')} />;
  return (
    <Callout text={t('denied')}>
      <Button kind="secondary" label={label} onPress={() => void Linking.openSettings()} />
    </Callout>
  );
}

export function NotificationsCard() {
  const t = useT('notifications');
  const userId = useWorkspace().user.id;
  const [wanted, setWanted] = useState(false);
  const [permission, setPermission] = useState<Permission>();
  const action = useAction();

  useEffect(() => {
    const look = () => void readPermission().then(setPermission);
    void wantsNotifications(userId).then(setWanted);
    look();
    // The user may come back from the system's settings.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => foreground.remove();
  }, [userId]);

  async function choose(on: boolean) {
    if (on) setPermission(await askPermission());
    await chooseNotifications(userId, on);
    setWanted(on);
  }

  return (
    <Card label={t('title')}>
      <Checkbox
        label={t('choice')}
        detail={t('scope')}
        value={wanted && permission === 'granted'}
        disabled={permission === 'unsupported'}
        onChange={(on) => action.run(() => choose(on))}
      />
      {permission === 'denied' && <DeniedBanner />}
      {permission === 'unsupported' && <Callout text={t('unsupported')} />}
      {action.failure}
    </Card>
  );
}
