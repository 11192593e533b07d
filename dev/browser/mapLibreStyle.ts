import type { StyleSpecification } from 'maplibre-gl';
import { buildPositionFeatures } from '@/src/lib/geology/mapFeatures';
import { buildFillColor, buildSelectionFilter, MAP_STYLE } from '@/src/lib/geology/mapStyle';
import type { GeologyMapProps } from '@/src/services/geologyMap';

const { backgroundColor, contact, selection, positionHalo, positionDot } = MAP_STYLE;

type MapContent = Pick<GeologyMapProps, 'unitFeatures' | 'selectedUnitId' | 'userPosition'>;

/** The phone's layers without the topography, so that the preview requests no tiles. */
export function buildMapLibreStyle({
  unitFeatures,
  selectedUnitId,
  userPosition,
}: MapContent): StyleSpecification {
  return {
    version: 8,
    sources: {
      units: { type: 'geojson', data: unitFeatures },
      position: { type: 'geojson', data: buildPositionFeatures(userPosition) },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
      {
        id: 'unit-fills',
        type: 'fill',
        source: 'units',
        paint: { 'fill-color': buildFillColor(selectedUnitId) },
      },
      {
        id: 'unit-contacts',
        type: 'line',
        source: 'units',
        paint: { 'line-color': contact.color, 'line-width': contact.width },
      },
      {
        id: 'unit-selection',
        type: 'line',
        source: 'units',
        filter: buildSelectionFilter(selectedUnitId),
        layout: { 'line-join': 'round' },
        paint: { 'line-color': selection.color, 'line-width': selection.width },
      },
      {
        id: 'position-halo',
        type: 'circle',
        source: 'position',
        paint: {
          'circle-color': positionHalo.color,
          'circle-radius': positionHalo.radius,
          'circle-opacity': positionHalo.opacity,
        },
      },
      {
        id: 'position-dot',
        type: 'circle',
        source: 'position',
        paint: {
          'circle-color': positionDot.color,
          'circle-radius': positionDot.radius,
          'circle-stroke-color': positionDot.strokeColor,
          'circle-stroke-width': positionDot.strokeWidth,
        },
      },
    ],
  };
}
