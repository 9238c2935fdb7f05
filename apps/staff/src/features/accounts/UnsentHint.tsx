import { useQuery } from '@tanstack/react-query';
import { Callout } from '@/components/ui/Callout';
import { useT } from '@/src/locales/language';
import { keysUnder } from '@/src/services/queue/device';
import { device } from '@/src/services/queue/this-device';

/** A session can end without a question, as after a removal. Anybody may read this, so it names no person and no change. */
export function UnsentHint() {
  const t = useT('accounts');
  const { data } = useQuery({ queryKey: ['queuedKeys'], queryFn: () => keysUnder(device.disk, 'queue/'), gcTime: 0 });
  return data?.length ? <Callout text={t('unsentOnDevice')} /> : null;
}
