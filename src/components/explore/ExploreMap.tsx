import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useMapCamera } from '@/src/hooks/useMapCamera';
import { useMapStops } from '@/src/hooks/useMapStops';
import type { UserLocation } from '@/src/hooks/useUserLocation';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import type { Coordinates } from '@/src/lib/formatting';
import { findNearestPoint, findUnitAt } from '@/src/lib/geology/geometry';
import { buildUnitFeatures } from '@/src/lib/geology/mapFeatures';
import { playHaptic } from '@/src/lib/haptics';
import type { LocationErrorCode } from '@/src/lib/location/deviceLocation';
import { useNearbyUnits } from '@/src/lib/queries/geoUnits';
import type { GeologyMapProps } from '@/src/services/geologyMap';
import { colors, spacing } from '@/src/theme';
import { Sheet } from '../ui/Sheet';
import { LocationErrorCard } from './LocationErrorCard';
import { LookupErrorCard } from './LookupErrorCard';
import { MapControls } from './MapControls';
import { ScaleBar } from './ScaleBar';
import { StopCard } from './StopCard';
import { UnderfootCard } from './UnderfootCard';
import { UnitList } from './UnitList';
import { UnitOverlays } from './UnitOverlays';

const MAX_SHEET_FRACTION = 0.68;

interface Props {
  GeologyMap: ComponentType<GeologyMapProps>;
  location: UserLocation;
}

export function ExploreMap({ GeologyMap, location }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomInset();
  const [screenSize, handleScreenLayout] = useLayoutSize();
  const [cardSize, handleCardLayout] = useLayoutSize();
  const [sheetHeight, setSheetHeight] = useState(0);
  const maxSheetHeight = Math.round(screenSize.height * MAX_SHEET_FRACTION);
  const cardBottom = tabBarHeight + spacing.md;

  const camera = useMapCamera(location.position);
  const nearby = useNearbyUnits(camera.searchCenter);
  const unitFeatures = useMemo(() => buildUnitFeatures(nearby.units), [nearby.units]);
  const stops = useMapStops(camera);
  const [selectedUnit, setSelectedUnit] = useState<GeoUnit | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const [dismissedErrorCode, setDismissedErrorCode] = useState<LocationErrorCode | null>(null);

  /** Moves the unit's nearest point to `origin` into the area above the sheet. */
  function selectUnit(unit: GeoUnit, origin: Coordinates | null): void {
    setIsListOpen(false);
    stops.clearStop();
    setSelectedUnit(unit);
    if (!origin) return;
    camera.moveCamera({ center: findNearestPoint(unit, origin), paddingBottom: maxSheetHeight });
  }

  function clearSelection(): void {
    setSelectedUnit(null);
    camera.moveCamera({ paddingBottom: 0 });
  }

  function handleMapPress(point: Coordinates): void {
    const stop = stops.selectStopAt(point);
    // While a stop's card is open, a tap on a unit only closes that card.
    const unit = stops.selectedStop ? undefined : findUnitAt(nearby.units, point);
    if (stop) {
      playHaptic('selection');
      setSelectedUnit(null);
    } else if (unit) {
      playHaptic('selection');
      selectUnit(unit, point);
    } else if (selectedUnit) {
      clearSelection();
    }
  }

  function recenterMap(): void {
    setDismissedErrorCode(null);
    stops.clearStop();
    camera.centerOnUser();
    location.requestLocation();
  }

  return (
    <View testID="explore-screen" style={styles.screen} onLayout={handleScreenLayout}>
      <GeologyMap
        unitFeatures={unitFeatures}
        selectedUnitId={selectedUnit?.id ?? null}
        userPosition={location.position}
        stopPositions={stops.positions}
        selectedStopPosition={stops.selectedStop?.position ?? null}
        cameraTarget={camera.cameraTarget}
        bottomInset={selectedUnit ? sheetHeight : cardBottom + cardSize.height}
        onViewportChange={camera.handleViewportChange}
        onPress={handleMapPress}
      />
      <LinearGradient
        colors={[colors.backdrop, 'transparent']}
        style={[styles.statusBarScrim, { height: insets.top + spacing.xxxl }]}
      />
      {!selectedUnit && (
        <>
          <View style={[styles.overlay, { top: insets.top + spacing.md }]}>
            <MapControls
              nearby={nearby}
              location={location}
              onOpenList={() => setIsListOpen(true)}
              onRecenter={recenterMap}
            >
              <ScaleBar liveViewport={camera.liveViewport} />
            </MapControls>
            <LookupErrorCard nearby={nearby} />
          </View>
          <View style={[styles.overlay, { bottom: cardBottom }]} onLayout={handleCardLayout}>
            {stops.selectedStop ? (
              <StopCard stops={stops} />
            ) : (
              <>
                {location.errorCode !== dismissedErrorCode && (
                  <LocationErrorCard
                    location={location}
                    onDismiss={() => setDismissedErrorCode(location.errorCode)}
                  />
                )}
                <UnderfootCard
                  location={location}
                  onSelect={(unit) => selectUnit(unit, location.position)}
                />
              </>
            )}
          </View>
        </>
      )}
      {isListOpen && (
        <Sheet title="Map units" onClose={() => setIsListOpen(false)}>
          <UnitList nearby={nearby} onSelect={(unit) => selectUnit(unit, camera.searchCenter)} />
        </Sheet>
      )}
      {selectedUnit && (
        <UnitOverlays
          unit={selectedUnit}
          maxHeight={maxSheetHeight}
          onHeightChange={setSheetHeight}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
