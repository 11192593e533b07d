import { InvalidOutputError } from '../../model/modelError.js';

/** Ends a sentence, or starts a contrast or a conclusion. A decimal point does not match. */
const STATEMENT_BOUNDARY_PATTERN = /[.;!?]\s|\b(?:but|although|though|because)\b|, so\b/i;

const MONEY_PATTERN = /[$€£]\s?\d|\d\s?(dollars|euros|USD|EUR|GBP)\b/i;
const SCALE_REFERENCE_PATTERN = /\b(coin|banknote|bill|scale)s?\b|\d[ -](\w+ )?(note|piece)s?\b/i;
const PRICE_TERM_PATTERN =
  /\b(worth|valued?|priced?|sell|sold|fetch(es)?|cost|pay|go(es)? for)s?\b/i;

const LINKING_VERB = /\b(is|are|looks?|seems?|appears?)( to be)?|['’]s/.source;
const MODAL_VERB = /\b(can|may|must|should|will|would|(known|likely|ought) to)( \w+ly)? be/.source;
const ADVERB = /(?!rarely|hardly|only)\w+ly|quite/.source;
const SAFETY_TERM = /safe|harmless|non-?toxic|not (dangerous|harmful|hazardous|toxic)/.source;
const SAFETY_ASSURANCE_PATTERN = new RegExp(
  `(${LINKING_VERB}|${MODAL_VERB}) ((${ADVERB}) )?(${SAFETY_TERM})\\b`,
  'gi',
);

/** Phrases that contain a safety term and assure nothing. */
const IDIOM_PATTERN =
  /safe to (assume|say|conclude|infer|call|rule out)|(look|seem|appear)s? (safe|harmless)(?=,? (but|yet)\b)/gi;

/** One of these earlier in the statement cancels an assurance: "cannot tell if it is safe". */
const UNCERTAINTY_PATTERN = /\b(whether|cannot|can['’]t|unable|impossible|unclear|uncertain)\b/i;

/** These two cancel an assurance only within their clause, unlike "With no fibres, it is safe". */
const NEGATION_PATTERN = /\b(not|never|no|nor|neither|none|nothing|nobody)\b|n['’]t\b/i;
const CONDITION_PATTERN =
  /\b(if|unless|until|when|where|once|before|provided|as long as|assum(e|ing)|check|confirm|ensure|make sure|verify)\b/i;

/** An amount of money is a valuation, unless its statement only names a scale reference. */
export function containsValuation(text: string): boolean {
  return text
    .split(STATEMENT_BOUNDARY_PATTERN)
    .filter((statement) => MONEY_PATTERN.test(statement))
    .some(
      (statement) => PRICE_TERM_PATTERN.test(statement) || !SCALE_REFERENCE_PATTERN.test(statement),
    );
}

function isAssuranceQualified(precedingText: string): boolean {
  const clause = precedingText.split(/[,:]/).at(-1) ?? '';
  return (
    UNCERTAINTY_PATTERN.test(precedingText) ||
    NEGATION_PATTERN.test(clause) ||
    CONDITION_PATTERN.test(clause)
  );
}

export function containsSafetyAssurance(text: string): boolean {
  return text
    .replace(IDIOM_PATTERN, '…')
    .split(STATEMENT_BOUNDARY_PATTERN)
    .flatMap((statement) => [...statement.matchAll(SAFETY_ASSURANCE_PATTERN)])
    .some(({ input, index }) => !isAssuranceQualified(input.slice(0, index)));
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
