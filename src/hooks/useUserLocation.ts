import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '@/src/context/ServicesContext';
import { logBackgroundError } from '@/src/lib/appError';
import { readLocationState, type LocationState } from '@/src/lib/geology/locationState';

const POLL_INTERVAL_MS = 15_000;

export interface UserLocation extends LocationState {
  /** True for the first reading and for one that the user requested, not for a poll. */
  isLocating: boolean;
  /** Requests the permission if it is missing, then reads the position. */
  requestLocation: () => void;
}

/** Follows the user while the screen is in front, and reads again on return from Settings. */
export function useUserLocation(): UserLocation {
  const { location } = useServices();
  const { data, isPending, refetch } = useQuery({
    queryKey: ['user-location'],
    queryFn: () => readLocationState(location),
    enabled: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const request = useMutation({
    async mutationFn() {
      if (!data?.position) await location.requestPermission();
      await refetch();
    },
    onError: logBackgroundError,
  });
  return {
    position: data?.position ?? null,
    problem: data?.problem ?? null,
    isLocating: isPending || request.isPending,
    requestLocation: request.mutate,
  };
}
