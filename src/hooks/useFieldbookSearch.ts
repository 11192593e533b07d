import { useMemo } from 'react';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { buildSearchIndex, searchEntries, type FieldbookFilter } from '@/src/lib/fieldbook/search';

/** The index is built when `entries` changes, so the first keystroke costs the same as the rest. */
export function useFieldbookSearch(
  entries: FieldbookEntry[],
  filter: FieldbookFilter,
): FieldbookEntry[] {
  const index = useMemo(() => buildSearchIndex(entries), [entries]);
  return useMemo(() => searchEntries(index, filter), [index, filter]);
}
