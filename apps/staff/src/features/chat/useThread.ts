import { chatApi } from '@rollbook/core/chat/api';
import { isUnderWay, type Message, type Thread } from '@rollbook/core/chat/schema';
import { router } from 'expo-router';
import { useRef } from 'react';
import type { FlatList } from 'react-native';
import { ApiError } from '@/src/services/api-error';
import { useEvent } from '@/src/services/events';
import { useApi } from '@/src/services/queries';
import { chooseLocation, useClass } from '@/src/state/workspace';
import { useMarkRead } from './in-view';
import { useMessages } from './useMessages';

const ALERT_POLL_MS = 2000;

const isAlerting = (thread?: Thread) =>
  thread !== undefined && (thread.results.some(isUnderWay) || thread.parents.some(({ mail }) => mail === 'queued'));

/** A thread for a screen or a pane. `state.data` is there once the thread and its messages both are. */
export function useThread(id: string) {
  const list = useRef<FlatList<Message>>(null);
  const about = useApi(
    chatApi.get,
    { params: { id } },
    { refetchInterval: ({ state }) => (isAlerting(state.data) ? ALERT_POLL_MS : false) },
  );
  const messages = useMessages(id);
  useEvent('workspace.changed', () => void about.refetch());
  const locationId = useClass(about.data?.chatChannelId)?.locationId;
  const isShutOut = [about.error, messages.error].some((error) => error instanceof ApiError && error.status === 403);
  const data = about.data && messages.data && !isShutOut ? { thread: about.data, ...messages.data } : undefined;
  useMarkRead(id, data?.items[0]?.id);

  return {
    list,
    childName: about.data?.childName,
    loadOlder: messages.loadOlder,
    state: {
      data,
      error: about.error ?? messages.error,
      isFetching: about.isFetching || messages.isFetching,
      refetch: () => Promise.all([about.refetch(), messages.refetch()]),
    },
    showNewest: () => {
      void messages.refetch();
      list.current?.scrollToOffset({ offset: 0 });
    },
    raiseEmergency: () => {
      // The emergency form lists the children of the chosen location.
      if (locationId) chooseLocation(locationId);
      router.push(`/chat/emergency?childId=${about.data?.childId ?? ''}`);
    },
  };
}

export type OpenThread = ReturnType<typeof useThread>;
