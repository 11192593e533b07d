import {
  focusManager,
  onlineManager,
  QueryCache,
  QueryClient,
  type QueryKey,
  type QueryState,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isRetryable, logBackgroundError } from './appError';
import { getRetryDelayMs } from './retryScheduler';

interface AnyQuery {
  state: QueryState<unknown, unknown>;
}

/** Each query's `errorUpdateCount` when it last succeeded, or failed offline. */
const baselineErrorCounts = new WeakMap<AnyQuery, number>();

function resetFailureCount(query: AnyQuery): void {
  baselineErrorCounts.set(query, query.state.errorUpdateCount);
}

/** Counts consecutive failed fetches. One that failed offline says nothing about the server. */
export function countFailures(query: AnyQuery): number {
  return query.state.errorUpdateCount - (baselineErrorCounts.get(query) ?? 0);
}

/** The default `refetchInterval`. A query that polls uses `getRetryInterval(query) || intervalMs`. */
export function getRetryInterval(query: AnyQuery): number | false {
  const { error } = query.state;
  const shouldRetry = error !== null && isRetryable(error) && onlineManager.isOnline();
  return shouldRetry && getRetryDelayMs(countFailures(query), error);
}

/**
 * A failed query reports its error at once, so that a screen can show it, and is fetched again with
 * backoff while it is observed. With React Query's `retry`, a reconnection would wait for the delay.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onSuccess: (_data, query) => resetFailureCount(query),
      onError(error, query) {
        if (!onlineManager.isOnline()) resetFailureCount(query);
        logBackgroundError(error);
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        refetchInterval: getRetryInterval,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the observed queries under `queryKeys`, or joins their fetches. Never rejects. */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKeys: QueryKey[],
): Promise<void> {
  await Promise.all(
    queryKeys.map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
    ),
  );
}

/** Makes `onlineManager` and `focusManager`, the app's only copy of this state, follow the phone. */
export function watchDevice(
  watchConnection: (listener: (isOnline: boolean) => void) => () => void,
): void {
  onlineManager.setEventListener(watchConnection);
  focusManager.setEventListener((setFocused) => {
    setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
