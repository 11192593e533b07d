import type { CircleLayerSpecification, StyleSpecification } from 'maplibre-gl';
import { buildPointFeatures } from '@/src/lib/geology/mapFeatures';
import {
  buildFillColor,
  buildSelectionFilter,
  listPointSources,
  MAP_STYLE,
  type MapPoints,
  type PointSource,
} from '@/src/lib/geology/mapStyle';
import type { GeologyMapProps } from '@/src/services/geologyMap';

const { backgroundColor, contact, selection } = MAP_STYLE;

type MapContent = MapPoints & Pick<GeologyMapProps, 'unitFeatures' | 'selectedUnitId'>;

function buildCircleLayers({ id, circles }: PointSource): CircleLayerSpecification[] {
  return circles.map(({ color, radius }, index) => ({
    id: `${id}-${index}`,
    type: 'circle',
    source: id,
    paint: { 'circle-color': color, 'circle-radius': radius },
  }));
}

/** The phone's layers without the topography, so that the preview requests no tiles. */
export function buildMapLibreStyle({
  unitFeatures,
  selectedUnitId,
  ...mapPoints
}: MapContent): StyleSpecification {
  const pointSources = listPointSources(mapPoints);
  return {
    version: 8,
    sources: {
      units: { type: 'geojson', data: unitFeatures },
      ...Object.fromEntries(
        pointSources.map(({ id, points }) => [
          id,
          { type: 'geojson', data: buildPointFeatures(points) },
        ]),
      ),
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
      ...pointSources.flatMap(buildCircleLayers),
    ],
  };
}
