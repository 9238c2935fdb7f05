import { chatApi } from '@rollbook/core/chat/api';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { request } from '@/src/services/http';
import { useOnline } from '@/src/state/connection';
import { reloadThreads } from './counts';

/** The thread that somebody can see right now. */
export const useThreadInView = create<{ id?: string }>(() => ({}));

function watchAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Only a thread that somebody can see counts as read. */
export function useMarkRead(id: string, messageId: number | undefined) {
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const seen = useIsFocused() && inFront;
  const online = useOnline();

  useEffect(() => {
    if (!seen) return;
    useThreadInView.setState({ id });
    return () => useThreadInView.setState((state) => (state.id === id ? { id: undefined } : state));
  }, [id, seen]);

  useEffect(() => {
    if (!seen || !messageId || !online) return;
    // After a failure the thread stays unread until the connection is back.
    request(chatApi.markRead, { params: { id }, body: { messageId } }).then(reloadThreads, () => undefined);
  }, [id, messageId, seen, online]);
}
