import type { NearbyUnits } from '@/src/lib/queries/geoUnits';
import { SEARCH_RADIUS_KM } from '@/src/lib/api/geology';
import { formatCount } from '@/src/lib/formatting';

/** Keeps its wording while the next area loads, so that the label does not flicker on a pan. */
export function formatUnitCount({ units, status }: NearbyUnits): string {
  const isCurrent = status === 'loaded' || status === 'loading';
  const scope = isCurrent ? `within ${SEARCH_RADIUS_KM} km` : 'loaded earlier';
  return `${formatCount(units.length, 'unit')} ${scope}`;
}
