import type { AnalysisMode, EvidenceType } from '../api/generated/types.gen';
import type { FieldbookEntry } from './entries';
import { foldText, parseSearchTerms } from './searchText';

export interface FieldbookFilter {
  query: string;
  mode: AnalysisMode | null;
  evidenceType: EvidenceType | null;
}

export const EMPTY_FILTER: FieldbookFilter = { query: '', mode: null, evidenceType: null };

type SearchIndex = { entry: FieldbookEntry; searchText: string }[];

/** Keyed by draft or record. Both are immutable, so an edit folds only its own text again. */
const searchTextCache = new WeakMap<object, string>();

function listSearchFields(entry: FieldbookEntry): string[] {
  if (entry.kind === 'draft') return [entry.title, entry.draft.note];
  const { note, tags, userObservations, result } = entry.record;
  const observationTexts = userObservations.map(({ text }) => text);
  return [entry.title, note ?? '', result?.primary.label ?? '', ...tags, ...observationTexts];
}

export function buildSearchIndex(entries: FieldbookEntry[]): SearchIndex {
  return entries.map((entry) => {
    const source = entry.kind === 'draft' ? entry.draft : entry.record;
    const searchText = searchTextCache.get(source) ?? foldText(listSearchFields(entry).join('\n'));
    searchTextCache.set(source, searchText);
    return { entry, searchText };
  });
}

/** Returns the entries that contain every word of the query, in the order of `index`. */
export function searchEntries(
  index: SearchIndex,
  { query, mode, evidenceType }: FieldbookFilter,
): FieldbookEntry[] {
  const terms = parseSearchTerms(query);
  return index
    .filter(
      ({ entry, searchText }) =>
        (mode === null || entry.mode === mode) &&
        (evidenceType === null || entry.evidenceType === evidenceType) &&
        terms.every((term) => searchText.includes(term)),
    )
    .map(({ entry }) => entry);
}
