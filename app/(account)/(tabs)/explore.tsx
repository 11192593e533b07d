import type { ReactElement } from 'react';
import { ExploreList } from '@/src/components/explore/ExploreList';
import { ExploreMap } from '@/src/components/explore/ExploreMap';
import { useServices } from '@/src/context/ServicesContext';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import { useUserLocation } from '@/src/hooks/useUserLocation';
import { FIELDBOOK_QUERY_KEY } from '@/src/lib/queries/fieldbook';
import { GEO_UNITS_QUERY_KEY } from '@/src/lib/queries/geoUnits';

export default function ExploreScreen(): ReactElement {
  const { GeologyMap } = useServices();
  const location = useUserLocation();
  useRefreshOnFocus(GEO_UNITS_QUERY_KEY, FIELDBOOK_QUERY_KEY);
  return GeologyMap ? (
    <ExploreMap GeologyMap={GeologyMap} location={location} />
  ) : (
    <ExploreList location={location} />
  );
}
