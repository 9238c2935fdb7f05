import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useFaultText, useT } from '@/src/locales/language';
import { isOffline } from '@/src/services/api-error';
import { colors, space } from '@/src/theme/tokens';
import { Button } from './Button';
import { Callout } from './Callout';
import { EmptyState } from './EmptyState';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function Spinner() {
  const t = useT('common');
  return <ActivityIndicator size="large" color={colors.bronze} aria-label={t('loading')} style={styles.spinner} />;
}

/** A spinner, or the cause of a failure with Retry. Nothing while the data is there and fresh. */
export function LoadState({ query }: { query: Loadable<unknown> }) {
  const t = useT('common');
  const faultText = useFaultText();
  if (!query.error) return query.data === undefined ? <Spinner /> : null;
  const retry = (
    <Button kind="secondary" label={t('retry')} busy={query.isFetching} onPress={() => void query.refetch()} />
  );
  if (query.data !== undefined) return <Callout text={faultText(query.error)}>{retry}</Callout>;
  return (
    <EmptyState icon={isOffline(query.error) ? cloudOff : alertCircle} text={faultText(query.error)}>
      {retry}
    </EmptyState>
  );
}

/** Shows a query's loading, offline and error states, and its data once there is some. */
export function Loaded<Data>({ query, children }: { query: Loadable<Data>; children: (data: Data) => ReactNode }) {
  return (
    <>
      <LoadState query={query} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.huge } });
