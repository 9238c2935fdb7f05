import { useEffect, useState } from 'react';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { chooseNotifications, readChoice } from './choice';
import { askPermission, readPermission } from './device';

const ignore = () => undefined;

/** Asks each user of a device once, where the system can still be asked. Afterwards the choice is in Settings. */
export function NotificationsOffer() {
  const t = useT('notifications');
  const userId = useWorkspace().user.id;
  const [shown, setShown] = useState(false);

  useEffect(() => {
    Promise.all([readChoice(userId), readPermission()]).then(
      ([choice, permission]) => setShown(choice === undefined && permission === 'unasked'),
      ignore,
    );
  }, [userId]);

  function answer(wanted: boolean) {
    setShown(false);
    // A browser asks only during the tap itself.
    if (wanted) askPermission().catch(ignore);
    chooseNotifications(userId, wanted).catch(ignore);
  }

  if (!shown) return null;
  return (
    <Card>
      <Text>{t('offer')}</Text>
      <Row wrap>
        <Button grow kind="secondary" label={t('accept')} onPress={() => answer(true)} />
        <Button grow kind="plain" label={t('decline')} onPress={() => answer(false)} />
      </Row>
    </Card>
  );
}
