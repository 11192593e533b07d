import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as MapLibre, type MapLibreEvent, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/src/components/ui/Badge';
import { MAP_STYLE } from '@/src/lib/geology/mapStyle';
import type { GeologyMapProps } from '@/src/services/geologyMap';
import { spacing } from '@/src/theme';
import { SAMPLE_MAP_POSITION } from './location';
import { buildMapLibreStyle } from './mapLibreStyle';

/** Starts on the sample map, because the preview has no world map to find it on. */
function createMap(container: HTMLElement): MapLibre {
  const map = new MapLibre({
    container,
    style: { version: 8, sources: {}, layers: [] },
    center: SAMPLE_MAP_POSITION,
    zoom: 12,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  // The end-to-end tests wait on aria-busy before they tap or capture the canvas.
  map.on('render', () => container.setAttribute('aria-busy', 'true'));
  map.on('idle', () => container.setAttribute('aria-busy', 'false'));
  return map;
}

export function MapLibreMap(props: GeologyMapProps): ReactElement {
  const { unitFeatures, selectedUnitId, cameraTarget, bottomInset } = props;
  const { userPosition, stopPositions, selectedStopPosition } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibre | null>(null);

  const reportViewport = useEffectEvent(({ target: map }: MapLibreEvent) => {
    const { lat, lng } = map.getCenter();
    props.onViewportChange({ center: { lat, lon: lng }, zoom: map.getZoom() });
  });
  const reportPress = useEffectEvent(({ lngLat }: MapMouseEvent) =>
    props.onPress({ lat: lngLat.lat, lon: lngLat.lng }),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    map.on('load', (event) => {
      setLoadedMap(map);
      reportViewport(event);
    });
    map.on('move', (event) => reportViewport(event));
    map.on('click', (event) => reportPress(event));
    return () => map.remove();
  }, []);

  useEffect(() => {
    // setStyle applies only the difference from the current style.
    loadedMap?.setStyle(
      buildMapLibreStyle({
        unitFeatures,
        selectedUnitId,
        userPosition,
        stopPositions,
        selectedStopPosition,
      }),
    );
  }, [loadedMap, unitFeatures, selectedUnitId, userPosition, stopPositions, selectedStopPosition]);

  useEffect(() => {
    if (!loadedMap || !cameraTarget) return;
    const { paddingBottom, ...viewport } = cameraTarget;
    loadedMap.easeTo({
      ...viewport,
      padding: { bottom: paddingBottom },
      duration: MAP_STYLE.cameraDurationMs,
    });
  }, [loadedMap, cameraTarget]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <div ref={containerRef} data-testid="geology-map" style={{ flex: 1 }} />
      <View style={[styles.attribution, { bottom: bottomInset + spacing.sm }]}>
        <Badge label="MapLibre preview" isOverPhoto />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
});
