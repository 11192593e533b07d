import { notifyManager, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { countFailures, refreshQueries } from '@/src/lib/queryClient';

export interface Refresh {
  /** True while the screen shows data whose latest refresh failed. */
  hasFailed: boolean;
  /** Never rejects. */
  refresh: () => Promise<void>;
}

/** Refetches the queries under `queryKeys` whenever the screen gains focus. See RefreshNotice. */
export function useRefreshOnFocus(...queryKeys: QueryKey[]): Refresh {
  const queryClient = useQueryClient();
  const queryCache = queryClient.getQueryCache();
  const isFocused = useIsFocused();

  function refresh(): Promise<void> {
    return refreshQueries(queryClient, queryKeys);
  }

  const handleFocus = useEffectEvent(refresh);
  useEffect(() => {
    if (isFocused) void handleFocus();
  }, [isFocused]);

  const hasFailed = useSyncExternalStore(
    useCallback(
      (listener) => queryCache.subscribe(notifyManager.batchCalls(listener)),
      [queryCache],
    ),
    () =>
      queryKeys
        .flatMap((queryKey) => queryCache.findAll({ queryKey, type: 'active' }))
        .some((query) => query.state.data !== undefined && countFailures(query) > 0),
  );
  return { hasFailed, refresh };
}
