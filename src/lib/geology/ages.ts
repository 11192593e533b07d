import type { MapContext } from '../api/generated/types.gen';

type AgeRange = Pick<MapContext, 'ageTop_Ma' | 'ageBottom_Ma'>;

/** Returns "152–145 Ma", oldest first, or null when the source gives no age. */
export function formatAgeRange({ ageTop_Ma, ageBottom_Ma }: AgeRange): string | null {
  const ages = [...new Set([ageBottom_Ma, ageTop_Ma])].filter((age) => age !== null);
  return ages.length > 0 ? `${ages.sort((first, second) => second - first).join('–')} Ma` : null;
}
