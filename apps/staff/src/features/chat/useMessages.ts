import { chatApi } from '@rollbook/core/chat/api';
import { catchUp, type Held } from '@rollbook/core/chat/catch-up';
import type { Message } from '@rollbook/core/chat/schema';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useEvent } from '@/src/services/events';
import { request } from '@/src/services/http';
import { queryClient } from '@/src/services/queries';

/** Files have signed addresses, which are good for half an hour. */
const RELOAD_AFTER_MS = 25 * 60_000;

type Loaded = Held<Message> & { since: number };

/** A thread's messages, newest first. Every refetch, as on `resumed`, asks only for those since the last id. */
export function useMessages(id: string) {
  const queryKey = [chatApi.messages.path, id];
  const backTo = useRef<number>(undefined);

  async function queryFn(): Promise<Loaded | null> {
    const held = queryClient.getQueryData<Loaded | null>(queryKey) ?? undefined;
    const load = (query: object) => request(chatApi.messages, { params: { id }, query });
    if (held && Date.now() - held.since < RELOAD_AFTER_MS)
      return { ...(await catchUp(load, held, backTo.current)), since: held.since };
    const oldest = Math.min(backTo.current ?? Infinity, held?.items.at(-1)?.id ?? Infinity);
    return { ...(await catchUp(load, undefined, oldest)), since: Date.now() };
  }

  // A query with no data would answer a refetch with the call under way, which may be older than the event.
  const query = useQuery({ queryKey, queryFn, initialData: null, gcTime: 0, structuralSharing: false });
  useEvent('message.new', ({ conversationId }) => conversationId === id && void query.refetch());
  const data = query.data ?? undefined;

  function loadOlder() {
    backTo.current = (data?.items.at(-1)?.id ?? 1) - 1;
    void query.refetch();
  }

  return { data, error: query.error, isFetching: query.isFetching, refetch: query.refetch, loadOlder };
}
