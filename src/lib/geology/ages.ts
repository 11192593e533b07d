import type { GeoUnit } from '../api/generated/types.gen';
import { listNamedAges } from './ageNames';
import type { AgeSpan } from './timeScale';

type AgeRange = Pick<GeoUnit, 'ageTop_Ma' | 'ageBottom_Ma'>;
export type UnitAge = AgeRange & Pick<GeoUnit, 'ageName'>;

function computeSpan(ages: number[]): AgeSpan | null {
  return ages.length > 0 ? { topMa: Math.min(...ages), bottomMa: Math.max(...ages) } : null;
}

/** Accepts reversed bounds, and a single one. */
function getNumericSpan({ ageTop_Ma, ageBottom_Ma }: AgeRange): AgeSpan | null {
  return computeSpan([ageTop_Ma, ageBottom_Ma].filter((age) => age !== null));
}

/** For colour, order and the time bar: the user is shown no number that the source does not give. */
export function estimateSpan(unit: UnitAge): AgeSpan | null {
  return getNumericSpan(unit) ?? computeSpan(listNamedAges(unit.ageName ?? ''));
}

/** Units without an age come last. */
export function sortYoungestFirst(units: GeoUnit[]): GeoUnit[] {
  const unknownSpan = { topMa: Number.MAX_VALUE, bottomMa: Number.MAX_VALUE };
  return units
    .map((unit) => ({ unit, ...(estimateSpan(unit) ?? unknownSpan) }))
    .sort((first, second) => first.topMa - second.topMa || first.bottomMa - second.bottomMa)
    .map(({ unit }) => unit);
}

/** Compiled maps interpolate ages to four decimals, which implies a precision that they lack. */
function roundAge(ageMa: number): number {
  return Number(ageMa.toPrecision(4));
}

/** Returns "152–145 Ma", oldest first, or null when the source gives no age. */
export function formatAgeRange(range: AgeRange): string | null {
  const span = getNumericSpan(range);
  return span && `${[...new Set([span.bottomMa, span.topMa].map(roundAge))].join('–')} Ma`;
}

/** Returns "Late Jurassic · 152–145 Ma", or as much of it as the source gives. */
export function formatAge(unit: UnitAge): string {
  return [unit.ageName, formatAgeRange(unit)].filter(Boolean).join(' · ') || 'Age not given';
}
