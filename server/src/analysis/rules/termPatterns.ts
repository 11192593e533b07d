/**
 * Builds the source of a pattern that matches any of the comma-separated terms, in the singular or
 * the plural. A space in a term also matches a hyphen.
 */
export function buildTermSource(...termLists: string[]): string {
  const sources = termLists
    .flatMap((termList) => termList.split(','))
    .map((term) => term.trim().replace(/y$/, '(?:y|ies)').replace(/\s+/g, '[\\s-]+'));
  return `(?:${sources.join('|')})(?:e?s)?`;
}

/** Builds a global, case-insensitive pattern that matches any of `sources` as whole words. */
export function buildWordPattern(...sources: string[]): RegExp {
  return new RegExp(`\\b(?:${sources.join('|')})\\b`, 'gi');
}

const PHRASE_BOUNDARY_PATTERN = /[,;:()/?–—]|\s(?:-|in|on|with|from|and|but)\s/i;
const NEGATION_PATTERN =
  /\b(?:not|no|without|rather than|instead of|unlike|resembling|mimicking|mistaken for|fake|imitation)\b.*|\b\w+[ -](?:like|look-?alike|mimic|free|shaped|colou?red)\b/gi;
/** Each negates only the next word, and is joined to it: "pseudometeorite" names no meteorite. */
const NEGATING_PREFIX_PATTERN = /\b(non|pseudo|false)[\s-]+/gi;

/** Splits a candidate's label into the things that it names, leaving out those that it denies. */
export function listLabelPhrases(label: string): string[] {
  return label
    .replace(NEGATING_PREFIX_PATTERN, '$1')
    .split(PHRASE_BOUNDARY_PATTERN)
    .map((phrase) => phrase.replace(NEGATION_PATTERN, '').trim());
}
