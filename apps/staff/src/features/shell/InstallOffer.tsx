import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import * as z from 'zod';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { readStored, writeStored } from '@/src/services/storage';

const KEY = 'installOffered';

/** Only Apple's browsers have `standalone`, and it is true in an installed app. */
const isSafariTab = () => Platform.OS === 'web' && 'standalone' in navigator && navigator.standalone === false;

/** Safari erases a tab's storage, with its unsent marks, after seven days without a visit. An installed app's stays. */
export function InstallOffer() {
  const [t, shared] = [useT('install'), useT('common')];
  const [step, setStep] = useState<'offer' | 'how'>();
  useEffect(() => {
    if (isSafariTab()) void readStored(KEY, z.literal(true)).then((offered) => offered || setStep('offer'));
  }, []);

  function dismiss() {
    setStep(undefined);
    writeStored(KEY, true).catch(() => undefined);
  }

  if (!step) return null;
  return (
    <Callout banner text={t('offer')}>
      <Row wrap>
        <Button label={t('how')} onPress={() => setStep('how')} />
        <Button kind="plain" label={t('notNow')} onPress={dismiss} />
      </Row>
      {step === 'how' && (
        <Dialog title={t('title')} onClose={dismiss} footer={<Button grow label={shared('done')} onPress={dismiss} />}>
          <Text variant="long">{t('why')}</Text>
          <Text variant="long">{t('steps')}</Text>
        </Dialog>
      )}
    </Callout>
  );
}
