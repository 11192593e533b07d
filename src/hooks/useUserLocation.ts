import { useMutation, useQuery, type QueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useServices } from '@/src/context/ServicesContext';
import { logBackgroundError } from '@/src/lib/appError';
import { readLocationState, type LocationState } from '@/src/lib/location/deviceLocation';
import { useIsForeground } from '@/src/lib/queryClient';

const QUERY_KEY = ['user-location'];
const POLL_INTERVAL_MS = 15_000;
/** Exceeds a poll interval plus a position timeout, so it elapses only while polling is paused. */
const MAX_POSITION_AGE_MS = 60_000;

export interface UserLocation extends LocationState {
  /** True for the first reading and for one that the user requested, not for a poll. */
  isLocating: boolean;
  /** Requests the permission if it is missing, then reads the position. */
  requestLocation: () => void;
}

/**
 * Cancels a reading in progress, which would time out in the background. Also clears an error,
 * so that one resolved in Settings is not shown while the first fix is awaited.
 */
function pauseLocationQuery(queryClient: QueryClient): Promise<void> {
  return queryClient.getQueryData<LocationState>(QUERY_KEY)?.errorCode
    ? queryClient.resetQueries({ queryKey: QUERY_KEY })
    : queryClient.cancelQueries({ queryKey: QUERY_KEY });
}

/** Follows the user while the screen has focus, and reads again on return from Settings. */
export function useUserLocation(): UserLocation {
  const { location } = useServices();
  const { queryClient } = useAccount();
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const { data, isPending, isStale, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readLocationState(location),
    enabled: isVisible,
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: ({ state }) => (state.data?.position ? MAX_POSITION_AGE_MS : 0),
  });
  const request = useMutation({
    async mutationFn() {
      if (!data?.position) await location.requestPermission();
      await refetch();
    },
    onError: logBackgroundError,
  });

  useEffect(() => {
    if (isVisible) void refetch({ cancelRefetch: false });
    else void pauseLocationQuery(queryClient);
  }, [isVisible, queryClient, refetch]);

  return {
    position: data && !isStale ? data.position : null,
    errorCode: data?.errorCode ?? null,
    isLocating: isPending || request.isPending,
    requestLocation: request.mutate,
  };
}
