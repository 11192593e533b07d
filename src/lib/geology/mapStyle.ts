import { colors } from '@/src/theme';
import type { Coordinates } from '../formatting';

/** The values with which every map view draws. */
export const MAP_STYLE = {
  backgroundColor: colors.page,
  contact: { color: 'rgba(0,0,0,0.7)', width: 0.8 },
  selection: { color: colors.text, width: 2.5 },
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

export interface MapPoints {
  userPosition: Coordinates | null;
  stopPositions: Coordinates[];
  selectedStopPosition: Coordinates | null;
}

export interface PointSource {
  id: string;
  points: Coordinates[];
  /** The concentric circles of one marker, largest first. */
  circles: { color: string; radius: number }[];
}

/** In drawing order. Stops are above the user's dot, which would hide one that was just captured. */
export function listPointSources({
  userPosition,
  stopPositions,
  selectedStopPosition,
}: MapPoints): PointSource[] {
  return [
    {
      id: 'position',
      points: userPosition ? [userPosition] : [],
      circles: [
        { color: 'rgba(77,163,255,0.35)', radius: 24 },
        { color: colors.text, radius: 10 },
        { color: '#0A84FF', radius: 7 },
      ],
    },
    {
      id: 'stops',
      points: stopPositions,
      circles: [
        { color: colors.text, radius: 9 },
        { color: colors.page, radius: 7.5 },
        { color: colors.accent, radius: 5 },
      ],
    },
    {
      id: 'selected-stop',
      points: selectedStopPosition ? [selectedStopPosition] : [],
      circles: [
        { color: colors.page, radius: 15 },
        { color: colors.text, radius: 13 },
        { color: colors.accent, radius: 10 },
      ],
    },
  ];
}
