import type { GeoUnit } from '../api/generated/types.gen';
import { estimateSpan, type UnitAge } from './ages';
import { findMinimum } from './findMinimum';
import { MAJOR_INTERVALS, STAGES, type AgeSpan } from './timeScale';

const UNKNOWN_AGE_COLOR = '#A1A1A6';

/**
 * Of the intervals that contain the span's midpoint, uses the one with the nearest bounds. A wide
 * span gets an era's colour, and a boundary from an older chart does not change the interval.
 * Stages are too short for that tolerance, so one is a candidate only with its exact bounds.
 */
function findAgeColor(span: AgeSpan): string | undefined {
  function computeDeviation({ topMa, bottomMa }: AgeSpan): number {
    return Math.abs(topMa - span.topMa) + Math.abs(bottomMa - span.bottomMa);
  }
  const midpointMa = (span.topMa + span.bottomMa) / 2;
  const candidates = [
    ...MAJOR_INTERVALS.filter(
      ({ topMa, bottomMa }) => topMa <= midpointMa && midpointMa <= bottomMa,
    ),
    ...STAGES.filter((stage) => computeDeviation(stage) === 0),
  ];
  return findMinimum(candidates, computeDeviation)?.color;
}

/** Returns "#rrggbb": the map's own colour, or else the international colour for the age. */
export function getUnitColor(unit: UnitAge & Pick<GeoUnit, 'color'>): string {
  if (unit.color) return unit.color;
  const span = estimateSpan(unit);
  return (span && findAgeColor(span)) ?? UNKNOWN_AGE_COLOR;
}
