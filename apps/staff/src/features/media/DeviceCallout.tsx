import { Fault } from '@rollbook/core/shared/faults';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useFaultText, useT } from '@/src/locales/language';

/** Why the camera, the microphone or a picker did not work. A denied permission leads to where it can be given. */
export function DeviceCallout({ error }: { error: unknown }) {
  const t = useT('media');
  const text = useFaultText()(error);
  if (!(error instanceof Fault && error.status === 403)) return <Callout tone="bad" text={text} />;
  // A page cannot open the browser's settings.
  if (Platform.OS === 'web') return <Callout tone="bad" text={`${text}. ${t('allowInBrowser')}`} />;
  return (
    <Callout tone="bad" text={text}>
      <Button kind="secondary" label={t('openSettings')} onPress={() => void Linking.openSettings()} />
    </Callout>
  );
}
