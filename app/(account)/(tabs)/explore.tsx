import type { ReactElement } from 'react';
import { ExploreList } from '@/src/components/explore/ExploreList';
import { ExploreMap } from '@/src/components/explore/ExploreMap';
import { useServices } from '@/src/context/ServicesContext';
import { useUserLocation } from '@/src/hooks/useUserLocation';

export default function ExploreScreen(): ReactElement {
  const { GeologyMap } = useServices();
  const location = useUserLocation();
  return GeologyMap ? (
    <ExploreMap GeologyMap={GeologyMap} location={location} />
  ) : (
    <ExploreList location={location} />
  );
}
