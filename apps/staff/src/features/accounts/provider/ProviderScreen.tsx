import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Spinner } from '@/components/ui/Loaded';
import { useFaultText, useT } from '@/src/locales/language';
import { Doorway } from '../Doorway';
import { finish, takeBegun, type Begun } from './flow';

const originOf = (begun?: Begun): Href =>
  begun?.userId ? '/settings' : begun?.inviteToken ? `/join#${begun.inviteToken}` : '/';

/** Where the provider's answer arrives when the app was unloaded meanwhile, as it always is in a browser. */
export function ProviderScreen() {
  const t = useT('accounts');
  const faultText = useFaultText();
  const answer = useLocalSearchParams<{ '#'?: string }>()['#'] ?? '';
  const [failed, setFailed] = useState<{ error: unknown; origin: Href }>();
  const started = useRef(false);

  useEffect(() => {
    if (started.current) return;
    started.current = true;
    void takeBegun().then((begun) =>
      finish(begun, answer).then(
        () => router.replace(begun?.userId ? '/settings' : '/'),
        (error: unknown) => setFailed({ error, origin: originOf(begun) }),
      ),
    );
  }, [answer]);

  return (
    <Doorway title={t('signIn')}>
      {failed ? (
        <>
          <Callout tone="bad" text={faultText(failed.error)} />
          <Button kind="main" label={t('goBack')} onPress={() => router.replace(failed.origin)} />
        </>
      ) : (
        <Spinner />
      )}
    </Doorway>
  );
}
