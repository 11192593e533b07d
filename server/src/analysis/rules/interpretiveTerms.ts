import {
  APPEARANCE_SUFFIXES,
  DESCRIPTIVE_PHRASES,
  INTERPRETIVE_TERMS,
  MATERIAL_TERMS,
  TERM_PREFIXES,
} from './vocabulary.js';

/** Builds a pattern that matches any of `terms`, in the singular or the plural. */
function buildTermPattern(terms: string[]): string {
  const patterns = terms.map((term) => term.replace(/y$/, '(?:y|ies)').replaceAll(' ', '[\\s-]+'));
  return `(?:${patterns.join('|')})(?:e?s)?`;
}

/** A straight quote after a digit is an inch mark, and opens no quotation. */
const TRANSCRIPTION_PATTERN = /(?<!\d)"[^"]*"|“[^”]*”/g;

const APPEARANCE_PATTERN = `${buildTermPattern(MATERIAL_TERMS)}[ -]${buildTermPattern(APPEARANCE_SUFFIXES)}`;
const DESCRIPTIVE_PATTERN = new RegExp(
  `\\b(?:${APPEARANCE_PATTERN}|${buildTermPattern(DESCRIPTIVE_PHRASES)})\\b`,
  'gi',
);

const VOCABULARY_PATTERN = new RegExp(
  `\\b(?:${TERM_PREFIXES.join('|')})?${buildTermPattern(INTERPRETIVE_TERMS)}\\b`,
  'gi',
);
/** Before a lower-case "formation", a capital marks a name only in the middle of a sentence. */
const FORMATION_NAME_PATTERN =
  /\b[A-Z]\w+ (?:Formation|Fm|Group|Gp|Supergroup|Member)s?\b|(?<=[a-z] )[A-Z]\w+ (?:formation|member)s?\b/g;
const NUMERIC_AGE_PATTERN = /\b\d[\d.]*\s?(?:Ma|Ga|ka|[Mm]yr|[Mm]ya|m\.y)\b/g;

/** Returns the terms that interpret rather than describe. It checks wording, not truth. */
export function findInterpretiveTerms(observation: string): string[] {
  const text = observation.replace(TRANSCRIPTION_PATTERN, '…').replace(DESCRIPTIVE_PATTERN, '…');
  const terms = [VOCABULARY_PATTERN, FORMATION_NAME_PATTERN, NUMERIC_AGE_PATTERN].flatMap(
    (pattern) => text.match(pattern) ?? [],
  );
  return [...new Set(terms.map((term) => term.toLowerCase()))];
}
