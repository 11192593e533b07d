import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNearbyUnits } from '@/src/lib/queries/geoUnits';
import type { UserLocation } from '@/src/hooks/useUserLocation';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';
import { TabHeader } from '../ui/TabHeader';
import { LocationErrorCard } from './LocationErrorCard';
import { LookupErrorCard } from './LookupErrorCard';
import { UnderfootCard } from './UnderfootCard';
import { UnitList } from './UnitList';
import { UnitOverlays } from './UnitOverlays';

const MAX_SHEET_FRACTION = 0.8;

interface Props {
  location: UserLocation;
}

/** Explore in a build that has no map view. */
export function ExploreList({ location }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const nearby = useNearbyUnits(location.position);
  const [selectedUnit, setSelectedUnit] = useState<GeoUnit | null>(null);
  return (
    <Screen>
      <TabHeader title="Explore" />
      <ScreenContent>
        <Notice
          tone="info"
          message="This version of Handlens has no map view, so it lists the units around you."
        />
        <LocationErrorCard location={location} />
        <LookupErrorCard nearby={nearby} />
        <UnderfootCard location={location} onSelect={setSelectedUnit} />
        {nearby.units.length > 0 && <UnitList nearby={nearby} onSelect={setSelectedUnit} />}
      </ScreenContent>
      {selectedUnit && (
        <UnitOverlays
          unit={selectedUnit}
          maxHeight={height * MAX_SHEET_FRACTION}
          onClose={() => setSelectedUnit(null)}
        />
      )}
    </Screen>
  );
}
