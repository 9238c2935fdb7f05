import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { reportCrash } from '@/src/features/crashes/start';
import { useT } from '@/src/locales/language';
import { colors, space } from '@/src/theme/tokens';

/** On the web the usual cause is a piece of the app that did not load, which only a reload fetches again. */
export function Crash({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportCrash(error), [error]);
  const t = useT('menu');
  const tc = useT('common');
  return (
    <View style={styles.page}>
      <EmptyState text={t('crashed')}>
        <Button label={tc('retry')} onPress={() => (Platform.OS === 'web' ? window.location.reload() : void retry())} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.deepNavy,
  },
});
