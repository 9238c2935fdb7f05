import { useFaultText } from '@/src/locales/language';
import { useOnline } from '@/src/state/connection';
import type { Loadable } from './Loaded';
import { Notice } from './Notice';

/** Says so as soon as the connection drops. A query that failed says so itself. */
export function OfflineNotice({ query }: { query?: Loadable<unknown> }) {
  const faultText = useFaultText();
  return useOnline() || query?.error ? null : <Notice text={faultText('offline')} />;
}
