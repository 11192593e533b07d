import { PRECAMBRIAN, type AgeSpan } from './timeScale';

/** The Precambrian is 88% of geological time; to scale, it would leave no room for the periods. */
export const PRECAMBRIAN_PERCENT = 20;

function computeBarPercent(ageMa: number): number {
  const { topMa, bottomMa } = PRECAMBRIAN;
  if (ageMa <= topMa) return 100 - (100 - PRECAMBRIAN_PERCENT) * (ageMa / topMa);
  return PRECAMBRIAN_PERCENT * Math.max(0, (bottomMa - ageMa) / (bottomMa - topMa));
}

/** Positions `span` on a bar that runs from the Earth's origin, at 0%, to today, at 100%. */
export function computeBarExtent(span: AgeSpan): { leftPercent: number; widthPercent: number } {
  const leftPercent = computeBarPercent(span.bottomMa);
  return { leftPercent, widthPercent: computeBarPercent(span.topMa) - leftPercent };
}
