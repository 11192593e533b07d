import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import type { GeoUnit } from '../api/generated/types.gen';
import { listGeoUnits } from '../api/geology';
import { getErrorCode } from '../appError';
import type { Coordinates } from '../formatting';
import { findUnitAt, wrapLongitude } from '../geology/geometry';
import { useIsOnline } from '../queryClient';

const STALE_TIME_MS = 10 * 60_000;
/** Short, because each pan leaves a response with all its geometry in the cache. */
const CACHE_TIME_MS = 30_000;

export type LookupStatus = 'idle' | 'loading' | 'loaded' | 'empty' | 'offline' | 'failed';

export interface NearbyUnits {
  /** The last response, which stays while the next area loads or fails to. */
  units: GeoUnit[];
  status: LookupStatus;
  retryLookup: () => void;
}

/** Rounds to about 100 m, so that the jitter of a position sends no new request. */
function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lon: Number(wrapLongitude(lon).toFixed(3)) };
}

/** Each `center` has its own query, so a late response for an earlier one is never shown. */
export function useNearbyUnits(center: Coordinates | null): NearbyUnits {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const searchCenter = center && roundCoordinates(center);
  const { data, error, refetch } = useQuery({
    queryKey: ['geo-units', searchCenter],
    queryFn: searchCenter ? ({ signal }) => listGeoUnits(api, searchCenter, signal) : skipToken,
    staleTime: STALE_TIME_MS,
    gcTime: CACHE_TIME_MS,
  });
  const [units, setUnits] = useState<GeoUnit[]>([]);
  if (data && data !== units) setUnits(data);

  function getStatus(): LookupStatus {
    if (!isOnline) return 'offline';
    if (!searchCenter) return 'idle';
    if (data) return data.length > 0 ? 'loaded' : 'empty';
    if (error) return getErrorCode(error) === 'unreachable' ? 'offline' : 'failed';
    return 'loading';
  }

  function retryLookup(): void {
    if (searchCenter) void refetch();
  }

  return { units, status: getStatus(), retryLookup };
}

/** Returns the unit that is mapped at `point`, once it is known. */
export function useUnitAt(point: Coordinates | null): { unit?: GeoUnit; isLoading: boolean } {
  const { units, status } = useNearbyUnits(point);
  const unit = useMemo(() => (point ? findUnitAt(units, point) : undefined), [units, point]);
  return { unit, isLoading: status === 'loading' };
}
