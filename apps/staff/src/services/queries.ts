import type { Endpoint, Input, Output } from '@rollbook/core/shared/endpoint';
import { QueryClient, useInfiniteQuery, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useState } from 'react';
import { onEvent } from './events';
import { request, type CallArguments, type RequestOptions } from './http';

/** Server data for the screens that need a connection. What must work offline has its own store. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false } },
});

const call = request as <E extends Endpoint>(
  endpoint: E,
  input: unknown,
  options?: RequestOptions,
) => Promise<Output<E>>;

/** Fetches again what is on screen from this endpoint, or from all of them. */
export const refetch = (endpoint?: Endpoint) =>
  queryClient.invalidateQueries(endpoint && { queryKey: [endpoint.path] });

onEvent('resumed', () => void refetch());

type QueryOptions<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'refetchInterval' | 'placeholderData' | 'staleTime'>;

export function useApi<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E, QueryOptions<Output<E>>>
) {
  return useQuery<Output<E>>({ queryKey: [endpoint.path, input], queryFn: () => call(endpoint, input), ...options });
}

/** A form waits for a fresh copy: one kept from an earlier visit would save old details over newer ones. */
export function useFresh<Query extends { data: unknown; dataUpdatedAt: number }>(query: Query) {
  const [keptAt] = useState(query.dataUpdatedAt);
  return { ...query, data: query.dataUpdatedAt === keptAt ? undefined : (query.data as Query['data']) };
}

type Page<E extends Endpoint> = Extract<Output<E>, { items: unknown[]; next?: string }>;

/** For a list whose query takes `cursor` and whose answer gives `next`. `data` is all the items so far. */
export function usePagedApi<E extends Endpoint>(endpoint: E, input: Input<E>, options?: { enabled?: boolean }) {
  const { query } = input as { query?: object };
  return useInfiniteQuery({
    queryKey: [endpoint.path, input, 'paged'],
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ pageParam }) =>
      (await call(endpoint, { ...input, query: { ...query, cursor: pageParam } })) as Page<E>,
    getNextPageParam: (page) => page.next,
    select: (data) => data.pages.flatMap((page) => page.items) as Page<E>['items'],
    ...options,
  });
}

/** A call that changes something. Every list on screen is fetched again, so that it shows the change. */
export async function change<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E, RequestOptions>
): Promise<Output<E>> {
  const answer = await call(endpoint, input, options);
  void refetch();
  return answer;
}
