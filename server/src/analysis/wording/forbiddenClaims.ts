import { InvalidOutputError } from '../analysisError.js';

/** Matches an amount of money, but not a coin or banknote that is named as a scale reference. */
const VALUATION_PATTERN =
  /[$€£]\s?\d[\d,.]*(?![\d,.]| (coin|note|bill|banknote))|\d\s?(dollars|euros|USD|EUR|GBP)\b/i;

const LINKING_VERB = /\b(is|are|be|looks?|seems?|appears?)|['’]s/.source;
const ADVERB = /\w+ly|quite/.source;
const SAFETY_TERM =
  /safe(?! to (assume|say))|harmless|non-?toxic|not (dangerous|harmful|hazardous|toxic)/.source;
const SAFETY_ASSURANCE_PATTERN = new RegExp(
  `(${LINKING_VERB}) ((${ADVERB}) )?(${SAFETY_TERM})\\b`,
  'i',
);

/** One of these earlier in the clause withdraws the assurance: "cannot tell whether it is safe". */
const QUALIFIER_PATTERN =
  /\b(not|cannot|never|no|nothing|if|whether|unless|until|when|where|once)\b|n['’]t\b/i;

export function containsValuation(text: string): boolean {
  return VALUATION_PATTERN.test(text);
}

export function containsSafetyAssurance(text: string): boolean {
  return text.split(/[.,;:!?]/).some((clause) => {
    const assuranceIndex = clause.search(SAFETY_ASSURANCE_PATTERN);
    return assuranceIndex >= 0 && !QUALIFIER_PATTERN.test(clause.slice(0, assuranceIndex));
  });
}

/** Throws InvalidOutputError when any of `texts` values a find or calls something safe. */
export function rejectForbiddenClaims(texts: string[]): void {
  if (texts.some(containsValuation)) {
    throw new InvalidOutputError('The output contained a monetary value. Remove it.');
  }
  if (texts.some(containsSafetyAssurance)) {
    throw new InvalidOutputError('The output called something safe or harmless. Remove that.');
  }
}
