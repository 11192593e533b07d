import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount, type Account } from '@/src/context/AccountContext';
import type { GeoUnit } from '../api/generated/types.gen';
import { listGeoUnits } from '../api/geology';
import { getErrorCode, logBackgroundError } from '../appError';
import { addGeoUnit } from '../fieldbook/attachments';
import type { FieldbookEntry } from '../fieldbook/entries';
import type { Coordinates } from '../formatting';
import { wrapLongitude } from '../geology/geometry';
import { isAreaInView, type MapArea } from '../geology/mapAreaStore';
import { refreshQueries, useIsOnline } from '../queryClient';
import { createRecordActions } from './recordActions';

export const GEO_UNITS_QUERY_KEY = ['geo-units'];

const STALE_TIME_MS = 10 * 60_000;
/** Short, because each pan leaves a response with all its geometry in the cache. */
const CACHE_TIME_MS = 30_000;
const NO_UNITS: GeoUnit[] = [];

export type LookupStatus =
  'idle' | 'loading' | 'loaded' | 'empty' | 'offline' | 'rate_limited' | 'failed';

export interface NearbyUnits {
  /** While a lookup is pending or has failed, these are from the previous or a stored area. */
  units: GeoUnit[];
  loadedAt: string | undefined;
  status: LookupStatus;
  /** Repeats every lookup on the screen, the one at the user's position included. */
  retryLookups: () => Promise<void>;
}

/** Rounds to about 100 m, so that the jitter of a position sends no new request. */
function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lon: Number(wrapLongitude(lon).toFixed(3)) };
}

async function fetchArea(
  { api, mapAreaStore }: Account,
  center: Coordinates,
  signal: AbortSignal,
): Promise<MapArea> {
  const units = await listGeoUnits(api, center, signal);
  const area = { center, units, loadedAt: new Date().toISOString() };
  if (units.length > 0) mapAreaStore.saveArea(area).catch(logBackgroundError);
  return area;
}

/** Each `point` has its own query, so a late response for an earlier one is never shown. */
export function useNearbyUnits(point: Coordinates | null): NearbyUnits {
  const account = useAccount();
  const isOnline = useIsOnline();
  const center = point && roundCoordinates(point);
  const [latestArea, setLatestArea] = useState<MapArea | null>(null);
  const area = latestArea && (!center || isAreaInView(latestArea, center)) ? latestArea : null;

  const lookup = useQuery({
    queryKey: [...GEO_UNITS_QUERY_KEY, center],
    queryFn: center ? ({ signal }) => fetchArea(account, center, signal) : skipToken,
    staleTime: STALE_TIME_MS,
    gcTime: CACHE_TIME_MS,
  });
  const storedAreaQuery = useQuery({
    queryKey: ['stored-map-area', center],
    queryFn: center ? () => account.mapAreaStore.findArea(center) : skipToken,
    // An empty map does not wait for the lookup to fail, which is slow on a weak signal.
    enabled: !lookup.data && (lookup.isError || !area),
    gcTime: 0,
  });
  const availableArea = lookup.data ?? storedAreaQuery.data;
  if (availableArea && availableArea !== latestArea) setLatestArea(availableArea);

  function getStatus(): LookupStatus {
    const errorCode = lookup.error && getErrorCode(lookup.error);
    if (!isOnline || errorCode === 'unreachable') return 'offline';
    if (errorCode) return errorCode === 'rate_limited' ? errorCode : 'failed';
    if (lookup.data) return lookup.data.units.length > 0 ? 'loaded' : 'empty';
    return center ? 'loading' : 'idle';
  }

  return {
    units: area?.units ?? NO_UNITS,
    loadedAt: area?.loadedAt,
    status: getStatus(),
    retryLookups: () => refreshQueries(account.queryClient, [GEO_UNITS_QUERY_KEY]),
  };
}

export async function attachGeoUnit(
  account: Account,
  { kind, id }: FieldbookEntry,
  unit: GeoUnit,
): Promise<void> {
  if (kind === 'draft')
    await account.draftStore.updateDraft(id, (draft) => addGeoUnit(draft, unit));
  else await createRecordActions(account, id).attachGeoUnit(unit.id);
}
