import { useFaultText } from '@/src/locales/language';
import { useOnline } from '@/src/state/connection';
import { Callout } from './Callout';
import type { Loadable } from './Loaded';

/** Says so as soon as the connection drops. A query that failed says so itself. */
export function OfflineCallout({ query }: { query?: Loadable<unknown> }) {
  const faultText = useFaultText();
  return useOnline() || query?.error ? null : <Callout text={faultText('offline')} />;
}
