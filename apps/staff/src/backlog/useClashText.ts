import { useFaultText, useT } from '@/src/locales/language';
import type { StoredFault } from './outbox';

/** The cause of a queued change's failure. For a clash, it quotes the colleague's text if there is one. */
export function useClashText() {
  const t = useT('clashes');
  const faultText = useFaultText();
  return (fault: StoredFault | undefined, theirs: unknown) => {
    if (!fault?.theirs) return faultText(fault);
    return theirs && typeof theirs === 'string' ? t('changedTo', { theirs }) : t('changed');
  };
}
