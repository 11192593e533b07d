import { FillLayer, LineLayer, SymbolLayer, VectorSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { colors } from '@/src/theme';

const TILESET_URL = 'mapbox://mapbox.mapbox-streets-v8,mapbox.mapbox-terrain-v2';
const WATER_COLOR = '#10283F';

/** Contours, water, roads and names, drawn over the units as on a printed geological map. */
export function TopographyLayers(): ReactElement {
  return (
    <VectorSource id="topography" url={TILESET_URL}>
      <LineLayer
        id="contours"
        sourceLayerID="contour"
        style={{ lineColor: colors.text, lineOpacity: 0.16, lineWidth: 0.6 }}
      />
      <FillLayer id="water" sourceLayerID="water" style={{ fillColor: WATER_COLOR }} />
      <LineLayer id="waterways" sourceLayerID="waterway" style={{ lineColor: WATER_COLOR }} />
      <LineLayer
        id="borders"
        sourceLayerID="admin"
        maxZoomLevel={9}
        style={{ lineColor: colors.borderStrong, lineWidth: 0.6 }}
      />
      <LineLayer
        id="roads"
        sourceLayerID="road"
        minZoomLevel={7}
        style={{ lineColor: colors.text, lineOpacity: 0.45, lineWidth: 0.9 }}
      />
      <SymbolLayer
        id="place-labels"
        sourceLayerID="place_label"
        style={{
          symbolSortKey: ['get', 'symbolrank'],
          textField: ['coalesce', ['get', 'name_en'], ['get', 'name']],
          textSize: 13,
          textPadding: 16,
          textColor: colors.text,
          textHaloColor: colors.page,
          textHaloWidth: 1.2,
        }}
      />
    </VectorSource>
  );
}
