import { Fault } from '@rollbook/core/shared/faults';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useFaultText, useT } from '@/src/locales/language';
import { mediaStrings } from './strings';

/** Why the camera, the microphone or a picker did not work. A denied permission leads to where it can be given. */
export function DeviceNotice({ error }: { error: unknown }) {
  const t = useT(mediaStrings);
  const text = useFaultText()(error);
  if (!(error instanceof Fault && error.status === 403)) return <Notice tone="bad" text={text} />;
  // A page cannot open the browser's settings.
  if (Platform.OS === 'web') return <Notice tone="bad" text={`${text}. ${t('allowInBrowser')}`} />;
  return (
    <Notice tone="bad" text={text}>
      <Button kind="secondary" label={t('openSettings')} onPress={() => void Linking.openSettings()} />
    </Notice>
  );
}
