import type { Thread } from '@rollbook/core/chat/schema';
import { FlatList, StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { isOffline } from '@/src/services/api-error';
import { space } from '@/src/theme/tokens';
import { AlertRecord } from './AlertRecord';
import { Bubble } from './Bubble';
import { UrgentBar } from './UrgentBar';
import type { OpenThread } from './useThread';

function Heading({ thread }: { thread: Thread }) {
  const { urgent, parents, className } = thread;
  const t = useT('chat');
  if (parents.length === 0) return <Callout tone={urgent ? 'bad' : 'waiting'} text={t('nobody')} />;
  if (urgent) return <AlertRecord thread={thread} />;
  return (
    <Text center color="navy">
      {`${className} · ${parents.map((parent) => parent.name).join(', ')}`}
    </Text>
  );
}

export function ThreadMessages({ state, list, loadOlder }: OpenThread) {
  const words = useT('chatWords');
  if (!state.data) {
    return (
      <Column style={styles.padded}>
        <LoadState query={state} />
      </Column>
    );
  }
  const { thread, items, hasOlder } = state.data;
  // The list is inverted, so its footer is at the top.
  const top = (
    <Column gap="sm">
      <Heading thread={thread} />
      {items.length === 0 && <EmptyState text={words('noMessages')} />}
      {hasOlder && <Button kind="secondary" label={words('older')} onPress={loadOlder} />}
    </Column>
  );
  return (
    <>
      {thread.urgent && <UrgentBar thread={thread} />}
      <FlatList
        inverted
        ref={list}
        tabIndex={0}
        data={items}
        keyExtractor={(message) => String(message.id)}
        renderItem={({ item }) => <Bubble message={item} timeZone={thread.timeZone} />}
        initialNumToRender={20}
        contentContainerStyle={styles.padded}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={isOffline(state.error) ? null : <LoadState query={state} />}
        ListFooterComponent={top}
      />
    </>
  );
}

const styles = StyleSheet.create({ padded: { gap: space.sm, paddingVertical: space.sm, paddingHorizontal: 14 } });
