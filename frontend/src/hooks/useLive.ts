import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../context/services';
import type { Services } from '../services/createServices';
import type { Table } from '../services/database/recordWriter';

export interface Live<Data> {
  /** `undefined` until the first answer, and after a failure: an old figure would mislead. */
  data: Data | undefined;
  error: Error | null;
  retry: () => void;
}

/** One cause tends to fail several reads, so trying again repeats every read that failed. */
function useRetry() {
  const client = useQueryClient();
  return () => void client.refetchQueries({ predicate: query => query.state.status === 'error' });
}

/**
 * Reads through the services, and again whenever one of the tables changes.
 * `key` is a name followed by every value that the read depends on.
 */
export function useLive<Data>(
  key: readonly unknown[],
  tables: readonly Table[],
  read: (services: Services) => Promise<Data>
): Live<Data> {
  const services = useServices();
  const { data, error } = useQuery({
    queryKey: key,
    queryFn: () => read(services),
    meta: { tables },
    placeholderData: keepPreviousData,
  });
  return { data: error ? undefined : data, error, retry: useRetry() };
}

/** The same for a list that is read a page at a time. Each page says where the next one starts. */
export function useLivePages<Page extends { next?: unknown }>(
  key: readonly unknown[],
  tables: readonly Table[],
  read: (services: Services, after: Page['next']) => Promise<Page>
): Live<Page[]> & { hasMore: boolean; loadMore: () => void } {
  const services = useServices();
  const { data, error, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }: { pageParam?: Page['next'] }) => read(services, pageParam),
    initialPageParam: undefined,
    getNextPageParam: page => page.next,
    meta: { tables },
    placeholderData: keepPreviousData,
  });
  return {
    data: error ? undefined : data?.pages,
    error,
    retry: useRetry(),
    hasMore: hasNextPage,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
  };
}

/**
 * A frame later. For rows, which take longer to draw than the figure above them and should not hold
 * it up. React's own deferred render can be thrown away half done, which FlashList does not survive.
 */
export function useDeferredRead<Read extends Live<unknown>>(live: Read): Read {
  const [data, setData] = useState(live.data);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setData(live.data));
    return () => cancelAnimationFrame(frame);
  }, [live.data]);
  return { ...live, data };
}
