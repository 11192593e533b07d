import { MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useQuery } from '@tanstack/react-query';
import type { Position } from 'geojson';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Coordinates } from '@/src/lib/formatting';
import { listPointSources, MAP_STYLE } from '@/src/lib/geology/mapStyle';
import { spacing } from '@/src/theme';
import type { GeologyMapProps } from '../geologyMap';
import { MapCamera } from './MapCamera';
import { PointLayers } from './PointLayers';
import { TopographyLayers } from './TopographyLayers';
import { UnitLayers } from './UnitLayers';

/** Inline and without sources: Mapbox draws no layer until its style has loaded, even offline. */
const STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [
    {
      id: 'background',
      type: 'background',
      paint: { 'background-color': MAP_STYLE.backgroundColor },
    },
  ],
});

function parsePosition([lon, lat]: Position): Coordinates {
  if (lon === undefined || lat === undefined) throw new Error('A position needs lon and lat.');
  return { lat, lon };
}

function MapboxMap(props: GeologyMapProps): ReactElement {
  const bottom = props.bottomInset + spacing.sm;
  return (
    <MapView
      testID="geology-map"
      style={StyleSheet.absoluteFill}
      styleJSON={STYLE_JSON}
      // Android's SurfaceView does not follow the transitions between screens.
      surfaceView={false}
      // The app's scale bar assumes this projection, north up and without pitch.
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: spacing.lg }}
      attributionPosition={{ bottom, right: spacing.lg }}
      // No source has a press listener, so the map receives every tap, without a hitbox.
      onPress={({ geometry }) => props.onPress(parsePosition(geometry.coordinates))}
      // onMapIdle waits for tiles, so it may never fire offline.
      onCameraChanged={({ properties: { center, zoom } }) =>
        props.onViewportChange({ center: parsePosition(center), zoom })
      }
    >
      <MapCamera target={props.cameraTarget} />
      <UnitLayers features={props.unitFeatures} selectedUnitId={props.selectedUnitId} />
      <TopographyLayers />
      {listPointSources(props).map((source) => (
        <PointLayers key={source.id} source={source} />
      ))}
    </MapView>
  );
}

async function configureMapbox(accessToken: string): Promise<true> {
  await setAccessToken(accessToken);
  // On Android this creates a native map view, so it also needs the token.
  setTelemetryEnabled(false);
  return true;
}

/** Returns null without `accessToken`: a MapView that mounts before it has one crashes Android. */
export function createMapboxMap(accessToken = ''): ComponentType<GeologyMapProps> | null {
  if (!accessToken) return null;
  return function ConfiguredMapboxMap(props) {
    const { isSuccess } = useQuery({
      queryKey: ['mapbox-configuration'],
      queryFn: () => configureMapbox(accessToken),
      staleTime: 'static',
      throwOnError: true,
    });
    return isSuccess ? <MapboxMap {...props} /> : null;
  };
}
