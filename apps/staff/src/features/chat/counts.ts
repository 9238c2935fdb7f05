import { chatApi } from '@rollbook/core/chat/api';
import type { OpenEmergency } from '@rollbook/core/chat/schema';
import { keepPreviousData } from '@tanstack/react-query';
import { onEvent } from '@/src/services/events';
import { queryClient, refetch, useApi } from '@/src/services/queries';
import { useLocation, useModule } from '@/src/state/workspace';

/** Fetches the list and the counts again. A first load that is under way may be too old, and would otherwise be kept. */
export function reloadThreads() {
  for (const endpoint of [chatApi.list, chatApi.overview])
    void queryClient.cancelQueries({ queryKey: [endpoint.path] }).then(() => refetch(endpoint));
}

onEvent('message.new', reloadThreads);
onEvent('workspace.changed', reloadThreads);

function useOverview() {
  const enabled = useModule('chat');
  const query = { locationId: useLocation().id };
  // Events keep it fresh, so one more screen that shows it costs no call.
  const options = { enabled, staleTime: Infinity, placeholderData: keepPreviousData };
  const { data } = useApi(chatApi.overview, { query }, options);
  return enabled ? data : undefined;
}

/** How many of the chosen location's threads the member has not read. */
export const useUnreadThreads = (): number => useOverview()?.unreadThreads ?? 0;

/** The emergencies of the last day in all of the member's classes, newest first. */
export const useOpenEmergencies = (): OpenEmergency[] => useOverview()?.emergencies ?? [];
