import { colors } from '@/src/theme';

/** The values with which every map view draws. */
export const MAP_STYLE = {
  backgroundColor: colors.page,
  contact: { color: 'rgba(0,0,0,0.7)', width: 0.8 },
  selection: { color: colors.text, width: 2.5 },
  positionHalo: { color: colors.observation, radius: 24, opacity: 0.35 },
  positionDot: { color: '#0A84FF', radius: 7, strokeColor: colors.text, strokeWidth: 3 },
  cameraDurationMs: 400,
} as const;

type PropertyExpression = ['get', string];
type SelectionFilter = ['==', PropertyExpression, string];

export function buildSelectionFilter(selectedUnitId: string | null): SelectionFilter {
  return ['==', ['get', 'unitId'], selectedUnitId ?? ''];
}

export function buildFillColor(
  selectedUnitId: string | null,
): ['case', SelectionFilter, PropertyExpression, PropertyExpression] {
  return ['case', buildSelectionFilter(selectedUnitId), ['get', 'color'], ['get', 'dimmedColor']];
}
