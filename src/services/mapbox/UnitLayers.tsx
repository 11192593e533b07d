import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';
import type { UnitFeatures } from '@/src/lib/geology/mapFeatures';
import { buildFillColor, buildSelectionFilter, MAP_STYLE } from '@/src/lib/geology/mapStyle';

const { contact, selection } = MAP_STYLE;

interface Props {
  features: UnitFeatures;
  selectedUnitId: string | null;
}

/** Memoised, because ShapeSource serialises `features` on every render. */
export const UnitLayers = memo(function UnitLayers({
  features,
  selectedUnitId,
}: Props): ReactElement {
  return (
    <ShapeSource id="units" shape={features}>
      <FillLayer id="unit-fills" style={{ fillColor: buildFillColor(selectedUnitId) }} />
      <LineLayer
        id="unit-contacts"
        style={{ lineColor: contact.color, lineWidth: contact.width }}
      />
      <LineLayer
        id="unit-selection"
        filter={buildSelectionFilter(selectedUnitId)}
        style={{ lineColor: selection.color, lineWidth: selection.width, lineJoin: 'round' }}
      />
    </ShapeSource>
  );
});
