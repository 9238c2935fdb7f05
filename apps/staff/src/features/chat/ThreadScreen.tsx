import alert from '@iconify-icons/mdi/alert';
import { chatApi } from '@rollbook/core/chat/api';
import type { Message, Thread } from '@rollbook/core/chat/schema';
import { router } from 'expo-router';
import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { useContentStyle } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { ApiError, isOffline } from '@/src/services/api-error';
import { useEvent } from '@/src/services/events';
import { useApi } from '@/src/services/queries';
import { chooseLocation, useClass } from '@/src/state/workspace';
import { space } from '@/src/theme/tokens';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { SmsResults } from './SmsResults';
import { useMarkRead, useMessages } from './useMessages';

const SMS_POLL_MS = 3000;

const isWaiting = (thread?: Thread) => thread?.results.some(({ status }) => status === 'queued');

function Heading({ thread }: { thread: Thread }) {
  const { urgent, parents, className } = thread;
  const t = useT('chat');
  if (parents.length === 0) return <Callout tone={urgent ? 'bad' : 'waiting'} text={t('nobody')} />;
  if (urgent) return <SmsResults thread={thread} />;
  return (
    <Text center color="navy">
      {`${className} · ${parents.map((parent) => parent.name).join(', ')}`}
    </Text>
  );
}

export function ThreadScreen({ id }: { id: string }) {
  const t = useT('chat');
  const words = useT('chatWords');
  const shell = useT('menu');
  const content = useContentStyle(true);
  const list = useRef<FlatList<Message>>(null);
  const about = useApi(
    chatApi.get,
    { params: { id } },
    { refetchInterval: ({ state }) => (isWaiting(state.data) ? SMS_POLL_MS : false) },
  );
  const messages = useMessages(id);
  useEvent('workspace.changed', () => void about.refetch());
  const held = messages.data;
  useMarkRead(id, held?.items[0]?.id);

  const thread = about.data;
  const locationId = useClass(thread?.chatChannelId)?.locationId;
  const isShutOut = [about.error, messages.error].some((error) => error instanceof ApiError && error.status === 403);
  const state = {
    data: isShutOut ? undefined : thread && held,
    error: about.error ?? messages.error,
    isFetching: about.isFetching || messages.isFetching,
    refetch: () => Promise.all([about.refetch(), messages.refetch()]),
  };
  if (!thread || !held || isShutOut) {
    return (
      <StaffScreen narrow title={thread?.childName ?? shell('chat')} parent="/chat">
        <LoadState query={state} />
      </StaffScreen>
    );
  }

  function onSent() {
    void messages.refetch();
    list.current?.scrollToOffset({ offset: 0 });
  }

  const raise = () => {
    // The emergency form lists the children of the chosen location.
    if (locationId) chooseLocation(locationId);
    router.push(`/chat/emergency?childId=${thread.childId}`);
  };
  // The list is inverted, so its footer is at the top.
  const top = (
    <Column gap="sm">
      <Heading thread={thread} />
      {held.items.length === 0 && <EmptyState text={words('noMessages')} />}
      {held.hasOlder && <Button kind="secondary" label={words('older')} onPress={messages.loadOlder} />}
    </Column>
  );
  return (
    <StaffScreen
      title={thread.childName}
      parent="/chat"
      scroll={false}
      action={<IconButton on="gold" color="bad" icon={alert} label={t('emergency')} onPress={raise} />}
      footer={<Composer id={id} messages={held.items} onSent={onSent} />}
    >
      <FlatList
        inverted
        ref={list}
        tabIndex={0}
        data={held.items}
        keyExtractor={(message) => String(message.id)}
        renderItem={({ item }) => <Bubble message={item} timeZone={thread.timeZone} />}
        initialNumToRender={20}
        contentContainerStyle={[content, styles.list]}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={isOffline(state.error) ? null : <LoadState query={state} />}
        ListFooterComponent={top}
      />
    </StaffScreen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.sm } });
