import type { AnalysisMode, EvidenceType } from '../api/generated/types.gen';
import type { FieldbookEntry } from './entries';
import {
  foldText,
  includesText,
  normalizeWords,
  parseSearchTerms,
  type SearchTerm,
} from './searchText';

export interface FieldbookFilter {
  query: string;
  mode: AnalysisMode | null;
  evidenceType: EvidenceType | null;
}

export const EMPTY_FILTER: FieldbookFilter = { query: '', mode: null, evidenceType: null };

/** No query contains it, so a phrase cannot match across two fields. */
const FIELD_SEPARATOR = '\0';

interface SearchDocument {
  /** The normalized words of the title and of each name. */
  names: string[];
  text: string;
  /** The normalized words of `text`. */
  words: string;
}

type SearchIndex = { entry: FieldbookEntry; document: SearchDocument }[];

const documentCache = new WeakMap<FieldbookEntry, SearchDocument>();

function listNames({ title, summary }: FieldbookEntry): (string | undefined)[] {
  const bestFit = summary?.reading?.ranking.find(({ candidateNumber }) => candidateNumber === 1);
  return [title, summary?.name, summary?.reading?.name, bestFit?.label];
}

function listDetails(entry: FieldbookEntry): (string | null)[] {
  if (entry.kind === 'draft') {
    return [entry.draft.note, ...entry.draft.geoUnits.map(({ name }) => name)];
  }
  const { note, tags, userObservations, findings, mapContexts } = entry.record;
  return [
    note,
    ...tags.map((tag) => `#${tag}`),
    ...userObservations.map(({ text }) => text),
    ...findings.flatMap(({ testName, text }) => [testName, text]),
    ...mapContexts.map(({ name }) => name),
  ];
}

function buildDocument(entry: FieldbookEntry): SearchDocument {
  const names = listNames(entry);
  const text = foldText([...names, ...listDetails(entry)].join(FIELD_SEPARATOR));
  const fields = text.split(FIELD_SEPARATOR).map(normalizeWords);
  return { text, words: fields.join(FIELD_SEPARATOR), names: fields.slice(0, names.length) };
}

function includesTerm(document: SearchDocument, { text, words, isExact }: SearchTerm): boolean {
  return (
    includesText(document.text, text, isExact) ||
    (words !== '' && includesText(document.words, words, isExact))
  );
}

export function buildSearchIndex(entries: FieldbookEntry[]): SearchIndex {
  return entries.map((entry) => {
    const document = documentCache.get(entry) ?? buildDocument(entry);
    documentCache.set(entry, document);
    return { entry, document };
  });
}

/** Returns the entries that contain every term, best match first, then in the order of `index`. */
export function searchEntries(
  index: SearchIndex,
  { query, mode, evidenceType }: FieldbookFilter,
): FieldbookEntry[] {
  const terms = parseSearchTerms(query);
  const words = normalizeWords(terms.map(({ text }) => text).join(' '));

  function getRank({ names, words: documentWords }: SearchDocument): number {
    if (words === '' || names.includes(words)) return 0;
    if (names.some((name) => name.startsWith(words))) return 1;
    if (names.some((name) => name.includes(` ${words}`))) return 2;
    if (terms.length > 1 && includesText(documentWords, words, true)) return 3;
    return names.some((name) => name.includes(words.trimEnd())) ? 4 : 5;
  }

  return index
    .filter(
      ({ entry, document }) =>
        (mode === null || entry.mode === mode) &&
        (evidenceType === null || entry.evidenceType === evidenceType) &&
        terms.every((term) => includesTerm(document, term)),
    )
    .map(({ entry, document }) => ({ entry, rank: getRank(document) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}
